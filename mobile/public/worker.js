/**
 * The service worker: one cache of files for each release, and nothing of the API.
 * The build puts `self.release = {name, files}` above this, where `files` maps paths to hashes.
 */
const { name, files } = self.release;

const HASHED = /^\/(_expo|assets)\//;

async function download() {
  // After a rollback this cache exists already, and must again be the newest.
  await caches.delete(name);
  const cache = await caches.open(name);
  // The hashes keep out a hotel's login page, and the files of a release that arrives meanwhile.
  await cache.addAll(
    Object.entries(files).map(([url, integrity]) => new Request(url, { integrity })),
  );
  await self.skipWaiting();
}

async function dropUnusedReleases() {
  const { held } = await navigator.locks.query();
  const names = await caches.keys();
  const unused = names
    .slice(0, names.indexOf(name))
    .filter((older) => !held.some((lock) => lock.name === older));
  await Promise.all(unused.map((older) => caches.delete(older)));
}

const fromCache = async (request, path, cacheName) =>
  (await caches.match(path, { cacheName, ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(download()));

self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([self.clients.claim(), dropUnusedReleases()])),
);

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== 'GET' || origin !== self.location.origin) return;
  // A page opened before this release may ask for a file that only its own release's cache has.
  if (HASHED.test(pathname)) event.respondWith(fromCache(event.request, pathname));
  else if (pathname in files) event.respondWith(fromCache(event.request, pathname, name));
});
