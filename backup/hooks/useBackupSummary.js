import { useEffect, useState } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useRecords, useRecordStore } from '../../storage/recordHooks.js';
import { summarizeBackup } from '../services/createBackup.js';

/** Returns null while measuring, then `{ byteCount, omittedOverlayNames }` or `{ hasFailed }`. */
export function useBackupSummary() {
  const drivers = useDrivers();
  const recordStore = useRecordStore();
  const overlays = useRecords((state) => state.overlays);
  const waypoints = useRecords((state) => state.waypoints);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    summarizeBackup(drivers, recordStore.getState(), { signal }).then(
      (summary) => setResult({ overlays, waypoints, summary }),
      (error) => {
        if (signal.aborted) return;
        console.warn('Measuring the backup failed.', error);
        setResult({ overlays, waypoints, summary: { hasFailed: true } });
      },
    );
    return () => controller.abort();
  }, [drivers, recordStore, overlays, waypoints]);

  return result?.overlays === overlays && result.waypoints === waypoints ? result.summary : null;
}
