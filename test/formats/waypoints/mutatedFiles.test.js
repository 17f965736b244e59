import fc from 'fast-check';
import { zipSync } from 'fflate';

import { concatenateBytes } from '../../../formats/concatenateBytes.js';
import { parseRecord, waypointSchema } from '../../../formats/records.js';
import { RefusalError } from '../../../formats/RefusalError.js';
import { getMutationOptions } from '../../support/mutationOptions.js';
import {
  createCacheWpt,
  createGpx,
  createLoc,
  createLocWaypoint,
  createWpt,
  encodeText,
  readWaypointContent,
} from '../../support/waypointFiles.js';

const GPX_BYTES = encodeText(
  createGpx(
    createCacheWpt(),
    createWpt('<name>PK1ABCD</name><desc><![CDATA[Lot<br>]]></desc><type>Waypoint|Parking</type>'),
    createWpt(
      '<extensions><gs:groundsheetWaypoint group="A" symbol="fish" accuracyM="3"/></extensions>',
    ),
  ),
);
const FIXTURES = {
  GPX: GPX_BYTES,
  LOC: encodeText(createLoc(createLocWaypoint({ details: '<type>Geocache</type>' }).repeat(3))),
  zip: zipSync({ 'a.gpx': GPX_BYTES }, { mtime: new Date(2026, 0, 1) }),
};
const INSERTIONS = [
  ...['', '<', '>', '/', '"', '&', '&#0;', '&#xD800;'],
  ...['<![CDATA[', ']]>', '<!--', '<?', '<!DOCTYPE'],
  ...['<wpt>', '</wpt>', '</batch>', '<toString/>', '<constructor>', '<:@/>', '<#text/>', '1e999'],
];

const mutation = fc.record({
  offset: fc.noBias(fc.nat()),
  removedCount: fc.nat(12),
  insertedBytes: fc.oneof(
    fc.constantFrom(...INSERTIONS).map(encodeText),
    fc.uint8Array({ maxLength: 3 }),
  ),
});

function applyMutation(bytes, { offset, removedCount, insertedBytes }) {
  const start = offset % bytes.length;
  return concatenateBytes([
    bytes.subarray(0, start),
    insertedBytes,
    bytes.subarray(start + removedCount),
  ]);
}

/** Resolves to 'refused' or 'read'. Rejects for any other error, or a record that cannot be stored. */
async function readOutcome(content) {
  try {
    const { waypoints } = await readWaypointContent(content);
    for (const waypoint of waypoints) {
      parseRecord(waypointSchema, { ...waypoint, id: 'a', createdAt: '2026-01-01' });
    }
    return 'read';
  } catch (error) {
    if (error instanceof RefusalError) return 'refused';
    throw error;
  }
}

test.each(Object.keys(FIXTURES))('a mutated %s gives valid records or a refusal', async (name) => {
  const property = fc.asyncProperty(
    fc.array(mutation, { minLength: 1, maxLength: 4 }),
    async (mutations) => {
      const outcome = await readOutcome(mutations.reduce(applyMutation, FIXTURES[name]));
      expect(['read', 'refused']).toContain(outcome);
    },
  );
  await fc.assert(property, getMutationOptions(200));
});

test('a tag named like the parser’s text key is read as an element', async () => {
  expect(await readOutcome(createGpx(createWpt('<name><#text/></name>')))).toBe('read');
});

// A reader that is quadratic in any of these shapes would not finish.
describe.each([
  ['inside an entry', (text) => createGpx(createWpt(`<name>A</name><desc>${text}</desc>`))],
  ['between entries', (text) => createGpx(createWpt(''), text, createWpt(''))],
  ['in a coordinate', (text) => createGpx(createWpt('', { lat: `${text}x` }))],
])('a long repetition %s', (_, createText) => {
  test.each(['<', '<!--', '<![CDATA[</wpt>', '<wpt ', '<logs>', '<a:', '&#1', '&lt;br ', ' ', '1'])(
    'of "%s" is read',
    async (unit) => {
      expect(await readOutcome(createText(unit.repeat(200_000 / unit.length)))).toBe('read');
    },
  );
});
