/** The zip of a couple's photos on a phone. It goes straight to disk, as it may not fit in memory. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORTS, removeFileCopies } from './fileCopies';

/** Downloads it and opens the share sheet. `store` has the app store's `connection`. */
export async function saveArchive(store, name) {
  const { server, token } = store.connection();
  removeFileCopies([EXPORTS]);
  const folder = new Directory(Paths.cache, EXPORTS);
  folder.create();
  const file = await File.downloadFileAsync(`${server}/photos/export`, new File(folder, name), {
    headers: { Authorization: `Bearer ${token}` },
  });
  await shareAsync(file.uri, { mimeType: 'application/zip', dialogTitle: name });
}
