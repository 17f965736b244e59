/** Answers one page's requests for base tiles from the tile cache. */
export function createTileRequestHandler({ tileCache, postMessage }) {
  const controllersByRequestId = new Map();

  async function requestTile({ requestId, template, tile }) {
    const controller = new AbortController();
    controllersByRequestId.set(requestId, controller);
    const result = await tileCache
      .loadTile(template, tile, { signal: controller.signal })
      .catch((error) => {
        console.warn(`Could not read the tile cache: ${error.message}`);
        return { uri: null, canRetry: true };
      });
    if (controller.signal.aborted) return;
    controllersByRequestId.delete(requestId);
    postMessage({ type: 'tileResponse', requestId, ...result });
  }

  function cancelTile({ requestId }) {
    controllersByRequestId.get(requestId)?.abort();
    controllersByRequestId.delete(requestId);
  }

  function discardTile({ template, tile }) {
    tileCache
      .discardTile(template, tile)
      .catch((error) => console.warn(`Could not discard an undecodable tile: ${error.message}`));
  }

  return {
    messageHandlers: { requestTile, cancelTile, discardTile },
    cancelAllTiles() {
      controllersByRequestId.forEach((controller) => controller.abort());
      controllersByRequestId.clear();
    },
  };
}
