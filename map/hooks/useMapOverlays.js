import { useMemo } from 'react';

import { useOverlayImages } from '../../storage/overlayImageState.js';
import { useRecords } from '../../storage/recordHooks.js';
import { sortOverlays } from '../../storage/recordQueries.js';
import { computeUnwrappedCorners } from '../services/overlayCorners.js';

/** @returns {import('../mapViewTypes.js').MapOverlay} */
export function createMapOverlay(
  overlay,
  image,
  { transform = overlay.transform, opacity = overlay.opacity } = {},
) {
  const { id, widthPx, heightPx, cropPolygon } = overlay;
  const corners = computeUnwrappedCorners(transform, overlay);
  return { id, widthPx, heightPx, corners, opacity, cropPolygon, image };
}

/** Returns the visible aligned overlays, bottom first. */
export function useMapOverlays() {
  const overlays = useRecords((state) => state.overlays);
  const images = useOverlayImages();
  return useMemo(
    () =>
      sortOverlays(overlays)
        .reverse()
        .filter((overlay) => overlay.visible && overlay.transform)
        .map((overlay) => createMapOverlay(overlay, images[overlay.id])),
    [overlays, images],
  );
}
