import { createStore } from 'zustand/vanilla';

import { COLLECTION_NAMES } from '../formats/records.js';
import { RefusalError } from '../formats/RefusalError.js';
import { createCheckpoint, throwIfCancelled } from '../formats/taskControl.js';
import { getDefaultUnits } from '../geodesy/units.js';
import { applyChange } from './applyChange.js';
import { flattenChunks } from './chunks.js';
import {
  removeOrphanedChunks,
  removeOrphanedFiles,
  removeSuperseded,
  removeTemporaryFiles,
} from './orphans.js';
import { readSnapshot, salvageRecords } from './readSnapshot.js';
import { findOverlay } from './recordQueries.js';
import { recoverImages } from './recoverImages.js';
import { mapCollections } from './storageKeys.js';
import { writeSnapshot } from './writeSnapshot.js';

/**
 * @typedef {object} RecordState Immutable. Untouched records keep their identity and order.
 * @property {'ready' | 'damaged' | 'readOnly'} status 'damaged': a chunk did not load.
 *   'readOnly': the root did not load.
 * @property {string[]} damagedCollections Names of the collections that have a damaged chunk.
 * @property {number} recoveredImageCount Images recovered as overlays at this start.
 * @property {import('../formats/records.js').Overlay[]} overlays
 * @property {import('../formats/records.js').ControlPoint[]} controlPoints
 * @property {import('../formats/records.js').Waypoint[]} waypoints
 * @property {import('../formats/records.js').Settings} settings
 */

const EMPTY_SNAPSHOT = { chunks: mapCollections(() => []), settings: {} };

function createDefaultSettings(regionCode) {
  return {
    baseView: 'road',
    units: getDefaultUnits(regionCode),
    activeOverlayId: null,
    navTargetId: null,
    coordinateFormat: 'decimal',
    northReference: 'true',
    hiddenGroups: [],
    lastBackupAt: null,
    lastMapView: null,
    tileUrlOverrides: {},
  };
}

// Returns the state fields in which `snapshot` differs from `previous`.
function getChangedState(previous, snapshot, defaultSettings) {
  const damagedCollections = COLLECTION_NAMES.filter((name) =>
    snapshot.chunks[name].some(({ isDamaged }) => isDamaged),
  );
  const state = { status: damagedCollections.length > 0 ? 'damaged' : 'ready', damagedCollections };
  for (const name of COLLECTION_NAMES) {
    if (snapshot.chunks[name] !== previous?.chunks[name]) {
      state[name] = flattenChunks(snapshot.chunks[name]);
    }
  }
  if (snapshot.settings !== previous?.settings) {
    state.settings = { ...defaultSettings, ...snapshot.settings };
  }
  return state;
}

