import {
  createCacheWpt,
  createGpx,
  createWpt,
  readWaypointContent,
} from '../../support/waypointFiles.js';

async function readEntry(entry) {
  return (await readWaypointContent(createGpx(entry))).waypoints[0];
}

const readEntryContent = (content) => readEntry(createWpt(content));

test('reads a pocket query entry', async () => {
  expect(await readEntry(createCacheWpt())).toEqual({
    name: 'Hilltop Cache',
    lat: 47.5,
    lon: 10.5,
    note: 'Hilltop Cache by Marmot, Traditional Cache (2/3.5)',
    group: 'General',
    symbol: 'cache',
    source: 'gpx',
    externalCode: 'GC1ABCD',
    geocache: {
      cacheType: 'Traditional Cache',
      containerSize: 'Small',
      difficulty: 2,
      terrain: 3.5,
      hint: 'Under the flat stone',
      isFound: false,
    },
  });
});

test('reads the found state from the symbol', async () => {
  expect((await readEntry(createCacheWpt({ sym: 'Geocache Found' }))).geocache.isFound).toBe(true);
});

test('reads cache details inside GPX 1.1 extensions', async () => {
  const waypoint = await readEntryContent(
    '<name>TC12AB</name><extensions><t:terracache><t:name>Heron Pond</t:name><t:hint>Low</t:hint></t:terracache></extensions>',
  );
  expect(waypoint).toMatchObject({
    name: 'Heron Pond',
    externalCode: 'TC12AB',
    geocache: { hint: 'Low' },
  });
});

describe('code', () => {
  const createGsak = (content) => `<gsak:wptExtension>${content}</gsak:wptExtension>`;
  const CACHE_URL = '<url>https://example.org/cache_details.aspx?wp=GC77XY</url>';

  test.each([
    ['a bare Geocaching.com name', '<name>GC1ABCD</name>', 'GC1ABCD'],
    ['an Opencaching name', '<name>OP8A2F</name>', 'OP8A2F'],
    [
      'gsak:Code',
      `<name>My label</name>${createGsak('<gsak:Code>GC3A5N1</gsak:Code>')}`,
      'GC3A5N1',
    ],
    ['a waymark', '<name>WM7BK7</name><type>Waymark</type>', 'WM7BK7'],
    ['the URL', `<name>Old mill</name>${CACHE_URL}`, 'GC77XY'],
    ['a GPX 1.1 link', '<name>Old mill</name><link href="https://coord.info/gc77xy"/>', 'GC77XY'],
    ['a parking waypoint', '<name>PK1ABCD</name><type>Waypoint|Parking Area</type>', 'PK1ABCD'],
    [
      'a stage that links to its cache',
      `<name>S177XY</name>${CACHE_URL}<type>Waypoint|Stage</type>`,
      'S177XY',
    ],
    [
      'a numbered child',
      `<name>01</name>${createGsak('<gsak:Parent>OCDD12</gsak:Parent>')}`,
      'OCDD12-01',
    ],
  ])('comes from %s', async (_, content, expected) => {
    expect((await readEntryContent(content)).externalCode).toBe(expected);
  });

  test.each([
    ['a word in capitals', '<name>OCEAN</name>'],
    ['a ground control point', '<name>GCP12</name>'],
    ['a numbered cache', '<name>12</name><sym>Geocache</sym>'],
    ['a child without a parent', '<name>FINAL</name><type>Waypoint|Final Location</type>'],
    ['a car park that links to a cache', `<name>Lot</name>${CACHE_URL}<sym>Parking Area</sym>`],
  ])('is absent for %s', async (_, content) => {
    expect((await readEntryContent(content)).externalCode).toBeNull();
  });
});

