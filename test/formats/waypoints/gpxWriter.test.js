import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';

import { concatenateBytes } from '../../../formats/concatenateBytes.js';
import { SYMBOLS } from '../../../formats/records.js';
import { writeGpx } from '../../../formats/waypoints/gpxWriter.js';
import { createWaypoint, createWaypoints } from '../../support/records.js';
import { readWaypointContent } from '../../support/waypointFiles.js';

async function writeGpxText(waypoints) {
  const parts = [];
  await writeGpx(waypoints, async (bytes) => parts.push(bytes));
  return new TextDecoder().decode(concatenateBytes(parts));
}

/** Parses with an independent parser, and returns the first `wpt`. */
async function writeWptElement(fields) {
  const text = await writeGpxText([createWaypoint(fields)]);
  return new DOMParser().parseFromString(text, 'text/xml').getElementsByTagName('wpt')[0];
}

const getChildText = (element, name) => element.getElementsByTagName(name)[0].textContent;

test('writes the children in the order of the GPX 1.1 schema', async () => {
  const element = await writeWptElement({ note: 'Gate' });
  const names = Array.from(element.childNodes, (node) => node.tagName).filter(Boolean);
  expect(names).toEqual(['name', 'desc', 'sym', 'type', 'extensions']);
});

test('keeps markup in a name as text', async () => {
  const name = '</name><wpt lat="1"> & ]]>';
  expect(getChildText(await writeWptElement({ name }), 'name')).toBe(name);
});

test('writes a cache the way geocaching apps read it', async () => {
  const element = await writeWptElement({ externalCode: 'GC1ABCD', geocache: { isFound: true } });
  expect(['name', 'groundspeak:name', 'sym'].map((name) => getChildText(element, name))).toEqual([
    'GC1ABCD',
    'Hilltop Cache',
    'Geocache Found',
  ]);
});

test('writes a coordinate without an exponent, as the schema requires', async () => {
  expect((await writeWptElement({ lat: 1e-7 })).getAttribute('lat')).toBe('0.000000100000');
});

test('writes longitude 180 as -180, as the schema requires', async () => {
  expect((await writeWptElement({ lon: 180 })).getAttribute('lon')).toBe('-180');
});

test('writes every waypoint of a long list', async () => {
  const file = await readWaypointContent(await writeGpxText(createWaypoints(123)));
  expect(file.waypoints).toHaveLength(123);
});

test('a shared file reads back with every field intact', async () => {
  const fragment = fc.constantFrom(
    ...['a', 'Ü', '007', ' ', '🦆', 'true', 'GC1ABCD'],
    ...['<br>', '&amp;', '"', "'", ']]>', '<!--', '$&'],
  );
  const createText = (unit) =>
    fc.array(unit, { maxLength: 6 }).map((parts) => parts.join('').trim());
  const line = createText(fragment).filter(Boolean);
  const paragraphs = createText(fc.oneof(fragment, fc.constantFrom('\n', '\t')));
  const createAngle = (maxDeg) =>
    fc.integer({ min: -maxDeg * 1e7, max: maxDeg * 1e7 - 1 }).map((steps) => steps / 1e7);
  const rating = fc.integer({ min: 2, max: 10 }).map((halves) => halves / 2);
  const geocache = fc.record(
    {
      cacheType: fc.constantFrom('Traditional Cache', 'Multi-cache'),
      containerSize: fc.constantFrom('Micro', 'Not chosen'),
      difficulty: rating,
      terrain: rating,
      hint: paragraphs.filter(Boolean),
      isFound: fc.boolean(),
    },
    { requiredKeys: ['isFound'] },
  );
  const requiredFields = {
    name: line,
    lat: createAngle(90),
    lon: createAngle(180),
    note: paragraphs,
    group: line,
    symbol: fc.constantFrom(...SYMBOLS),
    externalCode: fc.option(line, { freq: 2 }),
  };
  const waypoint = fc.record(
    { ...requiredFields, geocache, accuracyM: fc.nat(50) },
    { requiredKeys: Object.keys(requiredFields) },
  );

  const property = fc.asyncProperty(
    fc.array(waypoint, { minLength: 1, maxLength: 4 }),
    async (waypoints) => {
      const file = await readWaypointContent(await writeGpxText(waypoints));
      expect(file.waypoints).toEqual(waypoints.map((fields) => ({ ...fields, source: 'shared' })));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
