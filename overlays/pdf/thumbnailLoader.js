const THUMBNAIL_LONG_SIDE_PX = 480;

/**
 * Renders page thumbnails one at a time and caches them, as data URIs.
 * @param {import('./createPdfRenderer.js').RendererSession} session
 * @returns {(pageNumber: number, signal: AbortSignal) => Promise<string | null>} Resolves to null
 *   when `signal` aborts while the page is queued, so a page that was scrolled past is not rendered.
 */
export function createThumbnailLoader(session) {
  const urisByPageNumber = new Map();
  let queueTail = Promise.resolve();

  async function renderThumbnail(pageNumber, signal) {
    if (signal.aborted) return null;
    const params = { pageNumber, longSidePx: THUMBNAIL_LONG_SIDE_PX };
    const uri = await session.callMethod('renderThumbnail', params);
    urisByPageNumber.set(pageNumber, uri);
    return uri;
  }

  return async function loadThumbnail(pageNumber, signal) {
    if (urisByPageNumber.has(pageNumber)) return urisByPageNumber.get(pageNumber);
    const result = queueTail.then(() => renderThumbnail(pageNumber, signal));
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
