/** The photos on this device, for whoever is signed in: adding, fetching and sending them. */
import { Problem } from '@couple-wallet/core/problem';
import { cached } from '@couple-wallet/core/values';
import { createStore } from 'zustand/vanilla';
import { createOutbox } from './outbox.js';
import { sweepFiles } from './sweep.js';

const DOWNLOAD_TIMEOUT_MS = 60_000;
// A browser opens six connections to a server, and saving an expense must always find one free.
const DOWNLOADS_AT_ONCE = 3;

/** @param openFiles `(scope) => files`, as in services/photoFiles.js */
export function createPhotoStore({ appStore, openFiles }) {
  /** `refusals` has, by photo id, the Problem with which the server turned its picture down. */
  const state = createStore(() => ({ refusals: {} }));
  const downloads = new Map();
  const waitingDownloads = [];
  let freeConnections = DOWNLOADS_AT_ONCE;
  let session = null;

  /** Resolves when this device has sent all that it can for now. */
  function follow() {
    const { status, scope, me, complete, unsent, trouble, tables } = appStore.state.getState();
    const coupleId = me?.couple?.id ?? null;
    if (session && (status !== 'signedIn' || session.coupleId !== coupleId)) {
      session.outbox.stop();
      session = null;
      state.setState({ refusals: {} });
    }
    if (status !== 'signedIn') return undefined;
    session ??= openSession(scope, coupleId);
    // A picture follows its record, which the server has once the queue is empty.
    if (!complete || unsent > 0 || trouble) return undefined;
    session.swept ??= sweepFiles(session, appStore.state).catch(console.error);
    return Promise.all([session.swept, session.outbox.send(tables.photos.by('waiting', 'yes'))]);
  }

  function openSession(scope, coupleId) {
    const files = openFiles(scope);
    const onRefusal = (id, problem) =>
      state.setState(({ refusals }) => ({ refusals: { ...refusals, [id]: problem } }));
    const outbox = createOutbox({ files, call: appStore.call, onRefusal, onRetry: follow });
    return { coupleId, files, outbox, added: new Set() };
  }

  async function callInTurn(options) {
    if (freeConnections > 0) freeConnections -= 1;
    else await new Promise((resolve) => waitingDownloads.push(resolve));
    return appStore.call(options).finally(() => {
      if (waitingDownloads.length > 0) waitingDownloads.shift()();
      else freeConnections += 1;
    });
  }

  async function download(from, id, size) {
    const bytes = await callInTurn({
      url: `/photos/${id}`,
      params: { size },
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    // A reply that comes after signing out must not refill what was wiped.
    if (session === from) await from.files.write(size, id, bytes);
  }

  /** The folder that holds a photo in this size, fetching it if need be. */
  async function folderOf({ id, bytes }, size) {
    const { files } = session;
    if (await files.address(size, id)) return size;
    if (await files.address('unsent', id)) return 'unsent';
    if (!bytes)
      throw new Problem('photo_not_uploaded', 'The server does not have this picture yet');
    const name = `${size}/${id}`;
    await cached(downloads, name, () =>
      download(session, id, size).finally(() => downloads.delete(name)),
    );
    return size;
  }

  appStore.state.subscribe(follow);
  follow();

  return {
    state,
    sendAll: follow,

    /** Keeps a new photo's `{picture, thumbnail}` until its record is made and it can be sent. */
    async keep(id, { picture, thumbnail }) {
      const { files, added } = session;
      added.add(id);
      await files.write('unsent', id, picture);
      await files.write('thumbnail', id, thumbnail);
    },

    /** What an Image can show. `size` is 'picture' or 'thumbnail'. It throws if out of reach. */
    address: async (photo, size) => session.files.address(await folderOf(photo, size), photo.id),

    /** The same as a JPEG in an ArrayBuffer. */
    read: async (photo, size) => session.files.read(await folderOf(photo, size), photo.id),

    /** Sends a refused picture once more. */
    retry(id) {
      state.setState(({ refusals: { [id]: _, ...refusals } }) => ({ refusals }));
      session.outbox.forget(id);
      return follow();
    },
  };
}
