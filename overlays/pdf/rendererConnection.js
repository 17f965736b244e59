import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { RefusalError } from '../../formats/RefusalError.js';

const CHUNK_BYTE_COUNT = 384 * 1024;

/** An exception that the renderer page raised. `pageErrorName` is its name there. */
export class PageError extends Error {
  constructor({ name, message }) {
    super(`The renderer page raised ${name}: ${message}`);
    this.name = 'PageError';
    this.pageErrorName = name;
  }
}

function createOutOfMemoryError(cause) {
  return new RefusalError('rendererStopped', 'The phone stopped drawing this file', {
    detail: 'It probably ran out of memory. Close other apps and try again, or use a smaller file.',
    cause,
  });
}

// A failed allocation raises RangeError; pdf.js wraps its own parse errors in other types.
function convertPageError(description) {
  const error = new PageError(description);
  return description.name === 'RangeError' ? createOutOfMemoryError(error) : error;
}

/** The app's end of the request protocol of page/index.js, for the life of one WebView. */
export function createRendererConnection() {
  const pendingRequests = new Map();
  let webView = null;
  let isReady = false;
  let closeReason = null;
  let nextId = 1;

  function callMethod(method, params) {
    if (closeReason) return Promise.reject(closeReason);
    const id = nextId++;
    const text = JSON.stringify({ id, method, params });
    return new Promise((resolve, reject) => {
      pendingRequests.set(id, { resolve, reject, unsentText: isReady ? null : text });
      if (isReady) webView.postMessage(text);
    });
  }

  function handleMessage(text) {
    const message = JSON.parse(text);
    if (message.isReady) {
      isReady = true;
      pendingRequests.forEach(({ unsentText }) => unsentText && webView.postMessage(unsentText));
      return;
    }
    const request = pendingRequests.get(message.id);
    pendingRequests.delete(message.id);
    if (message.error) request?.reject(convertPageError(message.error));
    else request?.resolve(message.result);
  }

  /** Rejects every pending and later request with `reason`. */
  function close(reason) {
    closeReason ??= reason;
    pendingRequests.forEach(({ reject }) => reject(closeReason));
    pendingRequests.clear();
  }

  /** Makes the content of `byteSource` the input of the next method that takes one. */
  async function sendInput(byteSource, onProgress) {
    for (let offset = 0; offset < byteSource.size; offset += CHUNK_BYTE_COUNT) {
      onProgress?.(offset / byteSource.size);
      const base64 = toBase64(await byteSource.read(offset, CHUNK_BYTE_COUNT));
      await callMethod('appendInput', { base64 });
    }
  }

  /** Passes the image that the page encoded last to `writeBytes`, chunk by chunk. */
  async function receiveOutput(byteCount, writeBytes) {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      const base64 = await callMethod('readOutput', { offset, length: CHUNK_BYTE_COUNT });
      await writeBytes(fromBase64(base64));
    }
  }

  return {
    callMethod,
    sendInput,
    receiveOutput,
    close,
    webViewProps: {
      ref(handle) {
        webView = handle;
      },
      onMessage: handleMessage,
      onTerminate: () => close(createOutOfMemoryError()),
    },
  };
}
