import { zipSync } from 'fflate';

import { CancellationError } from '../../../formats/taskControl.js';
import { readWaypointFile } from '../../../formats/waypoints/readWaypointFile.js';
import {
  createCacheWpt,
  createGpx,
  createLoc,
  createLocWaypoint,
  createWpt,
  encodeText,
  readWaypointContent,
} from '../../support/waypointFiles.js';

const createNamedWpt = (name) => createWpt(`<name>${name}</name>`);
const listNames = (file) => file.waypoints.map(({ name }) => name);

describe('a malformed entry is skipped without its neighbours', () => {
  test.each([
    ['no end tag', '<wpt lat="1" lon="2"><name>B</name>'],
    ['a damaged start tag', '<wtp lat="1" lon="2"><name>B</name></wpt>'],
    ['an unfinished start tag', '<wpt lat="1" lon="2" <name>B</name></wpt>'],
    ['an unclosed quotation mark', '<wpt lat="1 lon="2"><name>B</name></wpt>'],
    ['an unclosed child', createWpt('<name>B')],
    ['a stray end tag', createWpt('<name>B</name></desc>')],
    ['a raw less-than sign', createWpt('<name>1 < 2</name>')],
    ['an unclosed CDATA section', createWpt('<name><![CDATA[B</name>')],
    ['an unclosed comment', createWpt('<!-- <name>B</name>')],
    ['unclosed logs', createWpt('<logs><name>B</name>')],
    ['a reserved element name', createWpt('<__proto__>B</__proto__>')],
    ['deep nesting', createWpt(`${'<a>'.repeat(200)}${'</a>'.repeat(200)}`)],
  ])('with %s', async (_, malformedEntry) => {
    const text = createGpx(createNamedWpt('A'), malformedEntry, createNamedWpt('<![CDATA[C]]>'));
    const file = await readWaypointContent(text);
    expect([listNames(file), file.skipCounts]).toEqual([['A', 'C'], { malformed: 1 }]);
  });
});

describe('a truncated file', () => {
  const text = createGpx(createNamedWpt('A'), createNamedWpt('B'));
  const readTruncatedFile = () => readWaypointContent(text.slice(0, text.indexOf('B<')));

  test('keeps its complete entries and skips the incomplete one', async () => {
    expect(await readTruncatedFile()).toMatchObject({
      waypoints: [{ name: 'A' }],
      skippedCount: 1,
    });
  });

  test('is reported as truncated', async () => {
    expect((await readTruncatedFile()).isTruncated).toBe(true);
  });
});

test('ignores track and route points', async () => {
  const route = '<rte><rtept lat="1" lon="2"><name>R</name></rtept></rte>';
  const file = await readWaypointContent(createGpx(createNamedWpt('A'), route));
  expect(file).toMatchObject({ waypoints: [{ name: 'A' }], skippedCount: 0, isTruncated: false });
});

test('reads prefixed elements', async () => {
  const text = '<g:gpx xmlns:g="urn:g"><g:wpt lat="1" lon="2"><g:name>A</g:name></g:wpt></g:gpx>';
  expect(listNames(await readWaypointContent(text))).toEqual(['A']);
});

test('leaves the entities of a document type unexpanded', async () => {
  const text = `<!DOCTYPE gpx [<!ENTITY a "many">]><gpx>${createNamedWpt('&a;')}</gpx>`;
  expect(listNames(await readWaypointContent(text))).toEqual(['&a;']);
});

test('reads characters and entries that span chunk boundaries', async () => {
  const names = Array.from({ length: 1500 }, (_, index) => `${'€🦆'.repeat(20)}${index}`);
  expect(listNames(await readWaypointContent(createGpx(...names.map(createNamedWpt))))).toEqual(
    names,
  );
});

test('skips an entry of more than 500,000 characters', async () => {
  const file = await readWaypointContent(createGpx(createNamedWpt('x'.repeat(500_000))));
  expect(file.skipCounts).toEqual({ tooLarge: 1 });
});

