import { useMemo } from 'react';

import Crosshair from '../components/Crosshair.js';
import ImagePane from '../components/ImagePane.js';
import { usePaneCamera } from '../hooks/usePaneCamera.js';
import {
  clampToImage,
  createPointMarkers,
  getPointLabel,
  hasSide,
} from '../services/controlPoints.js';
import { createImageCamera } from '../services/pickCameras.js';

/** The upper pane of the wizard. It has the crosshair during a step on the image. */
export default function ImagePickPane({ overlay, points, step, ...paneProps }) {
  const { pointIndex } = step;
  const isActive = step.side === 'image';
  const [cameraRequest, requestCamera] = usePaneCamera(step, (isFirstStep) => {
    // The user has then centred the point already, at a zoom of their choice.
    const isJustPicked = !isFirstStep && !isActive && !hasSide(points[pointIndex], 'map');
    return isJustPicked ? null : createImageCamera(points[pointIndex], overlay);
  });
  const markers = useMemo(
    () => createPointMarkers(points, 'image', { hiddenIndex: isActive ? pointIndex : undefined }),
    [points, pointIndex, isActive],
  );

  function handleTap(point) {
    requestCamera({ center: clampToImage(point, overlay), isAnimated: true });
  }

  return (
    <ImagePane
      overlay={overlay}
      markers={markers}
      cameraRequest={cameraRequest}
      onTap={handleTap}
      {...paneProps}
    >
      {isActive && <Crosshair label={getPointLabel(pointIndex)} />}
    </ImagePane>
  );
}
