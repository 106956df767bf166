/** The photos on a phone, as files. Each has a folder (unsent, picture or thumbnail) and an id. */
import { Directory, File, Paths } from 'expo-file-system';

const EXTENSION = '.jpg';

/** The photos of one user on one server. */
export function openPhotoFiles(scope) {
  // Paths are read as addresses, in which the scope's own escapes would be undone.
  const owner = scope.replace(/[^\w-]/g, '_');
  const [kept, cached] = [Paths.document, Paths.cache].map(
    (root) => new Directory(root, 'photos', owner),
  );
  // The system may empty the cache, which can hold only what the server can give again.
  const folderAt = (folder) => new Directory(folder === 'unsent' ? kept : cached, folder);
  const fileAt = (folder, id) => new File(folderAt(folder), id + EXTENSION);
  const ifThere = (entry, work) => (entry.exists ? work(entry) : undefined);

  return {
    /** An ArrayBuffer, or undefined. */
    read: async (folder, id) => ifThere(fileAt(folder, id), (file) => file.arrayBuffer()),

    /** What an Image can show, or undefined. */
    address: async (folder, id) => ifThere(fileAt(folder, id), (file) => file.uri),

    async write(folder, id, bytes) {
      // Named only once it is whole, so that an app closed halfway leaves no torn picture.
      const draft = new File(folderAt(folder), `${id}.part`);
      draft.create({ intermediates: true, overwrite: true });
      await draft.write(new Uint8Array(bytes));
      await draft.move(fileAt(folder, id), { overwrite: true });
    },

    remove: async (folder, id) => ifThere(fileAt(folder, id), (file) => file.delete()),

    ids: async (folder) =>
      (ifThere(folderAt(folder), (directory) => directory.list()) ?? [])
        .filter(({ name }) => name.endsWith(EXTENSION))
        .map(({ name }) => name.slice(0, -EXTENSION.length)),

    wipe: async () => [kept, cached].forEach((root) => ifThere(root, () => root.delete())),
  };
}
