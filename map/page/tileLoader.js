import { postMessage } from './appChannel.js';

const RETRY_INTERVAL_MS = 15_000;

/** Fills image elements with base tiles from the app, and retries those that failed. */
export function createTileLoader() {
  const requestsByImage = new Map();
  const pendingRequestsById = new Map();
  let lastRequestId = 0;

  function sendRequest(request) {
    lastRequestId += 1;
    request.id = lastRequestId;
    request.hasFailed = false;
    pendingRequestsById.set(request.id, request);
    const { template, tile } = request;
    postMessage({ type: 'requestTile', requestId: request.id, template, tile });
  }

  function retryTiles() {
    [...requestsByImage.values()].filter((request) => request.hasFailed).forEach(sendRequest);
  }

  setInterval(retryTiles, RETRY_INTERVAL_MS);

  return {
    retryTiles,

    loadTile(image, template, tile) {
      const request = { image, template, tile };
      requestsByImage.set(image, request);
      image.addEventListener('error', () => {
        postMessage({ type: 'discardTile', template, tile });
        request.hasFailed = true;
      });
      sendRequest(request);
    },

    cancelTile(image) {
      const requestId = requestsByImage.get(image)?.id;
      requestsByImage.delete(image);
      if (pendingRequestsById.delete(requestId)) postMessage({ type: 'cancelTile', requestId });
    },

    handleResponse({ requestId, uri, canRetry }) {
      const request = pendingRequestsById.get(requestId);
      if (!request) return;
      pendingRequestsById.delete(requestId);
      if (uri) request.image.src = uri;
      else request.hasFailed = canRetry;
    },
  };
}
