import { createStore } from 'zustand/vanilla';
import { createHeadingTracker } from './createHeadingTracker.js';
import { createSensorWatch } from './createSensorWatch.js';
import { createPosition, deriveLocationStatus, findAccessProblem } from './locationStatus.js';

// Neither system reports a change of access, and Android's quick settings switch location off
// without sending the app to the background. The same timer ages the fix and restarts a watch that
// has failed.
const RECHECK_INTERVAL_MS = 2000;

/**
 * Owns the position, the heading and the permission state. The sensors run while the app is in the
 * foreground and at least one caller of `startTracking` has not stopped.
 */
export function createLocationService({ locationProvider, system }) {
  const store = createStore(() => ({ access: null, position: null, status: 'searching' }));
  const headingTracker = createHeadingTracker(locationProvider);
  const positionWatch = createSensorWatch({
    startWatch: locationProvider.watchPosition,
    onValue: handleFix,
    onError: (error) => console.warn('The position watch failed and will restart.', error),
  });
  const requests = new Set();
  let isForeground = true;
  let recheckIntervalId = null;

  function updateState(change) {
    const { access, position: lastPosition } = { ...store.getState(), ...change };
    const position = findAccessProblem(access) ? null : lastPosition;
    store.setState({
      access,
      position,
      status: deriveLocationStatus(access, position, Date.now()),
    });
  }

  function handleFix(fix) {
    // Android gives every fix an accuracy, and iOS omits it to mark the coordinates as invalid.
    if (fix.accuracyM === null) return;
    const position = createPosition(fix);
    updateState({ position });
    const hasUsableCourse = store.getState().status === 'ready';
    headingTracker.setPosition(hasUsableCourse ? position : { ...position, headingDeg: null });
  }

  function isTracking() {
    return isForeground && requests.size > 0;
  }

  function updateSensors() {
    const { access } = store.getState();
    const canWatch = isTracking() && access !== null && !findAccessProblem(access);
    positionWatch.setEnabled(canWatch);
    headingTracker.setEnabled(canWatch && [...requests].some((request) => request.hasHeading));
  }

  function applyAccess(access) {
    // A fix taken under the approximate permission must not pass for a precise one.
    const isPrecisionRaised = store.getState().access?.isApproximate && !access.isApproximate;
    updateState(isPrecisionRaised ? { access, position: null } : { access });
    updateSensors();
    return store.getState().status;
  }

  async function refreshAccess() {
    return applyAccess(await locationProvider.getAccess());
  }

  function recheckAccess() {
    updateState({});
    refreshAccess().catch((error) => console.warn('Reading the location access failed.', error));
  }

  function updateTracking() {
    if (!isTracking()) {
      clearInterval(recheckIntervalId);
      recheckIntervalId = null;
      updateSensors();
    } else if (recheckIntervalId === null) {
      // The sensors start once the access is known: it can have changed while they were off.
      recheckIntervalId = setInterval(recheckAccess, RECHECK_INTERVAL_MS);
      recheckAccess();
    } else {
      updateSensors();
    }
  }

  return {
    store,
    headingStore: headingTracker.store,
    getPosition: () => store.getState().position,
    /** Reads the current access. Resolves to the resulting status. */
    refreshAccess,
    /** Shows the system's prompt, if it still offers one. Resolves to the resulting status. */
    requestAccess: async () => applyAccess(await locationProvider.requestAccess()),

    /** Returns the function that withdraws the request. */
    startTracking({ hasHeading = false } = {}) {
      const request = { hasHeading };
      requests.add(request);
      updateTracking();
      return () => {
        requests.delete(request);
        // Deferred, so that the sensors keep running when the next screen requests them at once.
        Promise.resolve().then(updateTracking);
      };
    },

    /** Returns the function that stops following the foreground state. */
    followForeground: () =>
      system.subscribeToForeground((isNowForeground) => {
        isForeground = isNowForeground;
        updateTracking();
      }),
  };
}
