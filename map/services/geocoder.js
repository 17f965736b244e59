import { decodeGazetteer, searchGazetteer } from './gazetteer.js';

/**
 * @typedef {object} Geocoder
 * @property {(text: string, options?: { origin?: { lat: number, lon: number }, signal?: AbortSignal })
 *   => Promise<import('./gazetteer.js').Place[]>} search Rejects when the gazetteer fails to load.
 */

async function importGazetteerFile() {
  return (await import('../generated/gazetteer.json')).default;
}

/** @returns {Geocoder} It loads the gazetteer on the first search, and again after a failed load. */
export function createGeocoder({ loadGazetteerFile = importGazetteerFile } = {}) {
  let gazetteerPromise = null;

  async function loadGazetteer() {
    try {
      return decodeGazetteer(await loadGazetteerFile());
    } catch (error) {
      gazetteerPromise = null;
      throw error;
    }
  }

  return {
    async search(text, options) {
      gazetteerPromise ??= loadGazetteer();
      return searchGazetteer(await gazetteerPromise, text, options);
    },
  };
}
