/**
 * Requests one tile through `fetchImplementation`, the phone's or the browser's.
 * @returns {Promise<import('./driverTypes.js').TileResponse>}
 */
export async function fetchTile(fetchImplementation, url, requestOptions) {
  const response = await fetchImplementation(url, { ...requestOptions, credentials: 'omit' });
  return {
    status: response.status,
    contentType: response.headers.get('content-type'),
    cacheControl: response.headers.get('cache-control'),
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}
