import { searchWaypoints } from '../../location/waypointSearch.js';
import { createWaypoint } from '../support/records.js';

const ORIGIN = { lat: 0, lon: 179.999 };

async function findNames(fieldList, text, options) {
  const waypoints = fieldList.map((fields) => createWaypoint(fields));
  const results = await searchWaypoints(waypoints, text, { limit: 5, ...options });
  return results.map(({ name }) => name);
}

test('ignores case and accents', async () => {
  expect(await findNames([{ name: 'Café' }, { name: 'Car' }], 'CAFE')).toEqual(['Café']);
});

test('finds a cache by its code', async () => {
  const fieldList = [{ name: 'Hilltop', externalCode: 'GC1ABCD' }, { name: 'Valley' }];
  expect(await findNames(fieldList, 'gc1a')).toEqual(['Hilltop']);
});

test('finds words in any order', async () => {
  expect(await findNames([{ name: 'North-west corner' }], 'corner north')).toHaveLength(1);
});

test('finds text in a script without spaces', async () => {
  expect(await findNames([{ name: '東京タワー' }], 'タワー')).toHaveLength(1);
});

test('ranks the whole name, its start, a word and a part of a word in that order', async () => {
  const names = ['Footbridge', 'Old bridge', 'Bridge end', 'Bridge'];
  const fieldList = names.map((name) => ({ name }));
  expect(await findNames(fieldList, 'bridge')).toEqual([...names].reverse());
});

test('lists the nearest waypoints for empty text, across the antimeridian', async () => {
  const fieldList = [
    { name: 'Far', lat: 0, lon: 170 },
    { name: 'Middle', lat: 0, lon: 179.9 },
    { name: 'Near', lat: 0, lon: -179.999 },
  ];
  expect(await findNames(fieldList, '', { origin: ORIGIN, limit: 2 })).toEqual(['Near', 'Middle']);
});
