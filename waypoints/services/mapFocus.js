import { unwrapLongitude } from '../../geodesy/angles.js';

function findMinimumBy(items, getValue) {
  return items.reduce((minimum, item) => (getValue(item) < getValue(minimum) ? item : minimum));
}

/** Returns the Map tab's `focus` parameter: the one waypoint, or the four outermost of many. */
export function createMapFocus(waypoints) {
  const [first] = waypoints;
  if (waypoints.length === 1) return { waypointId: first.id };

  const south = findMinimumBy(waypoints, ({ lat }) => lat);
  const north = findMinimumBy(waypoints, ({ lat }) => -lat);
  const west = findMinimumBy(waypoints, ({ lon }) => unwrapLongitude(lon, first.lon));
  const east = findMinimumBy(waypoints, ({ lon }) => -unwrapLongitude(lon, first.lon));
  return { points: [south, north, west, east].map(({ lat, lon }) => ({ lat, lon })) };
}
