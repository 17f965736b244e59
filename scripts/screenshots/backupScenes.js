import {
  corruptStoredValues,
  createBackupRecords,
  createWaypointBackupFile,
  openBackupModal,
  pickBackupFile,
} from '../../test/e2e/support/backup.js';
import { createWaypoints } from '../../test/support/records.js';

const records = createBackupRecords();
const createFile = () => createWaypointBackupFile(createWaypoints(1240));

function createBackupScene(appOptions, act) {
  return async ({ openApp }) => {
    const app = await openApp(appOptions);
    await openBackupModal(app);
    await act?.(app);
    return app;
  };
}

function createStartScene(setUp, expectedText, ...buttonNames) {
  return async ({ openApp }) => {
    const app = await openApp({ records, setUp });
    await app.waitForText(expectedText);
    for (const name of buttonNames) await app.pressButton(name);
    return app;
  };
}

const createDamagedScene = (...buttonNames) =>
  createStartScene(
    corruptStoredValues(':waypoints:'),
    'Some data could not be loaded',
    ...buttonNames,
  );

export default {
  'backup-empty': createBackupScene({}),
  'backup-first': createBackupScene({ records }),
  'backup-missing-image': createBackupScene({
    records: { ...records, settings: { lastBackupAt: '2026-05-04T09:30:00.000Z' } },
    sampleNames: { [records.overlays[1].id]: null },
  }),
  'backup-progress': createBackupScene({ records }, async (app) => {
    // Holds the task at its second image.
    await app.page.evaluate((filePath) => {
      const { fileStore } = window.previewDrivers;
      const { openReader } = fileStore;
      fileStore.openReader = (uri) =>
        uri.endsWith(filePath) ? new Promise(() => {}) : openReader(uri);
    }, records.overlays[1].filePath);
    await app.pressButton('Create backup');
  }),
  'backup-created': createBackupScene({ records }, async (app) => {
    await app.pressButton('Create backup');
    await app.waitForText('Backup created');
  }),
  'backup-full-disk': createBackupScene({ records }, async (app) => {
    await app.control('setFreeByteCount', 1_000_000);
    await app.pressButton('Create backup');
  }),
  'backup-restore-confirmation': createBackupScene({ records }, async (app) => {
    await pickBackupFile(app, await createFile());
    await app.waitForText('Restore this backup?');
  }),
  'backup-restored': createBackupScene({}, async (app) => {
    await pickBackupFile(app, await createFile());
    await app.pressButton('Restore backup');
    await app.waitForText('Backup restored');
  }),
  'backup-refused': createBackupScene({ records }, async (app) => {
    const { name, bytes } = await createFile();
    await pickBackupFile(app, { name, bytes: bytes.slice(0, 5000) });
  }),
  'storage-damaged': createDamagedScene(),
  'storage-damaged-backup': createDamagedScene('Restore or repair'),
  'storage-damaged-repair': createDamagedScene('Restore or repair', 'Repair without a backup'),
  'storage-read-only': createStartScene(
    corruptStoredValues(':root'),
    'Your data is damaged',
    'Restore or repair',
  ),
  'storage-recovered': createStartScene(corruptStoredValues('', null), 'Your maps were recovered'),
  'storage-full-at-first-start': ({ openApp }) =>
    openApp({ setUp: (app) => app.control('setFreeByteCount', 0) }),
};
