/* global self, caches, BUILD -- The web export puts BUILD, its name and files, above this. */

const PREFIX = 'app-';
const OURS = PREFIX + BUILD.name;
const PAGE_WAIT_MS = 1500;

async function keepFiles() {
  await (await caches.open(OURS)).addAll(BUILD.files);
  await self.skipWaiting();
}

// A till that has been open since the build before still asks for that build's files.
async function dropOldBuilds() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== OURS);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The server's page if it comes promptly, so that an update shows at once; else the kept one. */
async function page(request) {
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const fresh = await Promise.race([fetch(request), tooSlow]).catch(() => {});
  if (fresh && fresh.status < 500) return fresh;
  return (await caches.match('/index.html', { cacheName: OURS })) ?? fetch(request);
}

const file = async (request) =>
  (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOldBuilds()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.origin || pathname.startsWith('/api/')) return;
  event.respondWith(event.request.mode === 'navigate' ? page(event.request) : file(event.request));
});
