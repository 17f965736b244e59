import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';
import { openRecordStore } from '../../storage/recordStore.js';
import { importWaypointFile } from '../../waypoints/services/importWaypointFile.js';

/** Returns fake drivers with a real record store that holds `waypoints` and `settings`. */
export async function openWaypointStore(waypoints = [], settings = {}) {
  const { drivers } = createFakeDrivers();
  const recordStore = await openRecordStore(drivers);
  await recordStore.replaceAllRecords({ waypoints, settings });
  const context = { ...drivers, recordStore };

  async function importText(text, taskOptions) {
    const uri = drivers.fileStore.getCacheUri('input.gpx');
    await drivers.fileStore.writeFile(uri, text);
    return importWaypointFile(context, uri, taskOptions);
  }
  return { ...context, importText, getWaypoints: () => recordStore.getState().waypoints };
}
