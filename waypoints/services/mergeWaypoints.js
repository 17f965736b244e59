import { forEachInBatches } from '../../formats/batches.js';
import { DEFAULT_GROUP } from '../../formats/records.js';

// Other tools round to six decimals, which is 0.11 m.
const STEPS_PER_DEGREE = 1e6;

function createIdentityKey({ name, lat, lon }) {
  return `${Math.round(lat * STEPS_PER_DEGREE)} ${Math.round(lon * STEPS_PER_DEGREE)} ${name}`;
}

/** Returns the key under which two spellings of an `externalCode` match. */
export function createCodeKey(externalCode) {
  return externalCode.toUpperCase();
}

/** The file's values win, except over the user's edits and where the file says nothing. */
function applyUpdate(saved, imported) {
  const editedFields = saved.editedFields ?? [];
  const updated = {
    ...saved,
    ...imported,
    note: imported.note || saved.note,
    group: imported.group === DEFAULT_GROUP ? saved.group : imported.group,
    // The accuracy describes the position, so both come from the same record.
    accuracyM: editedFields.includes('lat') ? saved.accuracyM : imported.accuracyM,
  };
  if (imported.geocache) updated.geocache = { ...saved.geocache, ...imported.geocache };
  for (const field of editedFields) updated[field] = saved[field];
  return updated;
}

/**
 * Computes the records that an import adds and updates.
 *
 * @returns {Promise<{ records: object[], waypoints: object[], updatedCount: number, duplicateCount: number }>}
 *   `records` are to be stored. `waypoints` also has the saved ones that an entry duplicates.
 */
export async function mergeWaypoints(savedWaypoints, importedWaypoints, options) {
  const { createUuid, createdAt, awaitCheckpoint } = options;
  const waypointsByCode = new Map();
  const waypointsByIdentity = new Map();
  function indexWaypoint(waypoint) {
    if (waypoint.externalCode) waypointsByCode.set(createCodeKey(waypoint.externalCode), waypoint);
    waypointsByIdentity.set(createIdentityKey(waypoint), waypoint);
  }
  await forEachInBatches(savedWaypoints, awaitCheckpoint, indexWaypoint);

  const recordsById = new Map();
  const waypointsById = new Map();
  const counts = { updatedCount: 0, duplicateCount: 0 };
  await forEachInBatches(importedWaypoints, awaitCheckpoint, (imported) => {
    const saved = imported.externalCode
      ? waypointsByCode.get(createCodeKey(imported.externalCode))
      : waypointsByIdentity.get(createIdentityKey(imported));
    if (saved && !imported.externalCode) {
      counts.duplicateCount += 1;
      if (!waypointsById.has(saved.id)) waypointsById.set(saved.id, saved);
      return;
    }
    if (saved) counts.updatedCount += 1;
    const record = saved
      ? applyUpdate(saved, imported)
      : { ...imported, id: createUuid(), createdAt };
    recordsById.set(record.id, record);
    waypointsById.set(record.id, record);
    indexWaypoint(record);
  });
  return { records: [...recordsById.values()], waypoints: [...waypointsById.values()], ...counts };
}
