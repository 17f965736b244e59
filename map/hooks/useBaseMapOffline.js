import { useStore } from 'zustand';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useSetting } from '../../storage/recordHooks.js';
import { useTileSources } from './useTileSources.js';

/** True without a connection, and while a server of the current base view fails repeatedly. */
export function useBaseMapOffline() {
  const { tileCache } = useDrivers();
  const sources = useTileSources(useSetting('baseView'));
  return useStore(
    tileCache.availabilityStore,
    ({ isConnected, failingTemplates }) =>
      !isConnected || sources.some((source) => failingTemplates.includes(source.template)),
  );
}

/** True while downloaded tiles cannot be stored, and so cannot be shown: the disk is full. */
export function useTileStorageFailure() {
  const { tileCache } = useDrivers();
  return useStore(tileCache.availabilityStore, (state) => state.isStorageFailing);
}
