import { useMemo } from 'react';

import { computeCorners } from '../../geodesy/transform.js';
import { createMapOverlay } from '../../map/hooks/useMapOverlays.js';
import { createPointMarkers } from '../services/controlPoints.js';
import BaseMapPane from './BaseMapPane.js';
import { isImageViewable } from './ImagePane.js';

const PREVIEW_OPACITY = 0.5;
const MAX_FIT_ZOOM = 19;

/** Draws the overlay as `analysis` places it, half transparent, with the control points. */
export default function OverlayPreviewPane({ overlay, image, points, analysis, onPointPress }) {
  const { transform, mismatchIndex } = analysis;
  const { widthPx, heightPx } = overlay;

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
  const cameraRequest = useMemo(
    () => ({
      fitPoints: transform ? computeCorners(transform, { widthPx, heightPx }) : points,
      maxZoom: MAX_FIT_ZOOM,
    }),
    [transform, points, widthPx, heightPx],
  );

  return (
    <BaseMapPane
      accessibilityLabel="Alignment preview"
      overlays={overlays}
      markers={markers}
      cameraRequest={cameraRequest}
      onMarkerPress={(markerId) => onPointPress?.(Number(markerId))}
    />
  );
}
