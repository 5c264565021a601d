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

let isServerReachable = true;

async function fetchOrKept(request: Request, path: string) {
  const response = await fetch(request).catch(() => undefined);
  isServerReachable = response !== undefined;
  return response ?? (await kept(path)) ?? Response.error();
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate') return event.respondWith(fetchOrKept(request, '/'));
  // Online, scripts are left to the browser, which then reuses their compiled code.
  if (SCRIPTS.includes(pathname) && !(isServerReachable && navigator.onLine)) {
    event.respondWith(kept(pathname).then((script) => script ?? fetch(request)));
  }
});

export {};
