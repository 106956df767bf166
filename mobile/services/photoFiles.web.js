/** The photos in a browser, in a database apart from the records so that neither waits for the other. */
import { openDB } from 'idb';

const STORE = 'files';

let opening = null;

async function inDatabase(work) {
  const reopen = () => (opening = null);
  opening ??= openDB('couple-wallet-photos', 1, {
    upgrade: (created) => created.createObjectStore(STORE),
    terminated: reopen,
  });
  opening.catch(reopen);
  return work(await opening);
}

// An empty array sorts after every string, so this covers all the keys that begin so.
const under = (...start) => IDBKeyRange.bound(start, [...start, []]);

const addresses = new Map();

function forget(name) {
  URL.revokeObjectURL(addresses.get(name));
  addresses.delete(name);
}

/** The photos of one user on one server, with the calls of photoFiles.js. */
export function openPhotoFiles(scope) {
  const nameOf = (folder, id) => `${scope}/${folder}/${id}`;
  const read = (folder, id) => inDatabase((db) => db.get(STORE, [scope, folder, id]));

  return {
    read,

    async address(folder, id) {
      const name = nameOf(folder, id);
      const bytes = !addresses.has(name) && (await read(folder, id));
      if (bytes && !addresses.has(name)) {
        addresses.set(name, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
      }
      return addresses.get(name);
    },

    write: (folder, id, bytes) => inDatabase((db) => db.put(STORE, bytes, [scope, folder, id])),

    async remove(folder, id) {
      await inDatabase((db) => db.delete(STORE, [scope, folder, id]));
      forget(nameOf(folder, id));
    },

    async ids(folder) {
      const keys = await inDatabase((db) => db.getAllKeys(STORE, under(scope, folder)));
      return keys.map(([, , id]) => id);
    },

    async wipe() {
      await inDatabase((db) => db.delete(STORE, under(scope)));
      [...addresses.keys()].forEach(forget);
    },
  };
}
