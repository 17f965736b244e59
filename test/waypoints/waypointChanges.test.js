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

test('undo restores the records and the navigation target', async () => {
  const { recordStore } = await openWaypointStore([cache], { navTargetId: cache.id });
  await undoDeletion(recordStore, await deleteWaypoints(recordStore, new Set([cache.id])));
  expect(recordStore.getState()).toMatchObject({
    waypoints: [cache],
    settings: { navTargetId: cache.id },
  });
});

test('undo does not duplicate a code that an import has brought back', async () => {
  const { recordStore, importText, getWaypoints } = await openWaypointStore([cache]);
  const deletion = await deleteWaypoints(recordStore, new Set([cache.id]));
  await importText(createGpx(createCacheWpt({ code: 'GC1ABCD' })));
  await undoDeletion(recordStore, deletion);
  expect(getWaypoints()).toHaveLength(1);
});

test('showing one group leaves the others hidden', async () => {
  const { recordStore } = await openWaypointStore([], { hiddenGroups: ['Golf', 'Survey'] });
  await setGroupsHidden(recordStore, new Set(['Golf']), false);
  expect(recordStore.getState().settings.hiddenGroups).toEqual(['Survey']);
});
