// Lets the web app start with no connection. It keeps only the app's own files, never an API answer.

/** The build's script paths. Their names hold a hash, so a new build makes a new worker. */
declare const SCRIPTS: string[];

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  clients: { claim(): Promise<void> };
};

const CACHE = SCRIPTS.join();
const kept = async (path: string) => (await caches.open(CACHE)).match(path);

self.addEventListener('install', (event) =>
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(['/', ...SCRIPTS]))),
);

async function takeOver() {
  for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (SCRIPTS.includes(pathname)) {
    event.respondWith(kept(pathname).then((script) => script ?? fetch(request)));
  } else if (request.mode === 'navigate') {
    event.respondWith(fetch(request).catch(async () => (await kept('/')) ?? Response.error()));
  }
});

export {};
