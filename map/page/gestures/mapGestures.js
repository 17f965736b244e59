import { measurePlaneDistance } from '../../../geodesy/fitting/planeGeometry.js';
import { startManipulation } from './manipulation.js';
import { getScreenPoint, TAP_SLOP_PX } from './pointerEvents.js';
import { createTapRecognizer } from './tapRecognizer.js';
import { createVelocityTracker } from './velocityTracker.js';

const LONG_PRESS_DURATION_MS = 500;
// A pinch or rotation that keeps the centre this close lets the map go on following the user.
const PINCH_PAN_THRESHOLD_PX = 60;
const WHEEL_PX_PER_ZOOM = 200;
const NO_VELOCITY = { x: 0, y: 0 };

function isControlEvent(event) {
  return Boolean(event.target.closest('button, a'));
}

function attachMouseControls(element, zoomAround) {
  function handleWheel(event) {
    event.preventDefault();
    zoomAround(getScreenPoint(event), -event.deltaY / WHEEL_PX_PER_ZOOM, { isAnimated: false });
  }
  element.addEventListener('wheel', handleWheel, { passive: false });
  element.addEventListener('contextmenu', (event) => event.preventDefault());
}

/** Pan with inertia, pinch, rotation, tap, double tap, long press and wheel. */
export function attachMapGestures(element, { camera, getProps, emitEvent }) {
  const pointsByPointerId = new Map();
  const listPoints = () => [...pointsByPointerId.values()];
  // Lasts from the first finger's press until the next one's.
  let gesture = null;

  function zoomAround(screenPoint, zoomChange, options) {
    emitEvent('onUserPan');
    camera.zoomAround(screenPoint, zoomChange, options);
  }

  const tapRecognizer = createTapRecognizer({
    onTap: ({ point }) => emitEvent('onTap', point),
    onDoubleTap: ({ screenPoint }) => zoomAround(screenPoint, 1, { isAnimated: true }),
  });

  function excludeTap() {
    clearTimeout(gesture.longPressTimeoutId);
    gesture.isTap = false;
    tapRecognizer.cancelTap();
  }

  function startGesture(event) {
    const screenPoint = getScreenPoint(event);
    const viewport = camera.getViewport();
    const [point, startCenter] = [screenPoint, viewport.frame.focus].map(viewport.unprojectPoint);
    const isOnControl = isControlEvent(event);
    gesture = {
      screenPoint,
      point,
      startCenter,
      isOnControl,
      isTap: !camera.stopInertia(),
      controlPointerIds: [],
    };
    tapRecognizer.handlePress(screenPoint);
    if (isOnControl) return;
    gesture.longPressTimeoutId = setTimeout(() => {
      excludeTap();
      // The app opens a screen over the page, which then may never see this finger lift.
      pointsByPointerId.clear();
      emitEvent('onLongPress', point);
    }, LONG_PRESS_DURATION_MS);
  }

  function restartManipulation() {
    gesture.computeAnchor = startManipulation(camera.getViewport(), listPoints(), getProps());
    gesture.velocityTracker = createVelocityTracker();
  }

  function reportPan() {
    const viewport = camera.getViewport();
    const driftPx = measurePlaneDistance(
      viewport.projectPoint(gesture.startCenter),
      viewport.frame.focus,
    );
    if (gesture.hasPanned || (gesture.hasPinched && driftPx < PINCH_PAN_THRESHOLD_PX)) return;
    gesture.hasPanned = true;
    emitEvent('onUserPan');
  }

  function handlePointerDown(event) {
    // A first finger with others still listed means that their release never reached the page.
    if (event.isPrimary && pointsByPointerId.size > 0) {
      pointsByPointerId.clear();
      excludeTap();
      camera.endGesture(NO_VELOCITY);
    }
    if (event.button !== 0 || pointsByPointerId.size === 2) return;
    pointsByPointerId.set(event.pointerId, getScreenPoint(event));
    if (pointsByPointerId.size === 1) {
      startGesture(event);
    } else {
      excludeTap();
      gesture.hasPinched = true;
    }
    if (isControlEvent(event)) gesture.controlPointerIds.push(event.pointerId);
    restartManipulation();
  }

  function handlePointerMove(event) {
    if (!pointsByPointerId.has(event.pointerId)) return;
    const screenPoint = getScreenPoint(event);
    pointsByPointerId.set(event.pointerId, screenPoint);
    const isWithinSlop = measurePlaneDistance(gesture.screenPoint, screenPoint) < TAP_SLOP_PX;
    if (!gesture.hasMoved && !gesture.hasPinched && isWithinSlop) return;
    gesture.hasMoved = true;
    // A pin can be removed during the gesture, and the events of the finger on it would be lost.
    for (const pointerId of gesture.controlPointerIds.splice(0)) {
      if (pointsByPointerId.has(pointerId)) element.setPointerCapture(pointerId);
    }
    excludeTap();
    gesture.velocityTracker.addSample(screenPoint, event.timeStamp);
    const anchor = gesture.computeAnchor(listPoints());
    camera.followGesture(anchor);
    reportPan();
    if ('azimuthDeg' in anchor) emitEvent('onAzimuthChange', anchor.azimuthDeg);
  }

  function handlePointerEnd(event) {
    if (!pointsByPointerId.delete(event.pointerId)) return;
    if (pointsByPointerId.size > 0) return restartManipulation();
    clearTimeout(gesture.longPressTimeoutId);
    const isRelease = event.type === 'pointerup';
    if (gesture.hasMoved) {
      const hasInertia = isRelease && !gesture.hasPinched;
      camera.endGesture(
        hasInertia ? gesture.velocityTracker.measureVelocity(event.timeStamp) : NO_VELOCITY,
      );
    }
    if (isRelease && gesture.isTap && !gesture.isOnControl) tapRecognizer.handleTap(gesture);
    else tapRecognizer.cancelTap();
  }

  element.addEventListener('pointerdown', handlePointerDown);
  window.addEventListener('pointermove', handlePointerMove);
  window.addEventListener('pointerup', handlePointerEnd);
  window.addEventListener('pointercancel', handlePointerEnd);
  attachMouseControls(element, zoomAround);
}
