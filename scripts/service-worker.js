/* global FILES, VERSION */

// Keeps one whole build, so that the app opens with no network. The API is never cached.
self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(VERSION).then((cache) => cache.addAll(FILES)));
});

self.addEventListener('activate', (event) => {
  // The page of the first visit also needs files later, such as the barcode decoder.
  event.waitUntil(self.clients.claim());
  event.waitUntil(
    caches
      .keys()
      .then((names) =>
        Promise.all(names.filter((name) => name !== VERSION).map((name) => caches.delete(name))),
      ),
  );
});

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (/^\/(api|office)(\/|$)/.test(pathname)) return;
  const file = event.request.mode === 'navigate' ? '/index.html' : pathname;
  event.respondWith(
    caches.match(file, { ignoreVary: true }).then((kept) => kept ?? fetch(event.request)),
  );
});
