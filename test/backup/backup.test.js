import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createBackupFile, summarizeBackup } from '../../backup/services/createBackup.js';
import { readBackup, restoreBackup } from '../../backup/services/restoreBackup.js';
import { CancellationError } from '../../formats/taskControl.js';
import { createArchiveBytes } from '../support/archiveBytes.js';
import { createFullRecordSet } from '../support/fullRecordSet.js';
import { createOverlay, createWaypoint } from '../support/records.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import {
  createDevice,
  listFileNames,
  listImageNames,
  reloadState,
  writeInputFile,
} from '../support/storedData.js';
import { editArchive, patchCentralHeader } from '../support/zipFiles.js';

const records = createFullRecordSet();
const imageName = `images/${records.overlays[0].id}.png`;
const RESTORED_OVERLAYS = records.overlays.map(({ filePath, ...fields }) => fields);

let backupBytes;
beforeAll(async () => {
  backupBytes = await createArchiveBytes(records);
});

async function restoreBytes({ drivers, recordStore }, bytes, taskOptions) {
  const backup = await readBackup(drivers, await writeInputFile(drivers, bytes));
  await restoreBackup(drivers, recordStore, backup, taskOptions);
  return reloadState(drivers);
}

const listTemporaryFiles = ({ fileStore }) =>
  listFileNames(fileStore, fileStore.getCacheUri('temporary'));

describe('creating a backup', () => {
  async function createBackup({ drivers, recordStore }, taskOptions) {
    const { uri } = await createBackupFile(drivers, recordStore.getState(), taskOptions);
    return drivers.fileStore.readBytes(uri);
  }

  test('writes manifest.json and each image under its overlay id', async () => {
    const overlays = [createOverlay({ id: 'abc', filePath: 'images/other.jpg' })];
    const files = unzipSync(await createBackup(await createDevice({ overlays })));
    expect(Object.keys(files)).toEqual(['manifest.json', 'images/abc.jpg']);
  });

  test('never writes a tile URL', async () => {
    const bytes = await createBackup(await createDevice(records));
    expect(strFromU8(unzipSync(bytes)['manifest.json'])).not.toMatch(/tileUrl|secret/);
  });

  test('has exactly the size that the summary announces', async () => {
    const device = await createDevice(records);
    const { byteCount } = await summarizeBackup(device.drivers, device.recordStore.getState());
    expect(await createBackup(device)).toHaveLength(byteCount);
  });

  test('leaves out an overlay whose image is missing, and still restores', async () => {
    const device = await createDevice(records);
    await device.drivers.fileStore.remove(device.drivers.fileStore.getDocumentUri(imageName));
    expect(await restoreBytes(await createDevice(), await createBackup(device))).toMatchObject({
      overlays: [{ name: 'Signboard photo' }],
      controlPoints: [],
    });
  });

  test('checks the free space first and says how much is missing', async () => {
    const device = await createDevice(records);
    device.controls.setFreeByteCount(2_000_000);
    await expect(createBackup(device)).rejects.toMatchObject({
      message: 'Not enough storage space',
      detail: expect.stringContaining('Free 3.0 MB'),
    });
  });

  test('refuses more than a zip can hold', async () => {
    const device = await createDevice(records);
    device.drivers.fileStore.getFileInfo = async () => ({ size: 2_200_000_000 });
    await expect(createBackup(device)).rejects.toMatchObject({ code: 'archiveTooLarge' });
  });

  test('leaves no file when cancelled', async () => {
    const device = await createDevice(records);
    const controller = new AbortController();
    const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(createBackup(device, taskOptions)).rejects.toThrow(CancellationError);
    expect(await listTemporaryFiles(device.drivers)).toEqual([]);
  });
});

describe('restoring', () => {
  test('brings back drafts, crops, accuracies, extra points and cache details', async () => {
    const { tileUrlOverrides, lastBackupAt, ...settings } = records.settings;
    expect(await restoreBytes(await createDevice(), backupBytes)).toMatchObject({
      ...records,
      overlays: RESTORED_OVERLAYS,
      settings,
    });
  });

  test('removes the records and images that were there', async () => {
    const oldOverlay = createOverlay();
    const device = await createDevice({ overlays: [oldOverlay], waypoints: [createWaypoint()] });
    expect((await restoreBytes(device, backupBytes)).waypoints).toEqual(records.waypoints);
    expect(await listImageNames(device.drivers)).not.toContain(`${oldOverlay.id}.png`);
  });

  test("keeps this phone's tile URLs, whatever the file says", async () => {
    const tileUrlOverrides = { terrain: 'https://mine.example/{z}/{x}/{y}.png' };
    const bytes = editArchive(backupBytes, ({ manifest }) => {
      manifest.settings.tileUrlOverrides = { road: 'https://other.example/{z}/{x}/{y}.png' };
    });
    const state = await restoreBytes(await createDevice({ settings: { tileUrlOverrides } }), bytes);
    expect(state.settings.tileUrlOverrides).toEqual(tileUrlOverrides);
  });

  test('accepts a backup that a desktop tool has zipped again', async () => {
    const files = { 'Backup 1/': new Uint8Array(0), 'Backup 1/.DS_Store': strToU8('Bud1') };
    for (const [name, bytes] of Object.entries(unzipSync(backupBytes))) {
      files[`Backup 1/${name}`] = bytes;
      files[`__MACOSX/Backup 1/${name.replace(/[^/]+$/, '._$&')}`] = strToU8('attributes');
    }
    const state = await restoreBytes(await createDevice(), zipSync(files));
    expect(state.overlays).toMatchObject(RESTORED_OVERLAYS);
  });

  test('derives the alignment of a manifest with only the specified fields', async () => {
    const { transform, ...overlay } = createOverlay({ state: 'aligned', filePath: '/old/a.jpg' });
    const point = { overlayId: overlay.id, imgY: 0, lat: 0 };
    const manifest = {
      version: 1,
      createdAt: '2026-01-02T03:04:05Z',
      overlays: [overlay],
      controlPoints: [
        { ...point, id: 'b', index: 1, imgX: 1000, lon: 0.01 },
        { ...point, id: 'a', index: 0, imgX: 0, lon: 0 },
      ],
      waypoints: [createWaypoint()],
      settings: { baseView: 'road', units: 'metric', activeOverlayId: null, navTargetId: null },
    };
    const bytes = zipSync({
      'manifest.json': strToU8(`\ufeff${JSON.stringify(manifest)}`),
      [`images/${overlay.id}.JPEG`]: strToU8('image'),
    });
    expect((await restoreBytes(await createDevice(), bytes)).overlays).toMatchObject([
      {
        state: 'aligned',
        filePath: expect.stringMatching(/^images\/.+\.jpg$/),
        // 0.01° along the equator is 1,113.19 m.
        transform: { scale: expect.closeTo(1.11319, 4), rotationRad: expect.closeTo(0) },
      },
    ]);
  });

  test('keeps the stored transform of an overlay whose points were lost', async () => {
    const bytes = await createArchiveBytes({ ...records, controlPoints: [] });
    const [overlay] = (await restoreBytes(await createDevice(), bytes)).overlays;
    expect(overlay.transform).toEqual(records.overlays[0].transform);
  });

  test('reports rising progress that ends at 1', async () => {
    const fractions = [];
    await restoreBytes(await createDevice(), backupBytes, {
      onProgress: (each) => fractions.push(each),
    });
    expect(fractions).toEqual([0.5, 1].map((fraction) => expect.closeTo(fraction, 1)));
  });
});

