import { emitEvent, postMessage } from './appChannel.js';
import { createCamera } from './camera.js';
import { appendElement } from './dom.js';
import { attachMapGestures } from './gestures/mapGestures.js';
import { createBaseLayer } from './layers/baseLayer.js';
import { createImageLayer } from './layers/imageLayer.js';
import { createLegendLayer } from './layers/legendLayer.js';
import { createLineLayer } from './layers/lineLayer.js';
import { createMarkerLayer } from './layers/markerLayer.js';
import { createOverlayLayer } from './layers/overlayLayer.js';
import { createPositionAreaLayer, createPositionDotLayer } from './layers/positionLayer.js';
import { createWaypointLayer } from './layers/waypointLayer.js';
import { createDrawThrottle } from './pyramid/imageLoading.js';
import { createImageSpace, MAP_SPACE } from './spaces.js';

/** Bottom first. */
const LAYER_FACTORIES = {
  map: [
    createBaseLayer,
    createOverlayLayer,
    createLineLayer,
    createPositionAreaLayer,
    createWaypointLayer,
    createPositionDotLayer,
    createLegendLayer,
    createMarkerLayer,
  ],
  image: [createImageLayer, createLineLayer, createMarkerLayer],
};

/** Joins the camera, the gestures and the layers. Every layer is drawn in the same frame. */
export function createScene({ props, size, tileLoader, waypointIndex }) {
  const element = appendElement(document.body, 'main', `scene ${props.mode}`);
  let isFrameRequested = false;
  let wasMoving = false;
  let reportedCameraJson = null;

  function requestRender() {
    if (!isFrameRequested) requestAnimationFrame(renderFrame);
    isFrameRequested = true;
    element.ariaBusy = 'true';
  }

  const space = props.mode === 'image' ? createImageSpace(props.image) : MAP_SPACE;
  const { padding, azimuthDeg } = props;
  const camera = createCamera({ space, size, padding, azimuthDeg, onChange: requestRender });
  const getProps = () => props;
  const waitForDrawSlot = createDrawThrottle(camera);
  const context = { camera, requestRender, waitForDrawSlot, getProps, tileLoader, waypointIndex };
  const layers = LAYER_FACTORIES[props.mode].map((createLayer) => createLayer(element, context));
  attachMapGestures(element, { camera, getProps, emitEvent });

  function reportCamera(viewport) {
    const description = viewport.describeCamera();
    const json = JSON.stringify(description);
    if (json !== reportedCameraJson) postMessage({ type: 'cameraChange', camera: description });
    reportedCameraJson = json;
  }

  function renderFrame() {
    isFrameRequested = false;
    camera.advance();
    const [isMoving, isTurning] = [camera.isMoving(), camera.isTurning()];
    const viewport = { ...camera.getViewport(), isMoving, isTurning };
    layers.forEach((layer) => layer.render(viewport, props));
    if (!isMoving && (wasMoving || !isTurning)) reportCamera(viewport);
    wasMoving = isMoving;
    element.ariaBusy = String(isMoving || isFrameRequested);
  }

  return {
    camera,
    requestRender,

    updateProps(changedProps) {
      props = { ...props, ...changedProps };
      if ('padding' in changedProps) camera.setPadding(props.padding);
      if ('azimuthDeg' in changedProps) camera.turnTo(props.azimuthDeg);
      requestRender();
    },
  };
}
