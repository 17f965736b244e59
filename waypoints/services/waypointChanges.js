// Every change that a user makes to waypoints.

import { forEachInBatches } from '../../formats/batches.js';
import { createCheckpoint } from '../../formats/taskControl.js';
import { findWaypoint } from '../../storage/recordQueries.js';

const EDITABLE_FIELDS = ['name', 'lat', 'lon', 'note', 'group', 'symbol'];

/** Applies `fields` and records which of them changed, so that a re-import leaves those alone. */
function applyEdit(waypoint, fields) {
  const editedFields = new Set(waypoint.editedFields);
  for (const field of EDITABLE_FIELDS) {
    if (field in fields && fields[field] !== waypoint[field]) editedFields.add(field);
  }
  // Half of the user's position and half of a file's would be a place that neither meant.
  if (editedFields.has('lat') || editedFields.has('lon')) editedFields.add('lat').add('lon');
  return { ...waypoint, ...fields, editedFields: [...editedFields] };
}

/** Resolves to the new record. `fields` has every editable field. */
export async function addWaypoint({ recordStore, system }, fields) {
  const waypoint = {
    id: system.createUuid(),
    source: 'manual',
    externalCode: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  await recordStore.commit(() => ({ put: { waypoints: [waypoint] } }));
  return waypoint;
}

/** Applies `changedFields` to the stored record, or to `waypoint` if that has been deleted. */
export function editWaypoint(recordStore, waypoint, changedFields) {
  return recordStore.commit((state) => ({
    put: { waypoints: [applyEdit(findWaypoint(state, waypoint.id) ?? waypoint, changedFields)] },
  }));
}

/** @param {Set<string>} ids */
export async function selectWaypoints(waypoints, ids) {
  const selectedWaypoints = [];
  await forEachInBatches(waypoints, createCheckpoint(), (waypoint) => {
    if (ids.has(waypoint.id)) selectedWaypoints.push(waypoint);
  });
  return selectedWaypoints;
}

/** @param {Set<string>} ids */
export function moveWaypoints(recordStore, ids, group) {
  return recordStore.commit(async (state) => {
    const waypoints = [];
    await forEachInBatches(state.waypoints, createCheckpoint(), (waypoint) => {
      if (ids.has(waypoint.id) && waypoint.group !== group) {
        waypoints.push(applyEdit(waypoint, { group }));
      }
    });
    return { put: { waypoints } };
  });
}

/**
 * @param {Set<string>} ids
 * @returns {Promise<{ waypoints: object[], navTargetId: string | null }>} For `undoDeletion`.
 */
export async function deleteWaypoints(recordStore, ids) {
  let deletion;
  await recordStore.commit(async ({ waypoints, settings }) => {
    deletion = {
      waypoints: await selectWaypoints(waypoints, ids),
      navTargetId: ids.has(settings.navTargetId) ? settings.navTargetId : null,
    };
    return { remove: { waypointIds: [...ids] } };
  });
  return deletion;
}

export function undoDeletion(recordStore, deletion) {
  return recordStore.commit(({ waypoints, settings }) => {
    // An import since the deletion can have brought a code back.
    const codes = new Set();
    for (const { externalCode } of waypoints) if (externalCode) codes.add(externalCode);
    const restoredWaypoints = deletion.waypoints.filter((each) => !codes.has(each.externalCode));
    const formerTarget = restoredWaypoints.find(({ id }) => id === deletion.navTargetId);
    return {
      put: { waypoints: restoredWaypoints },
      settings: { navTargetId: settings.navTargetId ?? formerTarget?.id ?? null },
    };
  });
}

/** @param {Set<string>} groups */
export function setGroupsHidden(recordStore, groups, isHidden) {
  return recordStore.commit(({ settings }) => {
    const otherGroups = settings.hiddenGroups.filter((group) => !groups.has(group));
    if (!isHidden && otherGroups.length === settings.hiddenGroups.length) return null;
    return { settings: { hiddenGroups: isHidden ? [...otherGroups, ...groups] : otherGroups } };
  });
}
