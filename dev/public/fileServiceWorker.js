// Serves the preview's file store under /files/, so that its URIs load in <img> and <iframe> as
// file:// URIs do on a phone. The database is the one that browser/openIndexedDbTable.js creates.

const FILES_URL_PREFIX = `${self.location.origin}/files/`;

let databasePromise;

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function serveFile(url) {
  // Opened on first use, when the page has created the database.
  databasePromise ??= waitForResult(indexedDB.open('groundsheet-preview-fileContent'));
  const [uri] = url.split(/[?#]/);
  const store = (await databasePromise).transaction('values').objectStore('values');
  const bytes = await waitForResult(store.get(uri));
  if (!bytes) return new Response(null, { status: 404 });
  // The browser detects an image's type from its content.
  const headers = uri.endsWith('.html') ? { 'Content-Type': 'text/html; charset=utf-8' } : {};
  return new Response(bytes, { headers });
}

self.addEventListener('install', () => self.skipWaiting());
// A hard reload starts the page without a controller, so the page asks on every load.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { url } = event.request;
  if (url.startsWith(FILES_URL_PREFIX)) event.respondWith(serveFile(url));
});
