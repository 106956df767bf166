/** The zip of a couple's photos in a browser, which keeps a large blob on disk. */
import { saveFile } from './files';

/** Downloads it. `store` has the app store's `call`. */
export async function saveArchive(store, name) {
  const blob = await store.call({ url: '/photos/export', responseType: 'blob', timeout: 0 });
  await saveFile({ name, type: 'application/zip', text: blob });
}
