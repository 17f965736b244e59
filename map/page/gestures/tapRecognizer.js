import { measurePlaneDistance } from '../../../geodesy/fitting/planeGeometry.js';

const DOUBLE_TAP_INTERVAL_MS = 250;
const DOUBLE_TAP_DISTANCE_PX = 32;

/** Tells single taps from double taps. A tap is any object with a `screenPoint`. */
export function createTapRecognizer({ onTap, onDoubleTap }) {
  let pendingTap = null;
  let timeoutId = null;

  function flushTap() {
    clearTimeout(timeoutId);
    if (pendingTap) onTap(pendingTap);
    pendingTap = null;
  }

  return {
    /** A press near the pending tap holds it back until the press ends. */
    handlePress(screenPoint) {
      if (!pendingTap) return;
      if (measurePlaneDistance(pendingTap.screenPoint, screenPoint) > DOUBLE_TAP_DISTANCE_PX)
        flushTap();
      else clearTimeout(timeoutId);
    },

    handleTap(tap) {
      if (pendingTap) {
        pendingTap = null;
        onDoubleTap(tap);
      } else {
        pendingTap = tap;
        timeoutId = setTimeout(flushTap, DOUBLE_TAP_INTERVAL_MS);
      }
    },

    cancelTap() {
      pendingTap = null;
    },
  };
}
