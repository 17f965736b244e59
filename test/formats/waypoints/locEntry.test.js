import { createLoc, createLocWaypoint, readWaypointContent } from '../../support/waypointFiles.js';

async function readEntry(fields) {
  return (await readWaypointContent(createLoc(createLocWaypoint(fields)))).waypoints[0];
}

test('reads the name, code, position and cache details', async () => {
  const details =
    '<type>Geocache</type><difficulty>1</difficulty><terrain>4.5</terrain><container>8</container>';
  expect(await readEntry({ title: 'The Troll & Family', details })).toEqual({
    name: 'The Troll & Family',
    lat: 47.5,
    lon: 10.5,
    note: '',
    group: 'General',
    symbol: 'cache',
    source: 'loc',
    externalCode: 'GC1ABCD',
    geocache: { containerSize: 'Small', difficulty: 1, terrain: 4.5 },
  });
});

test('keeps an id that is no cache code in the note', async () => {
  expect(await readEntry({ id: '007', title: 'Gate' })).toMatchObject({
    externalCode: null,
    note: '007',
    symbol: 'pin',
  });
});

test('names an untitled entry after its id', async () => {
  expect((await readEntry({ title: '' })).name).toBe('GC1ABCD');
});

test('skips an entry without a coord element', async () => {
  const file = await readWaypointContent(createLoc('<waypoint><name id="A"/></waypoint>'));
  expect(file.skipCounts).toEqual({ missingCoordinates: 1 });
});
