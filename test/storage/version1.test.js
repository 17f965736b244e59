// The files in fixtures/version1/ are what release 1.0 wrote. Every later release must open them
// whole, so never regenerate or edit them.
import { readFileSync } from 'node:fs';

import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';
import { computeCrc32 } from '../../formats/zip/crc32.js';
import { withFileReader } from '../../storage/fileHandles.js';
import expectedRecords from '../fixtures/version1/records.json';
import storedItems from '../fixtures/version1/storage.json';
import { restoreBytes } from '../support/restoreBytes.js';
import { createDevice, reloadState } from '../support/storedData.js';

test('the version 1 storage snapshot opens whole', async () => {
  const { drivers } = createFakeDrivers();
  for (const [key, value] of Object.entries(storedItems)) {
    await drivers.keyValueStore.setItem(key, value);
  }
  expect(await reloadState(drivers)).toMatchObject({ status: 'ready', ...expectedRecords });
});

describe('the version 1 backup', () => {
  let drivers;
  let state;

  beforeAll(async () => {
    const device = await createDevice();
    ({ drivers } = device);
    state = await restoreBytes(device, readFileSync('test/fixtures/version1/backup.zip'));
  });

  test('restores every record', () => {
    const { tileUrlOverrides, lastBackupAt, ...settings } = expectedRecords.settings;
    const overlays = expectedRecords.overlays.map(({ filePath, transform, ...fields }) => fields);
    expect(state).toMatchObject({ ...expectedRecords, overlays, settings });
  });

  test('restores the alignment', () => {
    const { originMercX, originMercY, scale } = expectedRecords.overlays[0].transform;
    expect(state.overlays[0].transform).toMatchObject({
      originMercX: expect.closeTo(originMercX, 0),
      originMercY: expect.closeTo(originMercY, 0),
      scale: expect.closeTo(scale, 3),
    });
  });

  test('restores every image', async () => {
    const { fileStore } = drivers;
    const checksums = await Promise.all(
      state.overlays.map(({ filePath }) =>
        withFileReader(fileStore, fileStore.getDocumentUri(filePath), computeCrc32),
      ),
    );
    expect(checksums).toEqual(expectedRecords.overlays.map(({ imageCrc32 }) => imageCrc32));
  });
});
