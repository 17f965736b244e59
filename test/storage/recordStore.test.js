import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';
import { CancellationError } from '../../formats/taskControl.js';
import { createAlignmentChange } from '../../storage/alignmentChange.js';
import { openRecordStore } from '../../storage/recordStore.js';
import { ROOT_KEY } from '../../storage/storageKeys.js';
import { createFullRecordSet } from '../support/fullRecordSet.js';
import {
  createAlignedOverlay,
  createControlPoint,
  createOverlay,
  createTestId,
  createWaypoint,
  createWaypoints,
} from '../support/records.js';
import { createDevice, listImageNames, listKeysOf, reloadState } from '../support/storedData.js';

const putWaypoints = (waypoints) => () => ({ put: { waypoints } });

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
    await recordStore.commit(putWaypoints([{ ...before.waypoints[450], name: 'Edited' }]));
    const after = recordStore.getState();
    const changedIndexes = [...after.waypoints.keys()].filter(
      (index) => after.waypoints[index] !== before.waypoints[index],
    );
    expect(changedIndexes).toEqual([450]);
  });

  test('an untouched collection and the settings keep their identity', async () => {
    const { recordStore } = await createDevice(createFullRecordSet());
    const before = recordStore.getState();
    await recordStore.commit(putWaypoints([createWaypoint()]));
    expect(recordStore.getState().overlays).toBe(before.overlays);
    expect(recordStore.getState().settings).toBe(before.settings);
  });

  test('an edit among thousands writes one chunk and the root', async () => {
    const waypoints = createWaypoints(3000);
    const { drivers, recordStore } = await createDevice({ waypoints });
    const setItem = jest.spyOn(drivers.keyValueStore, 'setItem');
    await recordStore.commit(putWaypoints([{ ...waypoints[1500], name: 'Edited' }]));
    expect(setItem).toHaveBeenCalledTimes(2);
  });

  test('no value exceeds 500 kB in UTF-8, although it would fit in characters', async () => {
    const waypoints = createWaypoints(200, () => ({ note: '山'.repeat(2000) }));
    const { drivers } = await createDevice({ waypoints });
    for (const key of await drivers.keyValueStore.listKeys()) {
      const value = await drivers.keyValueStore.getItem(key);
      expect(Buffer.byteLength(value)).toBeLessThanOrEqual(500_000);
    }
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
    expect(await listKeysOf(drivers, 'waypoints')).toHaveLength(1);
  });

  test('concurrent commits each see the result of the one before', async () => {
    const { drivers, recordStore } = await createDevice();
    const appendWaypoint = () =>
      recordStore.commit(({ waypoints }) => ({
        put: { waypoints: [createWaypoint({ name: `After ${waypoints.length}` })] },
      }));
    await Promise.all([appendWaypoint(), appendWaypoint(), appendWaypoint()]);
    const { waypoints } = await reloadState(drivers);
    expect(waypoints.map(({ name }) => name)).toEqual(['After 0', 'After 1', 'After 2']);
  });

  test('one invalid record rejects the whole change', async () => {
    const { drivers, recordStore } = await createDevice();
    const commit = recordStore.commit(
      putWaypoints([createWaypoint(), createWaypoint({ lat: 91 })]),
    );
    await expect(commit).rejects.toThrow('Invalid field "lat"');
    expect((await reloadState(drivers)).waypoints).toEqual([]);
  });

  test('a rejected commit does not block the next', async () => {
    const { recordStore } = await createDevice();
    const results = await Promise.allSettled([
      recordStore.commit(putWaypoints([createWaypoint({ name: '' })])),
      recordStore.commit(putWaypoints([createWaypoint()])),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  test('a control point needs its overlay', async () => {
    const { recordStore } = await createDevice();
    const controlPoints = [createControlPoint({ overlayId: createTestId() })];
    await expect(recordStore.commit(() => ({ put: { controlPoints } }))).rejects.toThrow(
      'unknown overlayId',
    );
  });

  test('a commit cancelled between chunks leaves no chunk behind', async () => {
    const { drivers, recordStore } = await createDevice();
    const controller = new AbortController();
    const { setItem } = drivers.keyValueStore;
    drivers.keyValueStore.setItem = (key, value) => {
      controller.abort();
      return setItem(key, value);
    };
    const commit = recordStore.commit(putWaypoints(createWaypoints(900)), controller);
    await expect(commit).rejects.toThrow(CancellationError);
    expect(await listKeysOf(drivers, 'waypoints')).toEqual([]);
  });

  test('a full disk is named, and the state stays as stored', async () => {
    const { controls, recordStore } = await createDevice();
    controls.setFreeByteCount(0);
    await expect(recordStore.commit(putWaypoints([createWaypoint()]))).rejects.toMatchObject({
      message: 'Not enough storage space',
    });
    expect(recordStore.getState().waypoints).toEqual([]);
  });

  test('updating a deleted overlay does not bring it back', async () => {
    const { recordStore } = await createDevice();
    await recordStore.updateOverlay(createTestId(), { opacity: 0 });
    expect(recordStore.getState().overlays).toEqual([]);
  });
});

describe('removal', () => {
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

  test('an overlay takes its control points and activeOverlayId with it', async () => {
    const { recordStore } = await removeFirstOverlay();
    expect(recordStore.getState()).toMatchObject({
      controlPoints: [],
      settings: { activeOverlayId: null },
    });
  });

  test('an overlay takes its image and pyramid with it', async () => {
    const { drivers, records, tileUri } = await removeFirstOverlay();
    expect(await listImageNames(drivers)).toEqual([`${records.overlays[1].id}.png`]);
    expect(await drivers.fileStore.getFileInfo(tileUri)).toBeNull();
  });

  test('the navigation target clears navTargetId', async () => {
    const records = createFullRecordSet();
    const { recordStore } = await createDevice(records);
    await recordStore.commit(() => ({ remove: { waypointIds: [records.settings.navTargetId] } }));
    expect(recordStore.getState().settings.navTargetId).toBeNull();
  });

  test('deleting all data leaves only an empty root', async () => {
    const { drivers, recordStore } = await createDevice(createFullRecordSet());
    await recordStore.deleteAllData();
    expect(await drivers.keyValueStore.listKeys()).toHaveLength(1);
    expect(await listImageNames(drivers)).toEqual([]);
    expect((await openRecordStore(drivers)).getState().settings.tileUrlOverrides).toEqual({});
  });
});

describe('createAlignmentChange', () => {
  const POINTS = [
    { imgX: 0, imgY: 0, lat: 0, lon: 0 },
    { imgX: 1000, imgY: 0, lat: 0, lon: 0.01 },
  ];

  async function align(records, points) {
    const { recordStore } = await createDevice(records);
    await recordStore.commit((state) =>
      createAlignmentChange(state, state.overlays[0], points, createTestId),
    );
    return recordStore.getState();
  }

  test('replaces the control points and derives the transform', async () => {
    const { overlay, controlPoints } = createAlignedOverlay();
    const state = await align({ overlays: [overlay], controlPoints }, POINTS);
    expect(state.controlPoints).toMatchObject(POINTS);
    // 0.01° along the equator is 1,113.19 m.
    expect(state.overlays[0].transform.scale).toBeCloseTo(1.11319, 4);
  });

  test('clears the draft', async () => {
    const overlays = [createOverlay({ alignmentDraft: { points: [POINTS[0]] } })];
    expect((await align({ overlays }, POINTS)).overlays[0]).not.toHaveProperty('alignmentDraft');
  });

  test('refuses points that do not fit', async () => {
    const points = [POINTS[0], { ...POINTS[1], imgX: 5 }];
    await expect(align({ overlays: [createOverlay()] }, points)).rejects.toThrow(
      'Points too close or mismatched',
    );
  });
});
