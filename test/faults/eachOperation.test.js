import { readBackup, restoreBackup } from '../../backup/services/restoreBackup.js';
import { createFakeImageBytes } from '../../dev/fakes/createFakeDrivers.js';
import { importImage } from '../../overlays/services/importImage.js';
import { importPackage } from '../../overlays/services/importPackage.js';
import { deleteOverlay } from '../../overlays/services/overlayChanges.js';
import { importWaypointFile } from '../../waypoints/services/importWaypointFile.js';
import { createArchiveBytes } from '../support/archiveBytes.js';
import { createFullRecordSet } from '../support/fullRecordSet.js';
import { createAlignedOverlay, createWaypoints } from '../support/records.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import { createDevice, reloadState, writeInputFile } from '../support/storedData.js';
import { createGpxText } from './support/inputFiles.js';
import { describeData, listOrphans } from './support/inspectDevice.js';
import { startApp } from './support/startApp.js';

silenceWarnings();

const OLD_RECORDS = createFullRecordSet();
// More than one chunk.
const NEW_WAYPOINTS = createWaypoints(450);

const TASKS = {
  restore: {
    // The same overlay ids with other images, as in an earlier backup of the same phone.
    createInput: () =>
      createArchiveBytes({
        overlays: OLD_RECORDS.overlays.map((overlay) => ({ ...overlay, widthPx: 1200 })),
        controlPoints: OLD_RECORDS.controlPoints,
        waypoints: NEW_WAYPOINTS,
      }),
    runTask: async ({ drivers, recordStore }, uri) =>
      restoreBackup(drivers, recordStore, await readBackup(drivers, uri)),
  },
  'image import': {
    createInput: () => createFakeImageBytes({ widthPx: 900, heightPx: 600 }),
    runTask: (app, uri) => importImage(app, { uri, name: 'Imported' }),
  },
  'overlay package import': {
    createInput() {
      const { overlay, controlPoints } = createAlignedOverlay({ name: 'Shared' });
      return createArchiveBytes({ overlays: [overlay], controlPoints }, 'overlayPackage');
    },
    runTask: (app, uri) => importPackage(app, { uri }),
  },
  'overlay deletion': {
    createInput: () => '',
    runTask: ({ recordStore }) => deleteOverlay(recordStore, OLD_RECORDS.overlays[0].id),
  },
  'waypoint import': {
    createInput: () => createGpxText(NEW_WAYPOINTS),
    runTask: (app, uri) => importWaypointFile(app, uri),
  },
};

describe.each(Object.entries(TASKS))('%s', (_, { createInput, runTask }) => {
  let input;
  let oldData;
  let cleanRun;

  async function runAndRestart(fault) {
    const device = await createDevice(OLD_RECORDS);
    const uri = await writeInputFile(device.drivers, input);
    const app = await startApp(device);
    const { outcome, operationCount } = await app.runTask(() => runTask(app, uri), fault);
    const liveData =
      outcome === 'stopped' ? null : await describeData(device.drivers, app.recordStore.getState());
    const state = await reloadState(device.drivers);
    const data = await describeData(device.drivers, state);
    const orphans = await listOrphans(device.drivers, state);
    return { fault, outcome, operationCount, liveData, data, orphans };
  }

  async function runAtEachOperation(kind) {
    const runs = [];
    for (let operationIndex = 0; operationIndex < cleanRun.operationCount; operationIndex += 1) {
      runs.push(await runAndRestart({ kind, operationIndex }));
    }
    return runs;
  }

  beforeAll(async () => {
    input = await createInput();
    const { drivers, recordStore } = await createDevice(OLD_RECORDS);
    oldData = await describeData(drivers, recordStore.getState());
    cleanRun = await runAndRestart(null);
  });

  test('without a fault changes the data', () => {
    expect(cleanRun.outcome).toBe('acknowledged');
    expect(cleanRun.data).not.toEqual(oldData);
  });

  // Each comparison includes the run's own fields, so that a mismatch prints its fault.
  test('with a failure of each operation in turn is acknowledged and new, or rejected and old', async () => {
    const runs = await runAtEachOperation('fail');
    for (const faultyRun of runs) {
      const data = faultyRun.outcome === 'acknowledged' ? cleanRun.data : oldData;
      expect(faultyRun).toEqual({ ...faultyRun, data, liveData: data, orphans: [] });
    }
    expect(runs.map(({ outcome }) => outcome)).toContain('rejected');
  });

  test('with a stop after each operation in turn is wholly old until one point, then wholly new', async () => {
    const runs = await runAtEachOperation('stop');
    const commitIndex = runs.findIndex(
      ({ data }) => JSON.stringify(data) !== JSON.stringify(oldData),
    );
    expect(commitIndex).toBeGreaterThan(0);
    runs.forEach((faultyRun, index) => {
      const data = index < commitIndex ? oldData : cleanRun.data;
      expect(faultyRun).toEqual({ ...faultyRun, outcome: 'stopped', data, orphans: [] });
    });
  });
});
