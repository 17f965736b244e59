import { unwrapLongitude } from '../../geodesy/angles.js';

/** Returns the Map tab's `focus` parameter: the one waypoint, or the four outermost of many. */
export function createMapFocus(waypoints) {
  const [first] = waypoints;
  if (waypoints.length === 1) return { waypointId: first.id };

  let [south, north, west, east] = [first.lat, first.lat, first.lon, first.lon];
  const outermost = { south: first, north: first, west: first, east: first };
  for (const waypoint of waypoints) {
    const lon = unwrapLongitude(waypoint.lon, first.lon);
    if (waypoint.lat < south) [south, outermost.south] = [waypoint.lat, waypoint];
    if (waypoint.lat > north) [north, outermost.north] = [waypoint.lat, waypoint];
    if (lon < west) [west, outermost.west] = [lon, waypoint];
    if (lon > east) [east, outermost.east] = [lon, waypoint];
  }
  return { points: Object.values(outermost).map(({ lat, lon }) => ({ lat, lon })) };
}
