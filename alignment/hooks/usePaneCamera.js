import { useState } from 'react';

/**
 * Returns `[cameraRequest, requestCamera]` for a MapView. Whenever `stepKey` changes,
 * `createStepCamera(isFirstStep)` supplies a new request, or null to leave the view where it is.
 */
export function usePaneCamera(stepKey, createStepCamera) {
  const [camera, setCamera] = useState(() => ({ stepKey, request: createStepCamera(true) }));
  if (camera.stepKey !== stepKey) {
    setCamera({ stepKey, request: createStepCamera(false) ?? camera.request });
  }
  return [camera.request, (request) => setCamera({ stepKey, request })];
}
