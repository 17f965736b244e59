import { useEffect } from 'react';

import { useDrivers } from '../drivers/DriversContext.js';
import { useOverlayImageStore } from '../storage/overlayImageState.js';
import { useRecordStore } from '../storage/recordHooks.js';
import { startPyramidScheduler } from './pyramid/pyramidScheduler.js';

/** Keeps every overlay's pyramid and OverlayImage up to date for as long as it is mounted. */
export default function OverlayImageLoader() {
  const drivers = useDrivers();
  const recordStore = useRecordStore();
  const imageStore = useOverlayImageStore();

  useEffect(
    () => startPyramidScheduler({ drivers, recordStore, imageStore }),
    [drivers, recordStore, imageStore],
  );
  return null;
}
