import { useMemo } from 'react';

import { createMapOverlay } from '../../map/hooks/useMapOverlays.js';
import { createPointMarkers } from '../services/controlPoints.js';
import BaseMapPane from './BaseMapPane.js';
import { isImageViewable } from './ImagePane.js';

const PREVIEW_OPACITY = 0.5;

/** Draws the overlay as `analysis` places it, half transparent, with the control points. */
export default function OverlayPreviewPane({ overlay, image, points, analysis, ...paneProps }) {
  const { transform, mismatchIndex } = analysis;

  const overlays = useMemo(
    () =>
      transform && isImageViewable(image)
        ? [createMapOverlay(overlay, image, { transform, opacity: PREVIEW_OPACITY })]
        : [],
    [overlay, image, transform],
  );
  const markers = useMemo(
    () => createPointMarkers(points, 'map', { warningIndex: mismatchIndex }),
    [points, mismatchIndex],
  );

  return (
    <BaseMapPane
      accessibilityLabel="Alignment preview"
      overlays={overlays}
      markers={markers}
      {...paneProps}
    />
  );
}
