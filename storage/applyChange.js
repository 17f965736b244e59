import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  parseRecord,
  settingsSchema,
} from '../formats/records.js';
import { forEachInBatches } from '../formats/batches.js';
import { editChunks, flattenChunks } from './chunks.js';

/**
 * @typedef {object} Change
 * @property {{ overlays?: object[], controlPoints?: object[], waypoints?: object[] }} [put] Whole
 *   records, which replace those with the same id or are appended.
 * @property {{ overlayIds?: string[], controlPointIds?: string[], waypointIds?: string[] }} [remove]
 * @property {Partial<import('../formats/records.js').Settings>} [settings]
 */

async function parseRecords(collectionName, records = [], awaitCheckpoint) {
  const schema = COLLECTION_SCHEMAS[collectionName];
  const recordsById = new Map();
  await forEachInBatches(records, awaitCheckpoint, (record) => {
    const parsedRecord = parseRecord(schema, record);
    recordsById.set(parsedRecord.id, parsedRecord);
  });
  return recordsById;
}

function collectRemovedIds(snapshot, { overlayIds = [], controlPointIds = [], waypointIds = [] }) {
  const overlays = new Set(overlayIds);
  const controlPoints = new Set(controlPointIds);
  if (overlays.size > 0) {
    for (const point of flattenChunks(snapshot.chunks.controlPoints)) {
      if (overlays.has(point.overlayId)) controlPoints.add(point.id);
    }
  }
  return { overlays, controlPoints, waypoints: new Set(waypointIds) };
}

function requireOverlays(overlayChunks, controlPoints = []) {
  if (controlPoints.length === 0) return;
  const overlayIds = new Set(flattenChunks(overlayChunks).map(({ id }) => id));
  const orphan = controlPoints.find(({ overlayId }) => !overlayIds.has(overlayId));
  if (orphan) {
    throw new Error(`Control point ${orphan.id} has the unknown overlayId ${orphan.overlayId}.`);
  }
}

function mergeSettings(settings, changedSettings = {}, removedIds) {
  const update = Object.fromEntries(
    Object.entries(parseRecord(settingsSchema, changedSettings)).filter(
      ([, value]) => value !== undefined,
    ),
  );
  const { activeOverlayId, navTargetId } = { ...settings, ...update };
  if (removedIds.overlays.has(activeOverlayId)) update.activeOverlayId = null;
  if (removedIds.waypoints.has(navTargetId)) update.navTargetId = null;
  return Object.keys(update).length === 0 ? settings : { ...settings, ...update };
}

/**
 * Validates `change` and returns the snapshot that results, with the removals cascaded.
 * @param {import('./chunks.js').Snapshot} snapshot
 * @param {Change} change
 */
export async function applyChange(snapshot, { put = {}, remove = {}, settings }, awaitCheckpoint) {
  const removedIds = collectRemovedIds(snapshot, remove);
  const chunks = {};
  for (const name of COLLECTION_NAMES) {
    const putRecords = await parseRecords(name, put[name], awaitCheckpoint);
    const edit = { putRecords, removedIds: removedIds[name] };
    chunks[name] = await editChunks(snapshot.chunks[name], edit, awaitCheckpoint);
  }
  requireOverlays(chunks.overlays, put.controlPoints);
  return { chunks, settings: mergeSettings(snapshot.settings, settings, removedIds) };
}
