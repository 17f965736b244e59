import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';
import { CancellationError } from '../../formats/taskControl.js';
import { ROOT_KEY } from '../../storage/storageKeys.js';
import { createFullRecordSet } from '../support/fullRecordSet.js';
import {
  createControlPoint,
  createTestId,
  createWaypoint,
  createWaypoints,
} from '../support/records.js';
import { createDevice, listImageNames, listChunkKeys, reloadState } from '../support/storedData.js';

const createPutChange = (waypoints) => () => ({ put: { waypoints } });
const createLongWaypoints = () => createWaypoints(200, () => ({ note: '山'.repeat(2000) }));

describe('opening', () => {
  test('a first start is empty and ready', async () => {
    expect(await reloadState(createFakeDrivers().drivers)).toMatchObject({
      status: 'ready',
      recoveredImageCount: 0,
      overlays: [],
      controlPoints: [],
      waypoints: [],
    });
  });

  test('every field survives a restart', async () => {
    const records = createFullRecordSet();
    const { drivers } = await createDevice(records);
    expect(await reloadState(drivers)).toMatchObject(records);
  });

  test.each([
    ['US', 'imperial'],
    ['DE', 'metric'],
    [null, 'metric'],
  ])('region %s gives %s units', async (regionCode, units) => {
    const { drivers, controls } = await createDevice();
    controls.setRegionCode(regionCode);
    expect((await reloadState(drivers)).settings.units).toBe(units);
  });

  test('chosen units override the region', async () => {
    const { drivers, controls } = await createDevice({ settings: { units: 'metric' } });
    controls.setRegionCode('US');
    expect((await reloadState(drivers)).settings.units).toBe('metric');
  });
});

describe('commit', () => {
  test('an edit keeps the order and the identity of the other records', async () => {
    const { recordStore } = await createDevice({ waypoints: createWaypoints(1000) });
    const before = recordStore.getState();
    await recordStore.commit(createPutChange([{ ...before.waypoints[450], name: 'Edited' }]));
    const after = recordStore.getState();
    const changedIndexes = [...after.waypoints.keys()].filter(
      (index) => after.waypoints[index] !== before.waypoints[index],
    );
    expect(changedIndexes).toEqual([450]);
  });

  test.each(['overlays', 'settings'])('untouched %s keep their identity', async (name) => {
    const { recordStore } = await createDevice(createFullRecordSet());
    const before = recordStore.getState();
    await recordStore.commit(createPutChange([createWaypoint()]));
    expect(recordStore.getState()[name]).toBe(before[name]);
  });

  test('an edit among thousands writes one chunk and the root', async () => {
    const waypoints = createWaypoints(3000);
    const { drivers, recordStore } = await createDevice({ waypoints });
    const setItem = jest.spyOn(drivers.keyValueStore, 'setItem');
    await recordStore.commit(createPutChange([{ ...waypoints[1500], name: 'Edited' }]));
    expect(setItem).toHaveBeenCalledTimes(2);
  });

  test('no value exceeds 500 kB in UTF-8, although it would fit in characters', async () => {
    const { drivers } = await createDevice({ waypoints: createLongWaypoints() });
    for (const key of await drivers.keyValueStore.listKeys()) {
      const value = await drivers.keyValueStore.getItem(key);
      expect(Buffer.byteLength(value)).toBeLessThanOrEqual(500_000);
    }
  });

  test('records that were split by size load in their order', async () => {
    const waypoints = createLongWaypoints();
    const { drivers } = await createDevice({ waypoints });
    expect((await reloadState(drivers)).waypoints).toEqual(waypoints);
  });

  test('the root is longer than the values that iOS keeps in its shared manifest', async () => {
    const { drivers } = await createDevice();
    expect((await drivers.keyValueStore.getItem(ROOT_KEY)).length).toBeGreaterThan(1024);
  });

  test('deleting most records merges their chunks', async () => {
    const waypoints = createWaypoints(2000);
    const { drivers, recordStore } = await createDevice({ waypoints });
    const waypointIds = waypoints.filter((_, index) => index % 100 > 0).map(({ id }) => id);
    await recordStore.commit(() => ({ remove: { waypointIds } }));
    expect(await listChunkKeys(drivers, 'waypoints')).toHaveLength(1);
  });

  test('concurrent commits each see the result of the previous one', async () => {
    const { drivers, recordStore } = await createDevice();
    const appendWaypoint = () =>
      recordStore.commit(({ waypoints }) => ({
        put: { waypoints: [createWaypoint({ name: `After ${waypoints.length}` })] },
      }));
    await Promise.all([appendWaypoint(), appendWaypoint(), appendWaypoint()]);
    const { waypoints } = await reloadState(drivers);
    expect(waypoints.map(({ name }) => name)).toEqual(['After 0', 'After 1', 'After 2']);
  });

  test('updating a deleted overlay does not recreate it', async () => {
    const { recordStore } = await createDevice();
    await recordStore.updateOverlay(createTestId(), { opacity: 0 });
    expect(recordStore.getState().overlays).toEqual([]);
  });
});

