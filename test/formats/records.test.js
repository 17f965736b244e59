import { overlaySchema, parseRecord, waypointSchema } from '../../formats/records.js';
import { createOverlay, createWaypoint } from '../support/records.js';

test.each([
  ['name', ''],
  ['name', 'x'.repeat(81)],
  ['lat', Number.NaN],
  ['lat', '47.6'],
  ['lon', 180.1],
  ['note', 'x'.repeat(2001)],
  ['symbol', 'star'],
  ['createdAt', 'yesterday'],
  ['id', '../a'],
])('an invalid waypoint %s is named in the error (case %#)', (field, value) => {
  expect(() => parseRecord(waypointSchema, createWaypoint({ [field]: value }))).toThrow(
    `Invalid field "${field}"`,
  );
});

test('a length counts code points', () => {
  const name = '🌲'.repeat(80);
  expect(parseRecord(waypointSchema, createWaypoint({ name })).name).toBe(name);
});

test.each(['images/../../a.png', '/images/a.png', 'a.png'])(
  'filePath %s is invalid',
  (filePath) => {
    expect(() => parseRecord(overlaySchema, createOverlay({ filePath }))).toThrow('"filePath"');
  },
);
