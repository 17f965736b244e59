import fc from 'fast-check';

import { COORDINATE_FORMATS } from '../../geodesy/coordinateText.js';
import { createFormValues, proposeName, readForm } from '../../waypoints/services/waypointForm.js';
import { createWaypoint } from '../support/records.js';

const waypoint = createWaypoint({ lat: 47.62051234, lon: -122.34931234, accuracyM: 3 });

function readChangedForm({ texts, ...changes }, format = 'decimal') {
  const values = createFormValues(waypoint, waypoint, format);
  return readForm({ ...values, ...changes, texts: { ...values.texts, ...texts } }, format);
}

test.each(COORDINATE_FORMATS)('an untouched position in %s format does not move', (format) => {
  const coordinate = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const property = fc.property(coordinate, (position) => {
    const { fields } = readForm(createFormValues(waypoint, position, format), format);
    expect(fields).toMatchObject(position);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('changing the longitude keeps the unrounded latitude', () => {
  const { fields } = readChangedForm({ texts: { lonText: '-122.3' } });
  expect(fields).toMatchObject({ lat: 47.62051234, lon: -122.3 });
});

test('retyping the same position keeps it and its accuracy', () => {
  const { fields } = readChangedForm({ texts: { latText: ' 47,62051 N' } });
  expect(fields).toMatchObject({ lat: 47.62051234, accuracyM: 3 });
});

test('a typed position has no GPS accuracy', () => {
  expect(readChangedForm({ texts: { latText: '47' } }).fields.accuracyM).toBeUndefined();
});

test('a grid field also accepts degrees', () => {
  const { fields } = readChangedForm({ texts: { gridText: '-33.5, 151.25' } }, 'mgrs');
  expect(fields).toMatchObject({ lat: -33.5, lon: 151.25 });
});

test('a name is measured in code points', () => {
  expect(readChangedForm({ name: '🦆'.repeat(80) }).errors.name).toBeNull();
});

test.each([
  ['name', { name: '  ' }, /Enter a name/],
  ['name', { name: 'n'.repeat(81) }, /at most 80 characters. This has 81/],
  ['note', { note: 'n'.repeat(2001) }, /at most 2,000/],
  ['latText', { texts: { latText: '95' } }, /90/],
  ['lonText', { texts: { lonText: '' } }, /Enter a longitude/],
])('an invalid %s gives its error and no record (%#)', (name, changes, expected) => {
  expect(readChangedForm(changes)).toMatchObject({
    fields: null,
    errors: { [name]: expect.stringMatching(expected) },
  });
});

test('the proposed name follows the highest number in use', () => {
  const waypoints = ['Waypoint 9', 'Waypoint 10', 'Waypoint 47.5, 10.5'].map((name) => ({ name }));
  expect(proposeName(waypoints)).toBe('Waypoint 11');
});
