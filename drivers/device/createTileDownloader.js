import Constants from 'expo-constants';
import { fetch } from 'expo/fetch';

import { fetchTile } from '../fetchTile.js';

/** @returns {import('../driverTypes.js').TileDownloader} */
export function createTileDownloader() {
  // OpenStreetMap's tile policy blocks a library's default User-Agent.
  const { name, version, android } = Constants.expoConfig;
  const headers = { 'User-Agent': `${name}/${version} (${android.package})` };
  return {
    downloadTile: (url, { signal } = {}) =>
      new Promise((resolve, reject) => {
        // On Android arrayBuffer() never settles once the body has failed or been aborted.
        signal?.addEventListener('abort', () => reject(new Error('The tile request was aborted.')));
        fetchTile(fetch, url, { headers, signal }).then(resolve, reject);
      }),
  };
}