function createRecordStore(drivers, initialSnapshot, initialState) {
  const defaultSettings = createDefaultSettings(drivers.system.getRegionCode());
  const { getState, getInitialState, setState, subscribe } = createStore(() => ({
    ...getChangedState(null, initialSnapshot, defaultSettings),
    ...initialState,
  }));
  let snapshot = initialSnapshot;
  let queueTail = Promise.resolve();

  function enqueue(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  // A caller deletes its new images when a commit rejects, so a stored change must resolve.
  function publishState(changedState) {
    try {
      setState(changedState);
    } catch (error) {
      console.warn('A subscriber of the record store threw.', error);
    }
  }

  async function saveChange(baseSnapshot, change, signal) {
    const awaitCheckpoint = createCheckpoint(signal);
    const changedSnapshot = await applyChange(baseSnapshot, change, awaitCheckpoint);
    const previous = snapshot;
    snapshot = await writeSnapshot(drivers, changedSnapshot, awaitCheckpoint);
    publishState(getChangedState(previous, snapshot, defaultSettings));
    await removeSuperseded(drivers, previous, snapshot);
  }

  async function saveRecordSet({ settings, ...put }, signal) {
    const hasUnknownFiles = getState().status !== 'ready';
    await saveChange(EMPTY_SNAPSHOT, { put, settings }, signal);
    if (hasUnknownFiles) await removeOrphanedFiles(drivers.fileStore, getState().overlays);
  }

  /**
   * Applies one change atomically, after every earlier one. It resolves once the change is stored,
   * and has changed nothing when it rejects. `createChange` must not wait for another commit.
   * @param {(state: RecordState) => import('./applyChange.js').Change | null} createChange May be async.
   */
  function commit(createChange, { signal } = {}) {
    return enqueue(async () => {
      throwIfCancelled(signal);
      const change = await createChange(getState());
      if (!change) return;
      if (getState().status !== 'readOnly') {
        await saveChange(snapshot, change, signal);
      } else if (change.put || change.remove) {
        throw new RefusalError('readOnly', 'Changes cannot be saved', {
          detail: 'Your saved data is damaged. Repair it in Settings, under Backup and restore.',
        });
      } else {
        // Panning the map changes `lastMapView`, so settings are accepted and kept in memory.
        snapshot = await applyChange(snapshot, change, createCheckpoint(signal));
        publishState({ settings: { ...defaultSettings, ...snapshot.settings } });
      }
    });
  }

  return {
    getState,
    getInitialState,
    subscribe,
    commit,
    updateSettings: (settings) => commit(() => ({ settings })),

    /** Does nothing when the overlay has been deleted. */
    updateOverlay: (id, fields) =>
      commit((state) => {
        const overlay = findOverlay(state, id);
        const updatedAt = new Date().toISOString();
        return overlay && { put: { overlays: [{ ...overlay, ...fields, updatedAt }] } };
      }),

    /**
     * Replaces everything, damaged values included. An absent collection becomes empty.
     * @param {Partial<import('../formats/records.js').RecordSet>} records
     */
    replaceAllRecords: (records, { signal } = {}) => enqueue(() => saveRecordSet(records, signal)),

    deleteAllData: () => enqueue(() => saveRecordSet({})),

    /** Keeps every valid record, recovers the images that lost their record and drops damaged values. */
    discardDamagedData: () =>
      enqueue(async () => {
        const records = await salvageRecords(drivers.keyValueStore, snapshot);
        const { overlays, controlPoints, waypoints } = records;
        const overlayIds = new Set(overlays.map(({ id }) => id));
        await saveRecordSet({
          overlays: [...overlays, ...(await recoverImages(drivers, overlays))],
          controlPoints: controlPoints.filter(({ overlayId }) => overlayIds.has(overlayId)),
          waypoints,
          settings: snapshot.settings,
        });
      }),
  };
}

/**
 * Loads the records and removes what interrupted work left behind. Call it once per start, before
 * any import. It rejects only when the storage cannot be listed or a first root cannot be written.
 * @param {import('../drivers/driverTypes.js').PlatformDrivers} drivers
 */
export async function openRecordStore(drivers) {
  const { keyValueStore, fileStore } = drivers;
  const { rootState, snapshot } = await readSnapshot(keyValueStore);
  await removeTemporaryFiles(fileStore);

  if (rootState === 'unreadable') {
    return createRecordStore(drivers, snapshot, { status: 'readOnly', recoveredImageCount: 0 });
  }
  if (rootState === 'missing') {
    // AsyncStorage erases itself when its file is corrupt, which looks like a first start.
    const overlays = await recoverImages(drivers, []);
    const store = createRecordStore(drivers, snapshot, { recoveredImageCount: overlays.length });
    await store.commit(() => ({ put: { overlays } }));
    return store;
  }
  const store = createRecordStore(drivers, snapshot, { recoveredImageCount: 0 });
  await removeOrphanedChunks(keyValueStore, snapshot);
  const { status, overlays } = store.getState();
  if (status === 'ready') await removeOrphanedFiles(fileStore, overlays);
  return store;
}
