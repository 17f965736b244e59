const SLOW_RESPONSE_MS = 60_000;

function createTextResponse(status, text) {
  const bytes = new TextEncoder().encode(`<!doctype html><title>${text}</title>`);
  return { status, contentType: 'text/html', cacheControl: null, bytes };
}

const FAILURE_RESPONSES = {
  forbidden: () => createTextResponse(403, 'Forbidden'),
  rateLimited: () => createTextResponse(429, 'Too Many Requests'),
  html: () => createTextResponse(200, 'Sign in to this network'),
};

function waitForSlowResponse(signal) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, SLOW_RESPONSE_MS);
    signal?.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}

/**
 * `serveTile(url, { signal })` resolves to the TileResponse of a working server.
 * @returns {import('../../drivers/driverTypes.js').TileDownloader}
 */
export function createFakeTileDownloader({ deviceState, serveTile }) {
  return {
    async downloadTile(url, { signal } = {}) {
      const { isConnected, tileBehavior } = deviceState.getState();
      if (!isConnected || tileBehavior === 'unreachable') throw new Error('Network request failed');
      if (tileBehavior === 'slow') await waitForSlowResponse(signal);
      if (signal?.aborted) throw new Error(`The request for ${url} was aborted.`);
      return FAILURE_RESPONSES[tileBehavior]?.() ?? serveTile(url, { signal });
    },
  };
}
