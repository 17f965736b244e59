/** @param {Array<{ name: string, lat: number, note: string }>} waypoints */
export function createGpxText(waypoints) {
  const entries = waypoints.map(
    ({ name, lat, note }) =>
      `<wpt lat="${lat}" lon="1"><name>${name}</name><desc>${note}</desc></wpt>`,
  );
  return `<gpx version="1.1">${entries.join('')}</gpx>`;
}