test('reads a cache whose logs are larger than the entry limit', async () => {
  const file = await readWaypointContent(
    createGpx(createCacheWpt({ logText: 'x'.repeat(600_000) })),
  );
  expect(listNames(file)).toEqual(['Hilltop Cache']);
});

describe('encoding', () => {
  const createText = (encoding) => createGpx(createNamedWpt('Hügel')).replace('UTF-8', encoding);

  test.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${createText('UTF-8')}`)],
    ['UTF-16LE with a byte order mark', Buffer.from(`\ufeff${createText('UTF-16')}`, 'utf16le')],
    ['UTF-16BE without one', Buffer.from(createText('UTF-16'), 'utf16le').swap16()],
    ['declared ISO-8859-1', Buffer.from(createText('ISO-8859-1'), 'latin1')],
    ['UTF-8 that declares UTF-16', Buffer.from(createText('UTF-16'))],
  ])('reads %s', async (_, buffer) => {
    expect(listNames(await readWaypointContent(new Uint8Array(buffer)))).toEqual(['Hügel']);
  });

  test('counts waypoints whose bytes contradict the declaration', async () => {
    const bytes = new Uint8Array(Buffer.from(createText('UTF-8'), 'latin1'));
    expect((await readWaypointContent(bytes)).garbledCount).toBe(1);
  });
});

test('reads every GPX and LOC member of a zip', async () => {
  const bytes = zipSync({
    '123-wpts.gpx': encodeText(createGpx(createNamedWpt('Parking'))),
    '__MACOSX/._123.gpx': encodeText('resource fork'),
    'readme.txt': encodeText('Happy caching'),
    'query/123.GPX': encodeText(createGpx(createCacheWpt())),
    'more.loc': encodeText(createLoc(createLocWaypoint({ title: 'Old mill' }))),
  });
  expect(listNames(await readWaypointContent(bytes))).toEqual([
    'Parking',
    'Hilltop Cache',
    'Old mill',
  ]);
});

describe('refusal', () => {
  test.each([
    ['tracksOnly', createGpx('<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>')],
    ['noWaypoints', createGpx()],
    ['binaryLoc', 'TerraByte Location File Copyright'],
    ['unsupportedFile', '<html><body>Please sign in</body></html>'],
    ['unsupportedFile', ''],
  ])('%s', async (code, text) => {
    await expect(readWaypointContent(text)).rejects.toMatchObject({ name: 'RefusalError', code });
  });

  test('of more than 100 MB comes before the content is read', async () => {
    const read = jest.fn(async () => encodeText('<gpx'));
    await expect(readWaypointFile({ size: 100_000_001, read })).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
    expect(read.mock.calls).toEqual([[0, 4]]);
  });

  test('counts the unzipped size of all members together', async () => {
    const padding = new Uint8Array(60_000);
    const bytes = zipSync({ 'a.gpx': padding, 'b.gpx': padding }, { level: 0 });
    const buffer = Buffer.from(bytes.buffer);
    const CENTRAL_HEADER = 'PK\u0001\u0002';
    for (const offset of [buffer.indexOf(CENTRAL_HEADER), buffer.lastIndexOf(CENTRAL_HEADER)]) {
      buffer.writeUInt16LE(8, offset + 10); // Method: deflate.
      buffer.writeUInt32LE(55_000_000, offset + 24); // Uncompressed size.
    }
    await expect(readWaypointContent(bytes)).rejects.toMatchObject({ code: 'fileTooLarge' });
  });
});

describe('a file of several chunks', () => {
  const text = createGpx(createCacheWpt().repeat(200));

  test('reports rising progress up to 1', async () => {
    const fractions = [];
    await readWaypointContent(text, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions.slice(0, -1).sort(), 1]);
  });

  test('stops when it is cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(readWaypointContent(text, options)).rejects.toThrow(CancellationError);
  });
});
