import { createSafeFileName } from '../../formats/fileName.js';
import { writeGpx } from '../../formats/waypoints/gpxWriter.js';
import { withFileWriter } from '../../storage/fileHandles.js';
import { createTemporaryPath } from '../../storage/overlayPaths.js';
import { attemptCleanup, explainWriteFailure } from '../../storage/writeFailure.js';

function chooseTitle(waypoints) {
  const [{ name, group }] = waypoints;
  if (waypoints.length === 1) return name;
  return waypoints.every((waypoint) => waypoint.group === group) ? group : 'Waypoints';
}

/**
 * Writes `waypoints` to a temporary file and resolves to the share sheet's parameter. The file
 * stays until the next start, because the receiving app reads it after the sheet has closed.
 */
export async function writeGpxFile({ fileStore, system }, waypoints, taskOptions) {
  const title = chooseTitle(waypoints);
  const path = createTemporaryPath(system.createUuid(), createSafeFileName(title, 'gpx'));
  const uri = fileStore.getCacheUri(path);
  try {
    await withFileWriter(fileStore, uri, (writer) =>
      writeGpx(waypoints, (bytes) => writer.write(bytes), taskOptions),
    );
  } catch (error) {
    await attemptCleanup(() => fileStore.remove(uri));
    throw explainWriteFailure(error);
  }
  return { uri, mimeType: 'application/gpx+xml', title };
}
