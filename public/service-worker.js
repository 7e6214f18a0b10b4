// Keeps a whole release in a cache, so that Snug works offline. A newer release waits until the
// tabs of the older one have closed, since they may yet ask for their own workers and decoders.

/** Filled in by scripts/build-web.mjs. */
const RELEASE = {};
const CACHE_PREFIX = 'snug-';
const CACHE = CACHE_PREFIX + RELEASE.id;
const PAGE_TIMEOUT_MS = 2000;

async function storeRelease() {
  const cache = await caches.open(CACHE);
  // Only the page keeps its name from release to release.
  await cache.addAll([new Request('/', { cache: 'no-cache' }), ...RELEASE.files]);
}

async function dropOtherReleases() {
  const others = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE,
  );
  await Promise.all(others.map((name) => caches.delete(name)));
}

/** The server's page comes first, so that a new release shows on the next load. */
async function page() {
  const signal = AbortSignal.timeout(PAGE_TIMEOUT_MS);
  const fresh = await fetch('/', { cache: 'no-cache', signal }).catch(() => null);
  if (fresh?.ok) return fresh;
  return (await caches.match('/', { cacheName: CACHE, ignoreVary: true })) ?? fetch('/');
}

async function file(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(storeRelease()));

self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([self.clients.claim(), dropOtherReleases()])),
);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const isRoute = request.mode === 'navigate' && !new URL(request.url).pathname.includes('.');
  event.respondWith(isRoute ? page() : file(request));
});
