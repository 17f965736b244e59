import { writeGpx } from '../../formats/waypoints/gpxWriter.js';
import { createExportUri } from '../../storage/exportFiles.js';
import { withFileWriter } from '../../storage/fileHandles.js';
import { writeOrRemove } from '../../storage/writeFailure.js';

function chooseTitle(waypoints) {
  const [{ name, group }] = waypoints;
  if (waypoints.length === 1) return name;
  return waypoints.every((waypoint) => waypoint.group === group) ? group : 'Waypoints';
}

/** Writes `waypoints` to a temporary file and resolves to the share sheet's parameter. */
export async function writeGpxFile(drivers, waypoints, taskOptions) {
  const { fileStore } = drivers;
  const title = chooseTitle(waypoints);
  const uri = createExportUri(drivers, title, 'gpx');
  await writeOrRemove(fileStore, uri, () =>
    withFileWriter(fileStore, uri, (writer) =>
      writeGpx(waypoints, (bytes) => writer.write(bytes), taskOptions),
    ),
  );
  return { uri, mimeType: 'application/gpx+xml', title };
}
