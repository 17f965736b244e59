import { openRecordStore } from '../../storage/recordStore.js';
import { ROOT_KEY } from '../../storage/storageKeys.js';
import { createFullRecordSet } from '../support/fullRecordSet.js';
import { createWaypoint, createWaypoints } from '../support/records.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import { createDevice, listImageNames, listChunkKeys, reloadState } from '../support/storedData.js';

silenceWarnings();

const createWaypointChange = () => ({ put: { waypoints: [createWaypoint({ name: 'Added' })] } });
const invalidateFirstLat = (value) => value.replace('47.6205', '147.6205');

describe('start-up', () => {
  test.each([
    ['getDocumentUri', 'images/orphan.png'],
    ['getDocumentUri', 'pyramids/orphan/overview.png'],
    ['getCacheUri', 'temporary/interrupted/0.png'],
  ])('removes the orphan %s(%s)', async (getUri, path) => {
    const { drivers } = await createDevice(createFullRecordSet());
    const uri = drivers.fileStore[getUri](path);
    await drivers.fileStore.writeFile(uri, 'orphan');
    await openRecordStore(drivers);
    expect(await drivers.fileStore.getFileInfo(uri)).toBeNull();
  });

  test('removes a chunk that the root does not list', async () => {
    const { drivers } = await createDevice();
    await drivers.keyValueStore.setItem('groundsheet:v1:waypoints:orphan', '[]');
    await openRecordStore(drivers);
    expect(await drivers.keyValueStore.listKeys()).toEqual([ROOT_KEY]);
  });

  test('keeps a key without the prefix of the app', async () => {
    const { drivers } = await createDevice();
    await drivers.keyValueStore.setItem('other', 'kept');
    await openRecordStore(drivers);
    expect(await drivers.keyValueStore.getItem('other')).toBe('kept');
  });
});

describe('a corrupt chunk', () => {
  // Corrupts the first chunk of the collection. `corruptText` returns null to remove it.
  async function openDamagedStore(records, collectionName, corruptText = () => '[{"id":') {
    const { drivers } = await createDevice(records);
    const [key] = await listChunkKeys(drivers, collectionName);
    const value = await drivers.keyValueStore.getItem(key);
    const corruptValue = corruptText(value);
    if (corruptValue === null) await drivers.keyValueStore.removeItems([key]);
    else await drivers.keyValueStore.setItem(key, corruptValue);
    const undoCorruption = () => drivers.keyValueStore.setItem(key, value);
    return { drivers, recordStore: await openRecordStore(drivers), undoCorruption };
  }

  test.each([
    ['truncated', (value) => value.slice(0, 1000)],
    ['missing', () => null],
    ['not a list', () => '{}'],
    ['invalid', invalidateFirstLat],
    ['too large for Android to read', (value) => value.padEnd(2_200_000)],
  ])('that is %s is reported, and the other chunks load', async (_, corruptText) => {
    const waypoints = createWaypoints(500);
    const { recordStore } = await openDamagedStore({ waypoints }, 'waypoints', corruptText);
    expect(recordStore.getState()).toMatchObject({
      status: 'damaged',
      damagedCollections: ['waypoints'],
      waypoints: waypoints.slice(400),
    });
  });

  test('stays listed through later commits, so its records return if it reads again', async () => {
    const waypoints = createWaypoints(3);
    const { drivers, recordStore, undoCorruption } = await openDamagedStore(
      { waypoints },
      'waypoints',
    );
    await recordStore.commit(createWaypointChange);
    await undoCorruption();
    expect(await reloadState(drivers)).toMatchObject({
      status: 'ready',
      waypoints: [...waypoints, { name: 'Added' }],
    });
  });

  test('keeps the images of the overlays that did not load', async () => {
    const { drivers } = await openDamagedStore(createFullRecordSet(), 'overlays');
    expect(await listImageNames(drivers)).toHaveLength(2);
  });

  test('loses only its invalid record when discarded', async () => {
    const waypoints = createWaypoints(3);
    const { drivers, recordStore } = await openDamagedStore(
      { waypoints },
      'waypoints',
      invalidateFirstLat,
    );
    await recordStore.discardDamagedData();
    expect((await reloadState(drivers)).waypoints).toEqual(waypoints.slice(1));
  });

  test('has its images recovered as unaligned overlays when discarded', async () => {
    const records = createFullRecordSet();
    const { drivers, recordStore } = await openDamagedStore(records, 'overlays');
    await recordStore.discardDamagedData();
    expect(await reloadState(drivers)).toMatchObject({
      status: 'ready',
      overlays: records.overlays.map(({ filePath }) => ({ filePath, state: 'unaligned' })),
      controlPoints: [],
      waypoints: records.waypoints,
    });
  });
});

