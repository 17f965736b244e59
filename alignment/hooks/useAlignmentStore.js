import { useDrivers } from '../../drivers/DriversContext.js';
import { useRecordStore } from '../../storage/recordHooks.js';

/** Returns the first argument of the save functions in alignmentRecords.js. */
export function useAlignmentStore() {
  const { system } = useDrivers();
  return { recordStore: useRecordStore(), createUuid: system.createUuid };
}
