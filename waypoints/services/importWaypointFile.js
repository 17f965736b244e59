import { createCheckpoint, narrowProgress } from '../../formats/taskControl.js';
import { readWaypointFile } from '../../formats/waypoints/readWaypointFile.js';
import { withFileReader } from '../../storage/fileHandles.js';
import { mergeWaypoints } from './mergeWaypoints.js';

/**
 * @typedef {object} ImportCounts
 * @property {import('../../formats/records.js').Waypoint[]} waypoints As they are now stored.
 * @property {number} importedCount Entries read, of which the next two are a part.
 * @property {number} updatedCount
 * @property {number} duplicateCount
 *
 * @typedef {import('../../formats/waypoints/readWaypointFile.js').WaypointFile & ImportCounts} ImportResult
 */

// The rest is the commit, which reports no progress.
const READ_PROGRESS_FRACTION = 0.85;

/**
 * Imports the GPX, LOC or zip file at `uri` in one commit. The caller removes the file.
 *
 * @param {import('../../formats/taskControl.js').TaskOptions} [taskOptions]
 * @returns {Promise<ImportResult>}
 */
export async function importWaypointFile(
  { fileStore, system, recordStore },
  uri,
  taskOptions = {},
) {
  const { signal } = taskOptions;
  const file = await withFileReader(fileStore, uri, (reader) =>
    readWaypointFile(reader, narrowProgress(taskOptions, 0, READ_PROGRESS_FRACTION)),
  );

  let merged;
  async function createChange(state) {
    merged = await mergeWaypoints(state.waypoints, file.waypoints, {
      createUuid: system.createUuid,
      createdAt: new Date().toISOString(),
      awaitCheckpoint: createCheckpoint(signal),
    });
    return merged.records.length > 0 ? { put: { waypoints: merged.records } } : null;
  }
  await recordStore.commit(createChange, { signal });

  const { waypoints, updatedCount, duplicateCount } = merged;
  return { ...file, waypoints, importedCount: file.waypoints.length, updatedCount, duplicateCount };
}
