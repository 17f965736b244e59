import { strToU8, zipSync } from 'fflate';

import { createArchiveBytes } from '../support/archiveBytes.js';
import { createFullRecordSet } from '../support/fullRecordSet.js';
import { createOverlay, createWaypoint } from '../support/records.js';
import { restoreBytes } from '../support/restoreBytes.js';
import {
  createDevice,
  listImageNames,
  listTemporaryFiles,
  reloadState,
} from '../support/storedData.js';
import { editArchive, patchCentralHeader } from '../support/zipFiles.js';

const BACKUP_RECORDS = createFullRecordSet();
const IMAGE_NAME = `images/${BACKUP_RECORDS.overlays[0].id}.png`;
const STORED_RECORDS = { overlays: [createOverlay()], waypoints: [createWaypoint()] };
const UNCOMPRESSED_SIZE_OFFSET = 24;

let backupBytes;
beforeAll(async () => {
  backupBytes = await createArchiveBytes(BACKUP_RECORDS);
});

const editBackup = (editContent) => () => editArchive(backupBytes, editContent);
const addEntry = (name) => editBackup(({ files }) => (files[name] = strToU8('a')));

function corruptImage() {
  const corruptBytes = backupBytes.slice();
  corruptBytes[Buffer.from(backupBytes).lastIndexOf('PNG')] ^= 1;
  return corruptBytes;
}

describe.each([
  [
    'a newer version',
    'unknownVersion',
    editBackup(({ manifest }) => Object.assign(manifest, { version: 2, overlays: 7 })),
  ],
  ['a missing version', 'unknownVersion', editBackup(({ manifest }) => delete manifest.version)],
  ['a truncated file', 'truncatedZip', () => backupBytes.slice(0, backupBytes.length / 2)],
  ['a corrupt image', 'corruptZip', corruptImage],
  [
    'a manifest that is not JSON',
    'unreadableManifest',
    () => zipSync({ 'manifest.json': strToU8('{') }),
  ],
  ['no manifest', 'unsupportedFile', () => zipSync({ 'a.txt': strToU8('a') })],
  ['a missing image', 'missingImage', editBackup(({ files }) => delete files[IMAGE_NAME])],
  [
    'a replaced image',
    'corruptZip',
    editBackup(({ manifest }) => (manifest.overlays[0].imageCrc32 = 1)),
  ],
  ['a path traversal', 'unsafeEntryName', addEntry('images/../../a')],
  ['a path traversal by backslash', 'unsafeEntryName', addEntry('..\\a')],
  ['an absolute entry name', 'unsafeEntryName', addEntry('/etc/a')],
  [
    'a path traversal in an id',
    'invalidRecord',
    editBackup(({ manifest }) => (manifest.overlays[1].id = '../a')),
  ],
  [
    'an impossible entry size',
    'implausibleSize',
    () => patchCentralHeader(backupBytes, IMAGE_NAME, UNCOMPRESSED_SIZE_OFFSET, 4e9),
  ],
  [
    'an image width over the limit',
    'invalidRecord',
    editBackup(({ manifest }) => (manifest.overlays[0].widthPx = 1e6)),
  ],
  [
    'an invalid waypoint',
    'invalidRecord',
    editBackup(({ manifest }) => (manifest.waypoints[4].lat = 95)),
  ],
  [
    'a repeated id',
    'invalidRecord',
    editBackup(({ manifest }) => manifest.waypoints.push(manifest.waypoints[0])),
  ],
  ['a missing list', 'invalidRecord', editBackup(({ manifest }) => delete manifest.waypoints)],
  [
    'a point without an overlay',
    'invalidRecord',
    editBackup(({ manifest }) => manifest.overlays.shift()),
  ],
  [
    'invalid settings',
    'invalidRecord',
    editBackup(({ manifest }) => (manifest.settings.units = 'cubits')),
  ],
])('a restore with %s', (_, code, createBytes) => {
  test(`is refused with the code ${code}`, async () => {
    const device = await createDevice(STORED_RECORDS);
    await expect(restoreBytes(device, createBytes())).rejects.toMatchObject({ code });
  });

  test('leaves the records and files unchanged', async () => {
    const device = await createDevice(STORED_RECORDS);
    const previousState = device.recordStore.getState();
    await expect(restoreBytes(device, createBytes())).rejects.toThrow();
    expect(await listImageNames(device.drivers)).toHaveLength(1);
    expect(await listTemporaryFiles(device.drivers)).toEqual([]);
    expect(await reloadState(device.drivers)).toEqual(previousState);
  });
});

describe('a restore on a full disk', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice(STORED_RECORDS);
    device.controls.setFreeByteCount(100_000);
  });

  test('is refused with the code storageFull', async () => {
    await expect(restoreBytes(device, backupBytes)).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('leaves the records unchanged', async () => {
    await expect(restoreBytes(device, backupBytes)).rejects.toThrow();
    expect(await reloadState(device.drivers)).toMatchObject(STORED_RECORDS);
  });
});
