import { wrapDegrees } from '../../geodesy/angles.js';
import { createFlight, createInertia, createTurn } from './cameraMotions.js';
import { computeRequestedPose, constrainPose } from './cameraTarget.js';
import { limitToRange } from './planeGeometry.js';
import { computeAnchoredPose, createFrame, createViewport } from './viewport.js';

/** Owns the pose and its motions. `onChange` asks for a frame, in which `advance` is called. */
export function createCamera({ space, size, padding, azimuthDeg, onChange }) {
  let frame = createFrame(size, padding);
  let pose = { center: { x: 0, y: 0 }, zoom: 0, azimuthDeg: wrapDegrees(azimuthDeg) };
  let isGestureActive = false;
  let isGestureRotating = false;
  // A turn runs beside a move, since following the user's heading needs both.
  const motions = new Map();

  const getViewport = () => createViewport(space, frame, pose);

  function updatePose(fields) {
    pose = constrainPose(space, frame, { ...pose, ...fields });
    onChange();
  }

  function startMotion(channel, motion) {
    if (motion) motions.set(channel, { ...motion, startMs: performance.now() });
    else motions.delete(channel);
    onChange();
  }

  function moveTo({ center, zoom }, isAnimated) {
    const flight = isAnimated ? createFlight(pose, { center, zoom }) : null;
    startMotion('move', flight);
    if (!flight) updatePose({ center, zoom });
  }

  function getTargetPose() {
    return Object.assign({ ...pose }, ...[...motions.values()].map((motion) => motion.target));
  }

  function anchorPose(anchor) {
    const zoom = limitToRange(anchor.zoom, space.computeLimits(frame).zoom);
    return constrainPose(space, frame, computeAnchoredPose(frame, { ...pose, ...anchor, zoom }));
  }

  function applyRequest(request) {
    if (isGestureActive || request.fitPoints?.length === 0) return;
    const targetViewport = createViewport(space, frame, getTargetPose());
    moveTo(computeRequestedPose(targetViewport, request), request.isAnimated);
  }

  applyRequest(space.defaultCameraRequest);

  return {
    getViewport,
    applyRequest,
    isMoving: () => isGestureActive || motions.has('move'),
    // Apart from isMoving, because following the user's heading can turn the map without pause.
    isTurning: () => motions.has('turn'),

    setSize(nextSize) {
      size = nextSize;
      frame = createFrame(size, padding);
      updatePose({});
    },

    setPadding(nextPadding) {
      const viewport = getViewport();
      padding = nextPadding;
      frame = createFrame(size, padding);
      updatePose({ center: viewport.unprojectToWorld(frame.focus) });
    },

    // During the rotation gesture the app only echoes bearings that the fingers have already left.
    turnTo(targetDeg) {
      const isChanged = wrapDegrees(targetDeg) !== getTargetPose().azimuthDeg;
      if (isChanged && !isGestureRotating)
        startMotion('turn', createTurn(pose, wrapDegrees(targetDeg)));
    },

    zoomAround(screenPoint, zoomChange, { isAnimated }) {
      const worldPoint = getViewport().unprojectToWorld(screenPoint);
      moveTo(anchorPose({ worldPoint, screenPoint, zoom: pose.zoom + zoomChange }), isAnimated);
    },

    /** Returns whether the camera had inertia. */
    stopInertia() {
      const hasInertia = motions.has('move') && !motions.get('move').target;
      if (hasInertia) startMotion('move', null);
      return hasInertia;
    },

    finishMotions() {
      updatePose(getTargetPose());
      motions.clear();
    },

    /** Draws `anchor.worldPoint` at `anchor.screenPoint`, at the anchor's zoom and bearing. */
    followGesture(anchor) {
      isGestureActive = true;
      motions.delete('move');
      isGestureRotating ||= 'azimuthDeg' in anchor;
      if (isGestureRotating) motions.delete('turn');
      updatePose(anchorPose(anchor));
    },

    endGesture(velocity) {
      isGestureActive = false;
      isGestureRotating = false;
      startMotion('move', createInertia(pose, velocity));
    },

    advance() {
      for (const [channel, motion] of motions) {
        const fraction = Math.min(1, (performance.now() - motion.startMs) / motion.durationMs);
        updatePose((fraction === 1 && motion.target) || motion.computePose(fraction));
        if (fraction === 1) motions.delete(channel);
      }
    },
  };
}
