// Moves records in and out of the preview's key-value store through the app's own record store.
import { createFakeDrivers } from '../../../dev/fakes/createFakeDrivers.js';
import { openRecordStore } from '../../../storage/recordStore.js';

async function writeOverlayImages(page, overlays, sampleNames) {
  const images = overlays
    .map(({ id, filePath }) => ({ filePath, sampleName: sampleNames[id] }))
    .filter(({ sampleName }) => sampleName !== null);
  await page.evaluate(async (entries) => {
    const { fileStore } = window.previewDrivers;
    const files = {};
    for (const { filePath, sampleName = 'paperMap' } of entries) {
      files[sampleName] ??= await window.previewControls.getSampleFile(sampleName);
      await fileStore.writeFile(fileStore.getDocumentUri(filePath), files[sampleName].bytes);
    }
  }, images);
}

export async function writeRecords(page, records, sampleNames = {}) {
  const { drivers } = createFakeDrivers();
  await (await openRecordStore(drivers)).replaceAllRecords(records);
  const { listKeys, getItem } = drivers.keyValueStore;
  const items = await Promise.all((await listKeys()).map(async (key) => [key, await getItem(key)]));
  await page.evaluate(async (entries) => {
    const { keyValueStore } = window.previewDrivers;
    for (const [key, value] of entries) await keyValueStore.setItem(key, value);
  }, items);
  await writeOverlayImages(page, records.overlays ?? [], sampleNames);
}

export async function readRecords(page) {
  const items = await page.evaluate(async () => {
    const { listKeys, getItem } = window.previewDrivers.keyValueStore;
    return Promise.all((await listKeys()).map(async (key) => [key, await getItem(key)]));
  });
  const { drivers } = createFakeDrivers();
  for (const [key, value] of items) {
    if (value !== null) await drivers.keyValueStore.setItem(key, value);
  }
  const state = (await openRecordStore(drivers)).getState();
  // A commit between listKeys and getItem leaves the copy without one of its chunks.
  return state.status === 'ready' || items.every(([, value]) => value !== null)
    ? state
    : readRecords(page);
}
