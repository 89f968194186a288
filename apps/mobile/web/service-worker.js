// Lets the web app open with no network. It keeps the build's own files and nothing else: never /api or /portal.
/* global BUILD */

const CACHE = `payables-${BUILD.id}`;
const PAGE = '/index.html';
const SERVER_PAGES = /^\/(api|portal)(\/|$)/i;
/** Their names hold a hash of their content, so a kept copy is never out of date. */
const HASHED = /^\/(_expo|assets)\//;
const PATIENCE_MS = 3000;

// A build takes over only once all of its files are in, so a cut-off update leaves the last one working.
self.addEventListener('install', (event) => {
  const requests = BUILD.paths.map((path) => new Request(path, { cache: HASHED.test(path) ? 'default' : 'reload' }));
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(requests))
      .then(
        () => self.skipWaiting(),
        (error) => caches.delete(CACHE).then(() => Promise.reject(error)),
      ),
  );
});

// The build before this one stays, for the tabs that are still running it.
self.addEventListener('activate', (event) => {
  event.waitUntil(
    caches
      .keys()
      .then((names) => names.filter((name) => name !== CACHE).slice(0, -1))
      .then((older) => Promise.all(older.map((name) => caches.delete(name))))
      .then(() => self.clients.claim()),
  );
});

/** The server's page if it comes in time, so that a reload always brings the newest app. */
async function page(request) {
  const kept = await caches.match(PAGE, { cacheName: CACHE, ignoreVary: true });
  if (!kept) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status < 500 ? response : kept),
    () => kept,
  );
  return Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept))]);
}

const file = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || SERVER_PAGES.test(pathname)) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (HASHED.test(pathname)) event.respondWith(file(request));
});
