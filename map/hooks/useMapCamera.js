import { useEffect, useRef, useState } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { createCameraStore, isLockedToPosition } from '../services/cameraStore.js';

const SAVE_DELAY_MS = 1500;

function isSameView(view, otherView) {
  return ['lat', 'lon', 'zoom'].every((field) => view[field] === otherView?.[field]);
}

function saveView(recordStore, camera) {
  if (camera.getState().followMode === 'firstFix') return;
  const lastMapView = camera.getView();
  recordStore
    .commit(({ settings }) =>
      isSameView(lastMapView, settings.lastMapView) ? null : { settings: { lastMapView } },
    )
    .catch((error) => console.warn('Saving the setting lastMapView failed.', error));
}

/**
 * Creates the camera store, and saves the view after a movement and on leaving the foreground.
 * Following moves the view with every fix, so it is saved only in the second case.
 */
export function useMapCamera() {
  const recordStore = useRecordStore();
  const { system } = useDrivers();
  const [camera] = useState(() => createCameraStore(recordStore.getState().settings.lastMapView));
  const saveTimerRef = useRef(null);

  useEffect(() => {
    const unsubscribe = system.subscribeToForeground((isForeground) => {
      if (!isForeground) saveView(recordStore, camera);
    });
    return () => {
      unsubscribe();
      clearTimeout(saveTimerRef.current);
    };
  }, [camera, recordStore, system]);

  function handleCameraChange(mapCamera) {
    camera.receiveCamera(mapCamera);
    clearTimeout(saveTimerRef.current);
    if (isLockedToPosition(camera.getState())) return;
    saveTimerRef.current = setTimeout(() => saveView(recordStore, camera), SAVE_DELAY_MS);
  }

  return { camera, handleCameraChange };
}
