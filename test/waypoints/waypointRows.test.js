import fc from 'fast-check';

import { sortByKey } from '../../waypoints/services/sortByKey.js';
import { filterWaypoints, sortWaypoints } from '../../waypoints/services/waypointRows.js';
import { createWaypoint } from '../support/records.js';

const listNames = (waypoints) => waypoints.map(({ name }) => name);

test('sortByKey agrees with the stable built-in sort, across its batch boundaries', async () => {
  const itemCount = fc.oneof(fc.nat(20), fc.integer({ min: 4090, max: 9000 }));
  const property = fc.asyncProperty(
    itemCount,
    fc.integer({ min: 1, max: 1e6 }),
    async (count, factor) => {
      const items = Array.from({ length: count }, (_, index) => index);
      const getKey = (item) => (item * factor) % 101;
      const sortedItems = await sortByKey(items, getKey, async () => {});
      expect(sortedItems.join()).toBe(
        items.sort((first, second) => getKey(first) - getKey(second)).join(),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('names sort by number value, ignoring case and accents', async () => {
  const names = ['007', '12', 'apple', 'Éclair', 'Hole 2', 'hole 2b', 'Hole 10', 'Zoo'];
  const waypoints = [...names].reverse().map((name) => createWaypoint({ name }));
  expect(listNames(await sortWaypoints(waypoints, null))).toEqual(names);
});

test('distances are measured across the antimeridian', async () => {
  const waypoints = [
    createWaypoint({ name: 'Far', lat: 0, lon: 179 }),
    createWaypoint({ name: 'Near', lat: 0, lon: -179.9 }),
  ];
  expect(listNames(await sortWaypoints(waypoints, { lat: 0, lon: 179.9 }))).toEqual([
    'Near',
    'Far',
  ]);
});

describe('filterWaypoints', () => {
  const waypoints = [
    createWaypoint({ name: 'Grabhügel', externalCode: 'GC1ABCD', group: 'Caches' }),
    createWaypoint({ name: 'North gate', note: 'Padlock (red)' }),
    createWaypoint({ name: 'South gate', group: 'Survey' }),
  ];

  test.each([
    [null, 'GRABHUGEL', ['Grabhügel']],
    [null, 'gc1a', ['Grabhügel']],
    [null, ' gate  north ', ['North gate']],
    [null, '(red', ['North gate']],
    ['Survey', '', ['South gate']],
    ['Survey', 'north', []],
  ])('in the group %s matches "%s"', async (group, query, expected) => {
    expect(listNames(await filterWaypoints(waypoints, { group, query }))).toEqual(expected);
  });
});
