import { fetchTile } from '../../drivers/fetchTile.js';
import { renderSampleTile } from '../sample/renderSampleTile.js';

/** Reads the view and the tile address from the URL of one of the app's default tile sources. */
function parseTileUrl(url) {
  const [, z, first, second] = url
    .match(/(\d+)\D+(\d+)\D+(\d+)(?:@2x)?(?:\.\w+)?(?:\?.*)?$/)
    .map(Number);
  if (/s2cloudless|imagery/i.test(url)) return { view: 'satellite', z, x: second, y: first };
  return { view: /topo/.test(url) ? 'terrain' : 'road', z, x: first, y: second };
}

/** `tileSource` is 'sample', 'live' or a URL template with {z}, {x} and {y}. */
export async function servePreviewTile(url, tileSource, { signal }) {
  if (tileSource === 'live') return fetchTile(fetch, url, { signal });
  const tile = parseTileUrl(url);
  if (tileSource !== 'sample') {
    const localUrl = tileSource.replace(/\{([zxy])\}/g, (_, name) => tile[name]);
    return fetchTile(fetch, localUrl, { signal });
  }
  const bytes = await renderSampleTile(tile);
  return { status: 200, contentType: 'image/jpeg', cacheControl: null, bytes };
}