describe.each([
  ['unreadable', (keyValueStore) => keyValueStore.setItem(ROOT_KEY, '{"version":1,"chunk')],
  ['lost while its chunks remain', (keyValueStore) => keyValueStore.removeItems([ROOT_KEY])],
])('a root that is %s', (_, corruptRoot) => {
  const records = createFullRecordSet();
  const { overlays, controlPoints, waypoints } = records;

  async function openReadOnlyStore() {
    const { drivers } = await createDevice(records);
    await corruptRoot(drivers.keyValueStore);
    const setItem = jest.spyOn(drivers.keyValueStore, 'setItem');
    return { drivers, setItem, recordStore: await openRecordStore(drivers) };
  }

  test('shows the records that remain, read-only', async () => {
    const { recordStore } = await openReadOnlyStore();
    expect(recordStore.getState()).toMatchObject({ status: 'readOnly', overlays, waypoints });
  });

  test('refuses a change to the records', async () => {
    const { recordStore } = await openReadOnlyStore();
    await expect(recordStore.commit(createWaypointChange)).rejects.toMatchObject({
      code: 'readOnly',
    });
  });

  test('applies a setting', async () => {
    const { recordStore } = await openReadOnlyStore();
    await recordStore.updateSettings({ baseView: 'hybrid' });
    expect(recordStore.getState().settings.baseView).toBe('hybrid');
  });

  test('is not overwritten by a setting', async () => {
    const { recordStore, setItem } = await openReadOnlyStore();
    await recordStore.updateSettings({ baseView: 'hybrid' });
    expect(setItem).not.toHaveBeenCalled();
  });

  test('is repaired with every record that remains', async () => {
    const { drivers, recordStore } = await openReadOnlyStore();
    await recordStore.discardDamagedData();
    expect(await reloadState(drivers)).toMatchObject({
      status: 'ready',
      overlays,
      controlPoints,
      waypoints,
    });
  });

  test('is reset by deleting all data', async () => {
    const { drivers, recordStore } = await openReadOnlyStore();
    await recordStore.deleteAllData();
    expect(recordStore.getState()).toMatchObject({ status: 'ready', overlays: [] });
    expect(await drivers.keyValueStore.listKeys()).toEqual([ROOT_KEY]);
  });
});

describe('after AsyncStorage has erased itself', () => {
  async function createErasedDevice() {
    const device = await createDevice(createFullRecordSet());
    const { keyValueStore } = device.drivers;
    await keyValueStore.removeItems(await keyValueStore.listKeys());
    return device;
  }

  test('the images are recovered as unaligned overlays', async () => {
    const { drivers } = await createErasedDevice();
    expect(await reloadState(drivers)).toMatchObject({
      recoveredImageCount: 2,
      overlays: [
        { name: 'Recovered map 1', state: 'unaligned', widthPx: 1000, heightPx: 800 },
        { name: 'Recovered map 2', state: 'unaligned', widthPx: 640, heightPx: 480 },
      ],
    });
  });

  test('an image is recovered while the decoder is failing', async () => {
    const { drivers } = await createErasedDevice();
    drivers.imageProcessor.decodeImage = () => Promise.reject(new Error('Out of memory.'));
    expect((await reloadState(drivers)).overlays).toHaveLength(2);
  });

  test('a file that is not an image is not recovered', async () => {
    const { drivers } = await createErasedDevice();
    await drivers.fileStore.writeFile(drivers.fileStore.getDocumentUri('images/a.png'), 'text');
    expect((await reloadState(drivers)).overlays).toHaveLength(2);
  });

  test('a start that cannot write keeps the images for the next', async () => {
    const { drivers, controls } = await createErasedDevice();
    controls.setFreeByteCount(0);
    await expect(openRecordStore(drivers)).rejects.toMatchObject({ code: 'storageFull' });
    controls.setFreeByteCount(1e9);
    expect((await reloadState(drivers)).overlays).toHaveLength(2);
  });
});