describe('a subscriber of the store that throws', () => {
  silenceWarnings();

  test('does not make a restore delete the images that it has committed', async () => {
    const device = await createDevice();
    device.recordStore.subscribe(() => {
      throw new Error('A faulty subscriber');
    });
    await restoreBytes(device, backupBytes);
    expect(await listImageNames(device.drivers)).toHaveLength(2);
  });
});

describe('a refused restore leaves the data untouched and names', () => {
  const editManifest = (edit) => (bytes) => editArchive(bytes, ({ manifest }) => edit(manifest));
  const editFiles = (edit) => (bytes) => editArchive(bytes, ({ files }) => edit(files));

  function corruptImage(bytes) {
    const corruptBytes = bytes.slice();
    corruptBytes[Buffer.from(bytes).lastIndexOf('PNG')] ^= 1;
    return corruptBytes;
  }

  test.each([
    [
      'a newer version',
      'unknownVersion',
      editManifest((m) => Object.assign(m, { version: 2, overlays: 7 })),
    ],
    ['a missing version', 'unknownVersion', editManifest((m) => delete m.version)],
    ['a truncated file', 'truncatedZip', (bytes) => bytes.slice(0, bytes.length >> 1)],
    ['a corrupt image', 'corruptZip', corruptImage],
    [
      'a manifest that is not JSON',
      'unreadableManifest',
      () => zipSync({ 'manifest.json': strToU8('{') }),
    ],
    ['another zip', 'unsupportedFile', () => zipSync({ 'a.txt': strToU8('a') })],
    ['a missing image', 'missingImage', editFiles((files) => delete files[imageName])],
    ['a replaced image', 'corruptZip', editManifest((m) => (m.overlays[0].imageCrc32 = 1))],
    [
      'a relative escape',
      'unsafeEntryName',
      editFiles((files) => (files['images/../../a'] = strToU8('a'))),
    ],
    [
      'a backslash escape',
      'unsafeEntryName',
      editFiles((files) => (files['..\\a'] = strToU8('a'))),
    ],
    ['an absolute name', 'unsafeEntryName', editFiles((files) => (files['/etc/a'] = strToU8('a')))],
    ['an escaping id', 'invalidRecord', editManifest((m) => (m.overlays[1].id = '../a'))],
    ['an absurd size', 'implausibleSize', (bytes) => patchCentralHeader(bytes, imageName, 24, 4e9)],
    ['an absurd image width', 'invalidRecord', editManifest((m) => (m.overlays[0].widthPx = 1e6))],
    ['an invalid waypoint', 'invalidRecord', editManifest((m) => (m.waypoints[4].lat = 95))],
    ['a repeated id', 'invalidRecord', editManifest((m) => m.waypoints.push(m.waypoints[0]))],
    ['a missing list', 'invalidRecord', editManifest((m) => delete m.waypoints)],
    ['a point without an overlay', 'invalidRecord', editManifest((m) => m.overlays.shift())],
    ['invalid settings', 'invalidRecord', editManifest((m) => (m.settings.units = 'cubits'))],
  ])('%s', async (_, code, corrupt) => {
    const device = await createDevice({
      overlays: [createOverlay()],
      waypoints: [createWaypoint()],
    });
    const stateBefore = device.recordStore.getState();
    await expect(restoreBytes(device, corrupt(backupBytes))).rejects.toMatchObject({ code });
    expect(await listImageNames(device.drivers)).toHaveLength(1);
    expect(await listTemporaryFiles(device.drivers)).toEqual([]);
    expect(await reloadState(device.drivers)).toEqual(stateBefore);
  });

  test('a full disk', async () => {
    const device = await createDevice({ waypoints: [createWaypoint()] });
    device.controls.setFreeByteCount(100_000);
    await expect(restoreBytes(device, backupBytes)).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect((await reloadState(device.drivers)).waypoints).toHaveLength(1);
  });
});
