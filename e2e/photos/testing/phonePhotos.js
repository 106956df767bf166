/** The app's real photo store on a VirtualPhone, with its files in memory. */
import { randomUUID } from 'node:crypto';
import { SMALL_JPEG } from '../../../backend/app/photos/testing/pictures.js';
import { createPhotoStore } from '../../../mobile/store/photos/createPhotoStore.js';

function memoryFiles() {
  const held = new Map();
  const idsIn = (folder) =>
    [...held.keys()].filter((name) => name.startsWith(folder)).map((name) => name.split('/')[1]);
  return {
    read: async (folder, id) => held.get(`${folder}/${id}`),
    address: async (folder, id) => (held.has(`${folder}/${id}`) ? `${folder}/${id}` : undefined),
    write: async (folder, id, bytes) => held.set(`${folder}/${id}`, bytes),
    remove: async (folder, id) => held.delete(`${folder}/${id}`),
    ids: async (folder) => idsIn(folder),
  };
}

/** Opens a phone's photos: the store's calls, with `files` and `add`. Open them again after a restart. */
export function openPhotos(phone, files = memoryFiles()) {
  const store = createPhotoStore({ appStore: phone.store, openFiles: () => files });
  async function add(dateEventId, picture = SMALL_JPEG) {
    const id = randomUUID();
    await store.keep(id, { picture, thumbnail: picture });
    return phone.save('photos', id, { dateEventId });
  }
  return { ...store, files, add };
}
