/** Installs the service worker once the first screen is up, and looks out for new releases. */

// Long enough for the first screen to be drawn before the worker's downloads compete with it.
const INSTALL_DELAY_MS = 1500;

async function install() {
  const registration = await navigator.serviceWorker.register('/worker.js');
  // An installed app is resumed far more often than it is loaded. Offline, the next resume tries.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration?.update().catch(() => {});
  });
}

function installSoon() {
  setTimeout(
    () => install().catch(() => addEventListener('online', installSoon, { once: true })),
    INSTALL_DELAY_MS,
  );
}

// Plain HTTP to another device has no service workers.
if (navigator.serviceWorker) {
  // Held until this page closes, so that the worker keeps the files that it may yet load.
  const { release } = document.currentScript.dataset;
  navigator.locks.request(release, { mode: 'shared' }, () => new Promise(() => {}));

  if (document.readyState === 'complete') installSoon();
  else addEventListener('load', installSoon);
}
