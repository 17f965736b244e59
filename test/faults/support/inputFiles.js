import { createGpx, createWpt } from '../../support/waypointFiles.js';

/** @param {Array<{ name: string, lat: number, note: string }>} waypoints */
export function createGpxText(waypoints) {
  const entries = waypoints.map(({ name, lat, note }) =>
    createWpt(`<name>${name}</name><desc>${note}</desc>`, { lat }),
  );
  return createGpx(...entries);
}
