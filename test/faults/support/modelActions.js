// Each action pairs a call of the app's own service with its effect on a plain model of the data.
// It returns `{ runTask(), data }`, where `data` is the model once the call is acknowledged, or null
// when it does not apply. `seed` selects the record; `label` is unique within a sequence.
import { createBackupFile } from '../../../backup/services/createBackup.js';
import { readBackup, restoreBackup } from '../../../backup/services/restoreBackup.js';
import { createFakeImageBytes } from '../../../dev/fakes/createFakeDrivers.js';
import { importImage } from '../../../overlays/services/importImage.js';
import { deleteOverlay } from '../../../overlays/services/overlayChanges.js';
import { createAlignmentChange } from '../../../storage/alignmentChange.js';
import { importWaypointFile } from '../../../waypoints/services/importWaypointFile.js';
import {
  addWaypoint,
  deleteWaypoints,
  editWaypoint,
} from '../../../waypoints/services/waypointChanges.js';
import { createWaypoint } from '../../support/records.js';
import { writeInputFile } from '../../support/storedData.js';
import { createGpxText } from './inputFiles.js';

export const EMPTY_DATA = { status: 'ready', overlays: [], waypoints: [], baseView: 'road' };

const appendItems = (data, name, items) => ({ ...data, [name]: [...data[name], ...items] });

function updateItem(data, name, index, fields) {
  const items = data[name].map((item, itemIndex) =>
    itemIndex === index ? { ...item, ...fields } : item,
  );
  return { ...data, [name]: items };
}

function createModelWaypoints(label, count, note) {
  return Array.from({ length: count }, (_, index) => ({ name: `${label}-${index}`, lat: 5, note }));
}

// Supplies `index` and `record` of an existing item of the collection.
function defineItemAction(collectionName, createAction) {
  return (context) => {
    const records = context.app.recordStore.getState()[collectionName];
    if (records.length === 0) return null;
    const index = context.seed % records.length;
    return createAction({ ...context, index, record: records[index] });
  };
}

export const MODEL_ACTIONS = {
  addWaypoint({ app, data, label, seed }) {
    const fields = { name: label, lat: seed % 90, note: '' };
    return {
      runTask: () => addWaypoint(app, { ...fields, lon: 1, group: 'General', symbol: 'pin' }),
      data: appendItems(data, 'waypoints', [fields]),
    };
  },

  // Together these exceed Android's 2 MB in bytes, and not in characters.
  addLongWaypoints({ app, data, label }) {
    const waypoints = createModelWaypoints(label, 380, '山'.repeat(2000));
    return {
      runTask: () =>
        app.recordStore.commit(() => ({ put: { waypoints: waypoints.map(createWaypoint) } })),
      data: appendItems(data, 'waypoints', waypoints),
    };
  },

  editWaypoint: defineItemAction('waypoints', ({ app, data, label, index, record }) => ({
    runTask: () => editWaypoint(app.recordStore, record, { note: label }),
    data: updateItem(data, 'waypoints', index, { note: label }),
  })),

  deleteWaypoints({ app, data, seed }) {
    const isDeleted = (index) => (index + seed) % (1 + (seed % 4)) === 0;
    const { waypoints } = app.recordStore.getState();
    const ids = new Set(waypoints.filter((_, index) => isDeleted(index)).map(({ id }) => id));
    return {
      runTask: () => deleteWaypoints(app.recordStore, ids),
      data: { ...data, waypoints: data.waypoints.filter((_, index) => !isDeleted(index)) },
    };
  },

  async importWaypoints({ app, device, data, label, seed }) {
    const waypoints = createModelWaypoints(
      label,
      seed % 8 === 0 ? 420 : 1 + (seed % 8),
      'Imported',
    );
    const uri = await writeInputFile(device.drivers, createGpxText(waypoints));
    return {
      runTask: () => importWaypointFile(app, uri),
      data: appendItems(data, 'waypoints', waypoints),
    };
  },

  async importOverlay({ app, device, data, label, seed }) {
    const widthPx = 500 + seed;
    const uri = await writeInputFile(
      device.drivers,
      createFakeImageBytes({ widthPx, heightPx: 400 }),
    );
    return {
      runTask: () => importImage(app, { uri, name: label }),
      data: appendItems(data, 'overlays', [
        { name: label, opacity: 0.7, imageWidthPx: widthPx, isAligned: false, pointLats: [] },
      ]),
    };
  },

  alignOverlay: defineItemAction('overlays', ({ app, data, seed, index, record }) => {
    const pointLats = [seed % 60, (seed % 60) + 0.01];
    const points = pointLats.map((lat, pointIndex) => ({
      imgX: 0,
      imgY: 400 * pointIndex,
      lat,
      lon: 1,
    }));
    return {
      runTask: () =>
        app.recordStore.commit((state) =>
          createAlignmentChange(state, record, points, app.system.createUuid),
        ),
      data: updateItem(data, 'overlays', index, { isAligned: true, pointLats }),
    };
  }),

  editOverlay: defineItemAction('overlays', ({ app, data, seed, index, record }) => {
    const fields = { opacity: (seed % 100) / 100 };
    return {
      runTask: () => app.recordStore.updateOverlay(record.id, fields),
      data: updateItem(data, 'overlays', index, fields),
    };
  }),

  deleteOverlay: defineItemAction('overlays', ({ app, data, index, record }) => ({
    runTask: () => deleteOverlay(app.recordStore, record.id),
    data: { ...data, overlays: data.overlays.filter((_, itemIndex) => itemIndex !== index) },
  })),

  changeSetting({ app, data, seed }) {
    const baseView = seed % 2 === 0 ? 'terrain' : 'hybrid';
    return {
      runTask: () => app.recordStore.updateSettings({ baseView }),
      data: { ...data, baseView },
    };
  },

  createBackup: ({ app, device, data, backups }) => ({
    async runTask() {
      const { uri } = await createBackupFile(app.drivers, app.recordStore.getState());
      backups.push({ data, bytes: await device.drivers.fileStore.readBytes(uri) });
    },
    data,
  }),

  async restoreBackup({ app, device, seed, backups }) {
    if (backups.length === 0) return null;
    const { data, bytes } = backups[seed % backups.length];
    const uri = await writeInputFile(device.drivers, bytes);
    return {
      runTask: async () =>
        restoreBackup(app.drivers, app.recordStore, await readBackup(app.drivers, uri)),
      data,
    };
  },

  deleteAllData: ({ app }) => ({ runTask: app.recordStore.deleteAllData, data: EMPTY_DATA }),
};
