/** The URI under which public/fileServiceWorker.js serves the file store. */
export const FILES_ROOT_URI = `${window.location.origin}/files`;

/** Resolves once the service worker answers this page's requests. */
export async function startFileServiceWorker() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active.postMessage('claim');
  });
}
