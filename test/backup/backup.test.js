import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createBackupFile, summarizeBackup } from '../../backup/services/createBackup.js';
import { CancellationError } from '../../formats/taskControl.js';
import { createArchiveBytes } from '../support/archiveBytes.js';
import { createFullRecordSet } from '../support/fullRecordSet.js';
import { createOverlay, createWaypoint } from '../support/records.js';
import { restoreBytes } from '../support/restoreBytes.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import { createDevice, listImageNames, listTemporaryFiles } from '../support/storedData.js';
import { editArchive } from '../support/zipFiles.js';

const records = createFullRecordSet();
const imageName = `images/${records.overlays[0].id}.png`;
const RESTORED_OVERLAYS = records.overlays.map(({ filePath, ...fields }) => fields);

let backupBytes;
beforeAll(async () => {
  backupBytes = await createArchiveBytes(records);
});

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

  test('checks the free space first and reports the missing byte count', async () => {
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
  test('restores drafts, crops, accuracies, extra points and cache details', async () => {
    const { tileUrlOverrides, lastBackupAt, ...settings } = records.settings;
    expect(await restoreBytes(await createDevice(), backupBytes)).toMatchObject({
      ...records,
      overlays: RESTORED_OVERLAYS,
      settings,
    });
  });

  test('removes the previous records', async () => {
    const device = await createDevice({ waypoints: [createWaypoint()] });
    expect((await restoreBytes(device, backupBytes)).waypoints).toEqual(records.waypoints);
  });

  test('removes the previous images', async () => {
    const oldOverlay = createOverlay();
    const device = await createDevice({ overlays: [oldOverlay] });
    await restoreBytes(device, backupBytes);
    expect(await listImageNames(device.drivers)).not.toContain(`${oldOverlay.id}.png`);
  });

  test("keeps this phone's tile URLs, although the manifest has its own", async () => {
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
      onProgress: (fraction) => fractions.push(fraction),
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
