import { CancellationError } from '../../formats/taskControl.js';
import { editWaypoint, moveWaypoints } from '../../waypoints/services/waypointChanges.js';
import { createWaypoint } from '../support/records.js';
import {
  createCacheWpt,
  createGpx,
  createLoc,
  createLocWaypoint,
  createWpt,
} from '../support/waypointFiles.js';
import { openWaypointStore } from './openWaypointStore.js';

const UPDATED_CACHE = createGpx(
  createCacheWpt({ title: 'New title', lat: 48, lon: 11, hint: 'Up' }),
);

async function openStoreWithCache() {
  const store = await openWaypointStore();
  await store.importText(createGpx(createCacheWpt()));
  return { ...store, cache: store.getWaypoints()[0] };
}

describe('a repeated code', () => {
  test('updates the waypoint under its id', async () => {
    const { importText, getWaypoints, cache } = await openStoreWithCache();
    const result = await importText(UPDATED_CACHE);
    expect(result).toMatchObject({ importedCount: 1, updatedCount: 1 });
    expect(getWaypoints()).toMatchObject([
      { id: cache.id, name: 'New title', lat: 48, geocache: { hint: 'Up' } },
    ]);
  });

  test('updates only the fields that the user has not edited', async () => {
    const { importText, getWaypoints, recordStore, cache } = await openStoreWithCache();
    await editWaypoint(recordStore, cache, { note: 'A = 7' });
    await importText(UPDATED_CACHE);
    expect(getWaypoints()).toMatchObject([{ name: 'New title', note: 'A = 7' }]);
  });

  test('keeps the whole position when the user changed only its latitude', async () => {
    const { importText, getWaypoints, recordStore, cache } = await openStoreWithCache();
    await editWaypoint(recordStore, cache, { lat: 47.51 });
    await importText(UPDATED_CACHE);
    expect(getWaypoints()).toMatchObject([{ lat: 47.51, lon: 10.5 }]);
  });

  test('keeps the accuracy of a position that the user measured', async () => {
    const { importText, getWaypoints, recordStore, cache } = await openStoreWithCache();
    await editWaypoint(recordStore, cache, { lat: 47.51, lon: 10.51, accuracyM: 3 });
    await importText(UPDATED_CACHE);
    expect(getWaypoints()).toMatchObject([{ lat: 47.51, accuracyM: 3 }]);
  });

  test('drops the accuracy of a position that the file replaces', async () => {
    const cache = createWaypoint({ externalCode: 'GC1ABCD', accuracyM: 3 });
    const { importText, getWaypoints } = await openWaypointStore([cache]);
    await importText(UPDATED_CACHE);
    expect(getWaypoints()[0].accuracyM).toBeUndefined();
  });

  test('keeps the group that the waypoint was moved to', async () => {
    const { importText, getWaypoints, recordStore, cache } = await openStoreWithCache();
    await moveWaypoints(recordStore, new Set([cache.id]), 'Holiday');
    await importText(UPDATED_CACHE);
    expect(getWaypoints()[0].group).toBe('Holiday');
  });

  test('in a LOC file keeps the details that LOC lacks', async () => {
    const { importText, getWaypoints, cache } = await openStoreWithCache();
    await importText(createLoc(createLocWaypoint()));
    expect(getWaypoints()).toMatchObject([{ note: cache.note, geocache: cache.geocache }]);
  });

  test('within one file gives one waypoint, from the last entry', async () => {
    const { importText, getWaypoints } = await openWaypointStore();
    await importText(createGpx(createCacheWpt(), createCacheWpt({ title: 'Second' })));
    expect(getWaypoints()).toMatchObject([{ name: 'Second' }]);
  });
});

describe('an entry without a code', () => {
  const gate = createWaypoint({ name: 'Gate', lat: 47.5, lon: 10.5, note: 'Mine' });

  test('with the same name and position changes nothing', async () => {
    const { importText, getWaypoints } = await openWaypointStore([gate]);
    const result = await importText(createGpx(createWpt('<name>Gate</name><desc>Theirs</desc>')));
    expect(result).toMatchObject({ duplicateCount: 1, waypoints: [gate] });
    expect(getWaypoints()).toEqual([gate]);
  });

  test.each([
    ['name', createWpt('<name>Stile</name>')],
    ['position', createWpt('<name>Gate</name>', { lat: 47.50001 })],
  ])('with another %s is added', async (_, entry) => {
    const { importText, getWaypoints } = await openWaypointStore([gate]);
    await importText(createGpx(entry));
    expect(getWaypoints()).toHaveLength(2);
  });
});

test('changes the state once, however many entries there are', async () => {
  const { importText, recordStore } = await openWaypointStore();
  const counts = [];
  recordStore.subscribe((state) => counts.push(state.waypoints.length));
  const entries = Array.from({ length: 900 }, (_, index) => createWpt(`<name>${index}</name>`));
  await importText(createGpx(...entries));
  expect(counts).toEqual([900]);
});

test('a cancelled import stores nothing', async () => {
  const { importText, getWaypoints } = await openWaypointStore();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(importText(UPDATED_CACHE, options)).rejects.toThrow(CancellationError);
  expect(getWaypoints()).toEqual([]);
});
