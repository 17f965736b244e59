import { unwrapLongitude } from '../../geodesy/angles.js';

/** Returns the Map tab's `focus` parameter: the one waypoint, or the four outermost of many. */
export function createMapFocus(waypoints) {
  const [first] = waypoints;
  if (waypoints.length === 1) return { waypointId: first.id };

  let [south, north, west, east] = [first, first, first, first];
  let [westLon, eastLon] = [first.lon, first.lon];
  for (const waypoint of waypoints) {
    const lon = unwrapLongitude(waypoint.lon, first.lon);
    if (waypoint.lat < south.lat) south = waypoint;
    if (waypoint.lat > north.lat) north = waypoint;
    if (lon < westLon) [west, westLon] = [waypoint, lon];
    if (lon > eastLon) [east, eastLon] = [waypoint, lon];
  }
  return { points: [south, north, west, east].map(({ lat, lon }) => ({ lat, lon })) };
}
