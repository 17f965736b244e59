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