describe('commit failures', () => {
  test('one invalid record rejects the whole change', async () => {
    const { drivers, recordStore } = await createDevice();
    const commitPromise = recordStore.commit(
      createPutChange([createWaypoint(), createWaypoint({ lat: 91 })]),
    );
    await expect(commitPromise).rejects.toThrow('Invalid field "lat"');
    expect((await reloadState(drivers)).waypoints).toEqual([]);
  });

  test('a rejected commit does not block the next', async () => {
    const { recordStore } = await createDevice();
    const results = await Promise.allSettled([
      recordStore.commit(createPutChange([createWaypoint({ name: '' })])),
      recordStore.commit(createPutChange([createWaypoint()])),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  test('a control point with an unknown overlayId is rejected', async () => {
    const { recordStore } = await createDevice();
    const controlPoints = [createControlPoint({ overlayId: createTestId() })];
    await expect(recordStore.commit(() => ({ put: { controlPoints } }))).rejects.toThrow(
      'unknown overlayId',
    );
  });

  test('a commit cancelled between chunks leaves no orphaned chunk', async () => {
    const { drivers, recordStore } = await createDevice();
    const controller = new AbortController();
    const { setItem } = drivers.keyValueStore;
    drivers.keyValueStore.setItem = (key, value) => {
      controller.abort();
      return setItem(key, value);
    };
    const commitPromise = recordStore.commit(createPutChange(createWaypoints(900)), controller);
    await expect(commitPromise).rejects.toThrow(CancellationError);
    expect(await listChunkKeys(drivers, 'waypoints')).toEqual([]);
  });

  test('a full disk rejects with a message that names it', async () => {
    const { controls, recordStore } = await createDevice();
    controls.setFreeByteCount(0);
    await expect(recordStore.commit(createPutChange([createWaypoint()]))).rejects.toThrow(
      'Not enough storage space',
    );
  });

  test('a failed write leaves the state unchanged', async () => {
    const { controls, recordStore } = await createDevice();
    controls.setFreeByteCount(0);
    await expect(recordStore.commit(createPutChange([createWaypoint()]))).rejects.toThrow();
    expect(recordStore.getState().waypoints).toEqual([]);
  });
});

describe('removing', () => {
  async function removeFirstOverlay() {
    const records = createFullRecordSet();
    const device = await createDevice(records);
    const { fileStore } = device.drivers;
    const [{ id }] = records.overlays;
    const tileUri = fileStore.getDocumentUri(`pyramids/${id}/overview.png`);
    await fileStore.writeFile(tileUri, 'tile');
    await device.recordStore.commit(() => ({ remove: { overlayIds: [id] } }));
    return { ...device, records, tileUri };
  }

  test('an overlay removes its control points', async () => {
    const { recordStore } = await removeFirstOverlay();
    expect(recordStore.getState().controlPoints).toEqual([]);
  });

  test('the active overlay clears activeOverlayId', async () => {
    const { recordStore } = await removeFirstOverlay();
    expect(recordStore.getState().settings.activeOverlayId).toBeNull();
  });

  test('an overlay removes its image and no other', async () => {
    const { drivers, records } = await removeFirstOverlay();
    expect(await listImageNames(drivers)).toEqual([`${records.overlays[1].id}.png`]);
  });

  test('an overlay removes its pyramid', async () => {
    const { drivers, tileUri } = await removeFirstOverlay();
    expect(await drivers.fileStore.getFileInfo(tileUri)).toBeNull();
  });

  test('the navigation target clears navTargetId', async () => {
    const records = createFullRecordSet();
    const { recordStore } = await createDevice(records);
    await recordStore.commit(() => ({ remove: { waypointIds: [records.settings.navTargetId] } }));
    expect(recordStore.getState().settings.navTargetId).toBeNull();
  });
});

describe('deleteAllData', () => {
  let drivers;

  beforeEach(async () => {
    const device = await createDevice(createFullRecordSet());
    ({ drivers } = device);
    await device.recordStore.deleteAllData();
  });

  test('leaves only the root key', async () => {
    expect(await drivers.keyValueStore.listKeys()).toEqual(['groundsheet:v1:root']);
  });

  test('removes every image', async () => {
    expect(await listImageNames(drivers)).toEqual([]);
  });

  test('removes the tile URLs', async () => {
    expect((await reloadState(drivers)).settings.tileUrlOverrides).toEqual({});
  });
});
