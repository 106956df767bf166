/** A new release of the web app, which the service worker downloads while the old one runs. */
const { serviceWorker } = navigator;
const LONGEST_DOWNLOAD_MS = 30_000;

let hadWorker = Boolean(serviceWorker?.controller);
let isWaiting = false;
const listeners = new Set();

// The first worker also takes over the page, and is the release that is already running.
serviceWorker?.addEventListener('controllerchange', () => {
  isWaiting ||= hadWorker;
  hadWorker = true;
  if (isWaiting) listeners.forEach((listener) => listener());
});

/** Calls back once a newer release is on this device, and returns the function that stops it. */
export function watchForUpdate(listener) {
  listeners.add(listener);
  if (isWaiting) listener();
  return () => listeners.delete(listener);
}

/** Starts the newest release, after fetching it if need be. */
export async function loadUpdate() {
  const registration = !isWaiting && (await serviceWorker?.getRegistration());
  await registration?.update?.().catch(() => {});
  if (registration?.installing) {
    await new Promise((resolve) => {
      watchForUpdate(resolve);
      setTimeout(resolve, LONGEST_DOWNLOAD_MS);
    });
  }
  location.reload();
}
