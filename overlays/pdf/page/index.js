// Entry of the renderer page. It responds to each `{ id, method, params }` message from the app with
// `{ id, result }` or `{ id, error }`.

import { openDocument, renderPage, renderThumbnail } from './pdfDocument.js';
import { addTile, composeTiles } from './tileComposition.js';
import { appendInput, readOutput } from './transferBuffers.js';

const METHODS = {
  appendInput,
  readOutput,
  openDocument,
  renderPage,
  renderThumbnail,
  addTile,
  composeTiles,
};

function postToApp(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

async function handleRequest({ id, method, params }) {
  try {
    postToApp({ id, result: await METHODS[method](params) });
  } catch (error) {
    postToApp({ id, error: { name: error.name, message: error.message } });
  }
}

// One request at a time, so that a thumbnail never overlaps the render of the chosen page.
let queueTail = Promise.resolve();

function handleMessage(event) {
  const request = JSON.parse(event.data);
  queueTail = queueTail.then(() => handleRequest(request));
}

// pdf.js continues a render on each animation frame, and a hidden WebView receives none. Its timers
// are throttled too, but message events are not.
window.requestAnimationFrame = (callback) => {
  const channel = new MessageChannel();
  channel.port1.onmessage = callback;
  channel.port2.postMessage(null);
};

// Android dispatches the app's messages on `document` and iOS on `window`.
document.addEventListener('message', handleMessage);
window.addEventListener('message', handleMessage);
postToApp({ isReady: true });
