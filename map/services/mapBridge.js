import { encodeCameraRequest } from './cameraRequest.js';
import { createPageConnection } from './pageConnection.js';

/**
 * The app's side of the protocol with the map page. It outlives the page: each 'ready' message
 * starts a connection that receives the whole current state and the last camera.
 */
export function createMapBridge({ tileCache, system }) {
  let host = null;
  let connection = null;
  let pageProps = null;
  let eventHandlers = {};
  let lastCameraRequest = null;
  let replayCameraRequest;
  const cameraQueries = [];

  function postMessage(message) {
    host?.postMessage(JSON.stringify(message));
  }

  function disconnect() {
    connection?.close();
    connection = null;
  }

  const messageHandlers = {
    ready() {
      disconnect();
      connection = createPageConnection({ tileCache, postMessage });
      connection.sendState(pageProps, replayCameraRequest);
      if (cameraQueries.length > 0) postMessage({ type: 'getCamera' });
    },
    event({ name, args }) {
      eventHandlers[name]?.(...args);
    },
    cameraChange({ camera }) {
      replayCameraRequest = { center: camera.center, zoom: camera.zoom };
      eventHandlers.onCameraChange?.(camera);
    },
    cameraResponse({ camera }) {
      cameraQueries.splice(0).forEach((query) => query.resolve(camera));
    },
    openUrl({ url }) {
      system.openUrl(url).catch((error) => console.warn(`Could not open ${url}: ${error.message}`));
    },
    warning({ text }) {
      console.warn(`Map page: ${text}`);
    },
  };

  return {
    disconnect,

    setHost(nextHost) {
      host = nextHost;
    },

    update({ cameraRequest, ...nextPageProps }, nextEventHandlers) {
      pageProps = nextPageProps;
      eventHandlers = nextEventHandlers;
      const isNewRequest = cameraRequest && cameraRequest !== lastCameraRequest;
      const request = isNewRequest ? encodeCameraRequest(cameraRequest, pageProps.mode) : undefined;
      lastCameraRequest = cameraRequest;
      if (request) {
        const zoom = request.zoom ?? replayCameraRequest?.zoom;
        replayCameraRequest = { ...request, zoom, isAnimated: false };
      }
      connection?.sendState(pageProps, request);
    },

    handleMessage(text) {
      const message = JSON.parse(text);
      const handler = messageHandlers[message.type] ?? connection?.messageHandlers[message.type];
      // A tile message has no handler once the page that sent it is disconnected.
      handler?.(message);
    },

    getCamera() {
      return new Promise((resolve, reject) => {
        cameraQueries.push({ resolve, reject });
        if (connection) postMessage({ type: 'getCamera' });
      });
    },

    rejectCameraQueries(error) {
      cameraQueries.splice(0).forEach((query) => query.reject(error));
    },
  };
}
