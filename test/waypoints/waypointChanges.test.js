import {
  deleteWaypoints,
  editWaypoint,
  setGroupsHidden,
  undoDeletion,
} from '../../waypoints/services/waypointChanges.js';
import { createWaypoint } from '../support/records.js';
import { createCacheWpt, createGpx } from '../support/waypointFiles.js';
import { openWaypointStore } from './openWaypointStore.js';

const cache = createWaypoint({ externalCode: 'GC1ABCD', editedFields: ['note'] });

test('an edit keeps what changed in storage while the form was open', async () => {
  const { recordStore, getWaypoints } = await openWaypointStore([{ ...cache, group: 'Moved' }]);
  await editWaypoint(recordStore, cache, { name: 'Renamed' });
  expect(getWaypoints()).toMatchObject([{ name: 'Renamed', group: 'Moved' }]);
});

test('undo restores the records', async () => {
  const { recordStore, getWaypoints } = await openWaypointStore([cache]);
  await undoDeletion(recordStore, await deleteWaypoints(recordStore, new Set([cache.id])));
  expect(getWaypoints()).toEqual([cache]);
});

test('undo restores the navigation target', async () => {
  const { recordStore } = await openWaypointStore([cache], { navTargetId: cache.id });
  await undoDeletion(recordStore, await deleteWaypoints(recordStore, new Set([cache.id])));
  expect(recordStore.getState().settings.navTargetId).toBe(cache.id);
});

test('undo keeps an older waypoint that has the same code', async () => {
  const olderCache = createWaypoint({ externalCode: cache.externalCode });
  const { recordStore, getWaypoints } = await openWaypointStore([olderCache, cache]);
  await undoDeletion(recordStore, await deleteWaypoints(recordStore, new Set([cache.id])));
  expect(getWaypoints()).toEqual([olderCache, cache]);
});

describe('undo after an import of the deleted code', () => {
  async function undoAfterImport(waypoint) {
    const { recordStore, importText, getWaypoints } = await openWaypointStore([waypoint]);
    const deletion = await deleteWaypoints(recordStore, new Set([waypoint.id]));
    await importText(createGpx(createCacheWpt({ code: 'GC1ABCD' })));
    await undoDeletion(recordStore, deletion);
    return getWaypoints();
  }

  test.each(['GC1ABCD', 'gc1abcd'])('does not duplicate %s', async (externalCode) => {
    expect(await undoAfterImport({ ...cache, externalCode })).toHaveLength(1);
  });

  test("restores the user's edits", async () => {
    expect(await undoAfterImport({ ...cache, note: 'A = 7' })).toMatchObject([{ note: 'A = 7' }]);
  });
});

test('showing one group leaves the others hidden', async () => {
  const { recordStore } = await openWaypointStore([], { hiddenGroups: ['Golf', 'Survey'] });
  await setGroupsHidden(recordStore, new Set(['Golf']), false);
  expect(recordStore.getState().settings.hiddenGroups).toEqual(['Survey']);
});
