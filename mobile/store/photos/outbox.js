/**
 * Uploads pictures one at a time, apart from the queue, so that none delays another change.
 * It keeps no list: it sends each picture that the server lacks and this device holds. That also
 * refills a server that was restored from an older backup.
 */
const UPLOAD_TIMEOUT_MS = 120_000;
const RETRY_MS = 20_000;

/** `onRefusal(id, problem)` hears of a picture that a retry cannot help; it stays on the device. */
export function createOutbox({ files, call, onRefusal, onRetry }) {
  const tried = new WeakSet();
  const refused = new Set();
  let waiting = [];
  let sending = null;
  let isStopped = false;
  let retryTimer;

  async function upload(id) {
    const unsent = await files.read('unsent', id);
    const data = unsent ?? (await files.read('picture', id));
    if (!data) return;
    await call({
      method: 'PUT',
      url: `/photos/${id}`,
      data,
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
    // A reply that comes after signing out must not refill what was wiped.
    if (!unsent || isStopped) return;
    await files.write('picture', id, unsent);
    await files.remove('unsent', id);
  }

  const next = () => waiting.find((photo) => !tried.has(photo) && !refused.has(photo.id));

  async function drain() {
    for (let photo = next(); photo; photo = next()) {
      try {
        await upload(photo.id);
        tried.add(photo);
      } catch (problem) {
        if (!problem.refused) throw problem;
        refused.add(photo.id);
        onRefusal(photo.id, problem);
      }
    }
  }

  function retryLater() {
    clearTimeout(retryTimer);
    if (waiting.length > 0) retryTimer = setTimeout(onRetry, RETRY_MS);
  }

  return {
    /** Sends what it can of these records' pictures, and resolves when it has stopped. */
    send(photos) {
      waiting = photos;
      if (next()) {
        sending ??= drain()
          .catch(retryLater)
          .finally(() => (sending = null));
      }
      return sending;
    },

    forget: (id) => refused.delete(id),

    stop() {
      isStopped = true;
      waiting = [];
      clearTimeout(retryTimer);
    },
  };
}
