// Sets up and inspects what a simulated phone has stored.
import { createFakeDrivers, createFakeImageBytes } from '../../dev/fakes/createFakeDrivers.js';
import { openRecordStore } from '../../storage/recordStore.js';

/** Stores `records` and a fake image for each overlay. Resolves to the open store. */
export async function storeRecords(drivers, records) {
  const recordStore = await openRecordStore(drivers);
  for (const overlay of records.overlays ?? []) {
    const uri = drivers.fileStore.getDocumentUri(overlay.filePath);
    await drivers.fileStore.writeFile(uri, createFakeImageBytes(overlay));
  }
  await recordStore.replaceAllRecords(records);
  return recordStore;
}

/** Resolves to `{ drivers, controls, deviceState, recordStore }` of a phone that holds `records`. */
export async function createDevice(records = {}) {
  const device = createFakeDrivers();
  return { ...device, recordStore: await storeRecords(device.drivers, records) };
}

/** The state that the next start loads. */
export async function reloadState(drivers) {
  return (await openRecordStore(drivers)).getState();
}

export async function writeInputFile({ fileStore }, bytes, name = 'input') {
  const uri = fileStore.getCacheUri(name);
  await fileStore.writeFile(uri, bytes);
  return uri;
}

async function listFileNames(fileStore, directoryUri) {
  return (await fileStore.listDirectory(directoryUri)).map(({ name }) => name).sort();
}

export function listImageNames({ fileStore }) {
  return listFileNames(fileStore, fileStore.getDocumentUri('images'));
}

export function listTemporaryFiles({ fileStore }) {
  return listFileNames(fileStore, fileStore.getCacheUri('temporary'));
}

export async function listChunkKeys({ keyValueStore }, collectionName) {
  return (await keyValueStore.listKeys()).filter((key) => key.includes(`:${collectionName}:`));
}
