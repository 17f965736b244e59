// Every change that a user makes to waypoints.

import { forEachInBatches } from '../../formats/batches.js';
import { createCheckpoint } from '../../formats/taskControl.js';
import { findWaypoint } from '../../storage/recordQueries.js';
import { createCodeKey } from './mergeWaypoints.js';

const EDITABLE_FIELDS = ['name', 'lat', 'lon', 'note', 'group', 'symbol'];

/** Applies `fields` and records which of them changed, so that a re-import does not overwrite them. */
function applyEdit(waypoint, fields) {
  const editedFields = new Set(waypoint.editedFields);
  for (const field of EDITABLE_FIELDS) {
    if (field in fields && fields[field] !== waypoint[field]) editedFields.add(field);
  }
  // A re-import must not combine the user's latitude with the file's longitude, or the reverse.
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
 * @returns {Promise<{ waypoints: object[], navTargetId: string | null, deletedAtMs: number }>}
 *   For `undoDeletion`.
 */
export async function deleteWaypoints(recordStore, ids) {
  let deletion;
  await recordStore.commit(async ({ waypoints, settings }) => {
    deletion = {
      waypoints: await selectWaypoints(waypoints, ids),
      navTargetId: ids.has(settings.navTargetId) ? settings.navTargetId : null,
      deletedAtMs: Date.now(),
    };
    return { remove: { waypointIds: [...ids] } };
  });
  return deletion;
}

function listReimportedIds(waypoints, deletion) {
  const deletedCodeKeys = new Set(
    deletion.waypoints
      .filter(({ externalCode }) => externalCode)
      .map(({ externalCode }) => createCodeKey(externalCode)),
  );
  return waypoints
    .filter(({ externalCode }) => externalCode && deletedCodeKeys.has(createCodeKey(externalCode)))
    .filter(({ createdAt }) => Date.parse(createdAt) >= deletion.deletedAtMs)
    .map(({ id }) => id);
}

/**
 * A deleted waypoint replaces a copy that has been imported since, because only the deleted record
 * holds the user's edits.
 */
export function undoDeletion(recordStore, deletion) {
  return recordStore.commit(({ waypoints, settings }) => ({
    put: { waypoints: deletion.waypoints },
    remove: { waypointIds: listReimportedIds(waypoints, deletion) },
    settings: { navTargetId: settings.navTargetId ?? deletion.navTargetId },
  }));
}

/** @param {Set<string>} groups */
export function setGroupsHidden(recordStore, groups, isHidden) {
  return recordStore.commit(({ settings }) => {
    const otherGroups = settings.hiddenGroups.filter((group) => !groups.has(group));
    if (!isHidden && otherGroups.length === settings.hiddenGroups.length) return null;
    return { settings: { hiddenGroups: isHidden ? [...otherGroups, ...groups] : otherGroups } };
  });
}
