import { formatWaypointText } from '../../../formats/waypoints/waypointText.js';
import { parseCoordinates } from '../../../geodesy/coordinateText.js';
import { createWaypoint } from '../../support/records.js';

test('gives the name, the chosen format, decimal degrees, the note and a map link', () => {
  const waypoint = createWaypoint({ externalCode: 'GC1ABCD', note: 'Bring a pen.' });
  expect(formatWaypointText(waypoint, 'degreesMinutes').split('\n')).toEqual([
    'Hilltop Cache (GC1ABCD)',
    'N 47° 37.230 W 122° 20.958',
    '47.62050, -122.34930',
    'Bring a pen.',
    'https://www.openstreetmap.org/?mlat=47.620500&mlon=-122.349300#map=17/47.620500/-122.349300',
  ]);
});

test('omits the hint', () => {
  const waypoint = createWaypoint({ geocache: { hint: 'Under the flat stone' } });
  expect(formatWaypointText(waypoint, 'decimal')).not.toContain('stone');
});

test('can be pasted back whole as coordinates', () => {
  const text = formatWaypointText(createWaypoint({ note: 'Gate 3' }), 'utm');
  expect(parseCoordinates(text)).toEqual({ lat: 47.6205, lon: -122.3493 });
});