describe('name', () => {
  test.each([
    ['stays text when it is a number', '<name>007</name>', '007'],
    ['is the link title of a code', '<name>GC1ABCD</name><urlname>Old mill</urlname>', 'Old mill'],
    [
      'is the description when the link is only a label',
      '<name>GC1ABCD</name><desc>Old mill</desc><urlname>Cache Details</urlname>',
      'Old mill',
    ],
    ['is the code when there is no title', '<name>GC1ABCD</name>', 'GC1ABCD'],
    ['is made from the position when missing', '<ele>3</ele>', 'Waypoint 47.50000, 10.50000'],
    ['is one line', '<name>\n  Old\r\n  mill\n</name>', 'Old mill'],
    ['joins text and CDATA', '<name>Tom <![CDATA[&amp; Jo]]> &amp; Al</name>', 'Tom &amp; Jo & Al'],
    ['has composed accents and ordinary spaces', '<name>Cafe\u0301\u00a0Blau</name>', 'Café Blau'],
    ['loses illegal character references', '<name>Old&#x15; mill</name>', 'Old mill'],
    ['is shortened between code points', `<name>${'🦆'.repeat(81)}</name>`, `${'🦆'.repeat(79)}…`],
  ])('%s', async (_, content, expected) => {
    expect((await readEntryContent(content)).name).toBe(expected);
  });
});

describe('note', () => {
  test.each([
    [
      'joins the description and the comment',
      '<desc>Gate</desc><cmt>Locked</cmt>',
      'Gate\n\nLocked',
    ],
    ['does not repeat the name', '<desc>A</desc><cmt>A</cmt>', ''],
    ['is the text of HTML', '<desc><![CDATA[<b>Gate</b><br>R&amp;D]]></desc>', 'Gate\nR&D'],
    ['keeps angle brackets that are not HTML', '<desc>depth &lt;3 m&gt;</desc>', 'depth <3 m>'],
    ['is shortened', `<desc>${'x'.repeat(2001)}</desc>`, `${'x'.repeat(1999)}…`],
  ])('%s', async (_, content, expected) => {
    expect((await readEntryContent(`<name>A</name>${content}`)).note).toBe(expected);
  });

  test('keeps the whole of a shortened name', async () => {
    const name = 'n'.repeat(100);
    expect((await readEntryContent(`<name>${name}</name>`)).note).toBe(name);
  });
});

test.each([
  ['Parking Area', 'parking'],
  ['Flag, Blue', 'flag'],
  ['Stages of a Multicache', 'flag'],
  ['geocache', 'cache'],
  ['Fishing Area', 'fish'],
  ['Golf Course', 'hole'],
  ['Amusement Park', 'pin'],
])('maps the sym %s to %s', async (sym, expected) => {
  expect((await readEntryContent(`<name>A</name><sym>${sym}</sym>`)).symbol).toBe(expected);
});

test('takes the group of an OsmAnd favourite from its type', async () => {
  const text = `<gpx creator="OsmAnd 4.9">${createWpt('<type>Huts</type>')}</gpx>`;
  expect((await readWaypointContent(text)).waypoints[0].group).toBe('Huts');
});

describe('coordinates', () => {
  test.each([
    [' 47.5 ', 47.5],
    ['+47.5', 47.5],
    ['47,5', 47.5],
    ['\u221247.5', -47.5],
    ['4.75E1', 47.5],
    ['0', 0],
    ['-90', -90],
  ])('reads the latitude "%s"', async (lat, expected) => {
    expect((await readEntry(createWpt('', { lat }))).lat).toBe(expected);
  });

  test.each([
    [{ lat: '' }, 'missingCoordinates'],
    [{ lat: ' ' }, 'invalidCoordinates'],
    [{ lat: '90.1' }, 'invalidCoordinates'],
    [{ lon: '-180.1' }, 'invalidCoordinates'],
    [{ lat: '47.5N' }, 'invalidCoordinates'],
    [{ lat: '0x10' }, 'invalidCoordinates'],
    [{ lat: 'NaN' }, 'invalidCoordinates'],
    [{ lat: '0.0', lon: '0' }, 'unknownPosition'],
  ])('skips %j as %s', async (coordinate, skipReason) => {
    const file = await readWaypointContent(createGpx(createWpt('', coordinate)));
    expect(file).toMatchObject({ waypoints: [], skippedCount: 1, skipCounts: { [skipReason]: 1 } });
  });
});
