import { formatCoordinates } from '../../geodesy/coordinateText.js';

// Six decimals resolve 0.11 m.
const LINK_DECIMAL_COUNT = 6;

/** Returns a message about one waypoint that is usable without the app. It omits the hint. */
export function formatWaypointText(waypoint, coordinateFormat) {
  const { name, externalCode, note } = waypoint;
  const lat = waypoint.lat.toFixed(LINK_DECIMAL_COUNT);
  const lon = waypoint.lon.toFixed(LINK_DECIMAL_COUNT);
  return [
    externalCode && externalCode !== name ? `${name} (${externalCode})` : name,
    formatCoordinates(waypoint, coordinateFormat),
    // Every map app accepts decimal degrees, and few accept the other formats.
    coordinateFormat !== 'decimal' && formatCoordinates(waypoint, 'decimal'),
    note,
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`,
  ]
    .filter(Boolean)
    .join('\n');
}
