// Lets a page that was once visited open without the server. It keeps the app's own files and the
// catalogue's public pictures, and never sees an API reply. The build puts `self.BUILD` above this.
const CODE = `code-${self.BUILD.id}`;
const PICTURES = 'catalogue-pictures';
const PICTURE_LIMIT = 200;
const PAGE = '/index.html';

const isCode = (url) => url.origin === location.origin && url.pathname.startsWith('/assets/');
const isPicture = (url) =>
  url.origin === location.origin && url.pathname.startsWith('/api/catalogue/');

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CODE)
      .then((cache) =>
        cache.addAll([new Request(PAGE, { cache: 'no-cache' }), ...self.BUILD.shell]),
      )
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const isOld = (name) => name.startsWith('code-') && name !== CODE;
  event.waitUntil(
    caches
      .keys()
      .then((names) => Promise.all(names.filter(isOld).map((name) => caches.delete(name))))
      .then(() => self.clients.claim()),
  );
});

const stored = (request) => caches.match(request, { ignoreVary: true });

async function keep(url) {
  if (!(isCode(url) || isPicture(url)) || (await stored(url))) return;
  const response = await fetch(url, { cache: 'force-cache' });
  const type = response.headers.get('content-type') ?? '';
  if (!response.ok || (isCode(url) ? type.includes('html') : !type.startsWith('image/'))) return;
  const cache = await caches.open(isCode(url) ? CODE : PICTURES);
  await cache.put(url, response);
  if (isCode(url)) return;
  const pictures = await cache.keys();
  await Promise.all(pictures.slice(0, -PICTURE_LIMIT).map((oldest) => cache.delete(oldest)));
}

// The page lists what it has loaded, which covers what came before this worker was running.
self.addEventListener('message', (event) => {
  event.waitUntil(Promise.allSettled(event.data.map((address) => keep(new URL(address)))));
});

/** The server comes first, since a picture can be withdrawn. */
async function picture(request) {
  const response = await fetch(request).catch(() => Response.error());
  if (response.status === 404) await (await caches.open(PICTURES)).delete(request.url);
  return response.ok ? response : ((await stored(request)) ?? response);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const url = new URL(request.url);
  const storedOrFetched = async (key) => (await stored(key)) ?? fetch(request);
  if (request.method !== 'GET') return;
  if (isCode(url)) event.respondWith(storedOrFetched(request));
  else if (isPicture(url) && request.destination === 'image') event.respondWith(picture(request));
  else if (request.mode === 'navigate' && !/^\/api\/|\.\w+$/.test(url.pathname)) {
    event.respondWith(storedOrFetched(PAGE));
  }
});

// Chrome on Android shows the app's alerts through this worker, so their taps arrive here.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  const open = async () => {
    const [page] = await self.clients.matchAll({ type: 'window' });
    page?.postMessage({ tapped: event.notification.data });
    return page ? page.focus() : self.clients.openWindow('/inbox');
  };
  event.waitUntil(open());
});
