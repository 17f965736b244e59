import { PAPER_MAP } from '../../dev/sample/samplePark.js';
import { listImageCorners } from '../../geodesy/transform.js';
import { createWaypoints } from '../support/records.js';
import { editArchive } from '../support/zipFiles.js';
import {
  corruptStoredValues,
  createBackupRecords,
  createWaypointBackupFile,
  openBackupModal,
  pickBackupFile,
} from './support/backup.js';
import { findLocatedMap } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { waitUntil } from './support/waitUntil.js';

const records = createBackupRecords();
const OTHER_WAYPOINTS = createWaypoints(3);

async function createBackup(app) {
  await app.pressButton('Create backup');
  await app.waitForText('Backup created');
  const [{ name, bytes }] = await app.control('getSharedItems');
  return { name, bytes };
}

async function openAtBackupModal() {
  const app = await openApp({ records });
  await openBackupModal(app);
  return app;
}

test('acceptance check 11: Backup and restore', async () => {
  const app = await openAtBackupModal();
  const file = await createBackup(app);

  await app.pressButton('Close');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.waitForText('All data deleted');
  expect(await app.readRecords()).toMatchObject({ overlays: [], waypoints: [] });

  await app.pressButton('Backup and restore');
  await pickBackupFile(app, file);
  await app.pressButton('Restore backup');
  await app.waitForText('2 overlays and 5 waypoints');

  await app.restart();
  // The transform is derived again, so it is compared where it is drawn.
  const overlays = records.overlays.map(({ filePath, transform, ...fields }) => fields);
  expect(await app.readRecords()).toMatchObject({ ...records, overlays });
  const map = await findLocatedMap(app);
  const drawnCorners = await map.locateOverlayPoints(overlays[0].id, listImageCorners(PAPER_MAP));
  for (const [index, corner] of PAPER_MAP.corners.entries()) {
    const { x, y } = await map.locatePoint(corner);
    expect(Math.hypot(drawnCorners[index].x - x, drawnCorners[index].y - y)).toBeLessThan(2);
  }
});

describe('creating a backup', () => {
  test('a double tap shares one dated zip', async () => {
    const app = await openAtBackupModal();
    await app.findButton('Create backup').evaluate((button) => [button.click(), button.click()]);
    await app.waitForText('Backup created');
    const names = (await app.control('getSharedItems')).map(({ name }) => name);
    expect(names).toEqual([expect.stringMatching(/^Groundsheet backup \d{4}-\d\d-\d\d\.zip$/)]);
  });

  test('its date is shown after a restart', async () => {
    const app = await openAtBackupModal();
    await createBackup(app);
    await waitUntil(async () =>
      expect((await app.readRecords()).settings.lastBackupAt).not.toBeNull(),
    );
    await app.restart();
    await openBackupModal(app);
    await app.waitForText('Last backup created');
  });
});

describe('a backup from another app', () => {
  async function sendBackup() {
    const file = await createWaypointBackupFile(OTHER_WAYPOINTS);
    const app = await openApp({
      records,
      setUp: ({ control }) => control('sendIncomingFile', file),
    });
    await app.findByRole('group', 'Waypoints: 5 now, 3 in the backup').waitFor();
    return app;
  }

  test('changes nothing when the user cancels', async () => {
    const app = await sendBackup();
    await app.pressButton('Cancel');
    await app.findByRole('group', 'Waypoints: 5').waitFor();
    expect(await app.readRecords()).toMatchObject(records);
  });

  test('replaces the data when the user confirms', async () => {
    const app = await sendBackup();
    await app.pressButton('Replace all data');
    await app.waitForText('Backup restored');
    expect(await app.readRecords()).toMatchObject({ overlays: [], waypoints: OTHER_WAYPOINTS });
  });
});

test.each([
  ['Unknown file version', (bytes) => editArchive(bytes, ({ manifest }) => (manifest.version = 2))],
  ['The zip file is incomplete', (bytes) => bytes.slice(0, -40)],
])(
  'an invalid backup is refused with "%s" and changes no record',
  async (message, corruptBackup) => {
    const { name, bytes } = await createWaypointBackupFile(OTHER_WAYPOINTS);
    const app = await openAtBackupModal();
    await pickBackupFile(app, { name, bytes: corruptBackup(bytes) });
    await app.waitForText(message);
    expect(await app.readRecords()).toMatchObject(records);
  },
);

describe('damaged storage', () => {
  test('a corrupt chunk is announced and can be repaired', async () => {
    const app = await openApp({ records, setUp: corruptStoredValues(':waypoints:') });
    await app.waitForText('Some data could not be loaded');
    await app.pressButton('Restore or repair');
    await app.pressButton('Repair without a backup');
    await app.pressButton('Delete unreadable data');
    await app.waitForText('Data repaired');
    expect(await app.readRecords()).toMatchObject({ status: 'ready', overlays: records.overlays });
  });

  test('a corrupt root is announced and a restore ends the read-only state', async () => {
    const app = await openApp({ records, setUp: corruptStoredValues(':root') });
    await app.waitForText('Your data is damaged');
    await app.pressButton('Restore or repair');
    await pickBackupFile(app, await createWaypointBackupFile(OTHER_WAYPOINTS));
    await app.pressButton('Replace all data');
    await app.waitForText('Backup restored');
    expect(await app.readRecords()).toMatchObject({ status: 'ready', waypoints: OTHER_WAYPOINTS });
  });

  test('erased records leave the images as recovered overlays', async () => {
    const app = await openApp({ records, setUp: corruptStoredValues('', null) });
    await app.waitForText('Your maps were recovered');
    await app.pressButton('Not now');
    await app.openTab('Overlays');
    await app.waitForText('Recovered map 2');
    expect((await app.readRecords()).overlays[0]).toMatchObject({ widthPx: PAPER_MAP.widthPx });
  });

  test('a first start on a full disk succeeds once space is free', async () => {
    const app = await openApp({ setUp: ({ control }) => control('setFreeByteCount', 0) });
    await app.waitForText('Not enough storage space');
    await app.control('setFreeByteCount', 1e9);
    await app.pressButton('Try again');
    await app.findByRole('tab', 'Overlays').waitFor();
    expect((await app.readRecords()).status).toBe('ready');
  });
});
