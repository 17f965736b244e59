import { addCallLogEntry, removeCallLogEntry, subscribeToField } from './createDeviceState.js';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;

function createFix(position, isApproximate) {
  const { lat, lon, accuracyM = 5, courseDeg = null, speedMps = null, ageMs = 0 } = position;
  return {
    lat,
    lon,
    accuracyM: isApproximate ? APPROXIMATE_ACCURACY_M : accuracyM,
    courseDeg,
    speedMps,
    timestamp: Date.now() - ageMs,
  };
}

function createReading({ headingDeg, accuracy = 3, ...overrides }) {
  return { trueHeadingDeg: headingDeg, magneticHeadingDeg: headingDeg, accuracy, ...overrides };
}

/**
 * As on a phone, the fix repeats each second, and the heading is reported only when it changes.
 * @returns {import('../../drivers/driverTypes.js').LocationProvider}
 */
export function createFakeLocationProvider({ deviceState }) {
  const { getState, setState } = deviceState;

  async function getAccess() {
    const { permission, canAskAgain, isApproximate, isServiceEnabled } = getState().locationAccess;
    return { permission, canAskAgain, isApproximate, isServiceEnabled };
  }

  function startWatch(fieldName, reportValue) {
    addCallLogEntry(deviceState, 'activeWatches', fieldName);
    const unsubscribe = subscribeToField(deviceState, fieldName, reportValue);
    reportValue();
    return () => {
      unsubscribe();
      removeCallLogEntry(deviceState, 'activeWatches', fieldName);
    };
  }

  return {
    getAccess,
    async requestAccess() {
      const { locationAccess } = getState();
      if (locationAccess.permission === 'undetermined') {
        setState({
          locationAccess: { ...locationAccess, permission: locationAccess.promptAnswer },
        });
      }
      return getAccess();
    },
    async watchPosition(onFix) {
      if (getState().locationAccess.permission !== 'granted') {
        throw new Error('Not authorized to use location services');
      }
      function reportFix() {
        const { position, locationAccess } = getState();
        const { permission, isServiceEnabled, isApproximate } = locationAccess;
        if (position && permission === 'granted' && isServiceEnabled) {
          onFix(createFix(position, isApproximate));
        }
      }
      const stopWatch = startWatch('position', reportFix);
      const intervalId = setInterval(reportFix, FIX_INTERVAL_MS);
      return () => {
        clearInterval(intervalId);
        stopWatch();
      };
    },
    async watchHeading(onReading) {
      return startWatch('heading', () => {
        const { heading, locationAccess } = getState();
        if (heading && locationAccess.permission === 'granted') onReading(createReading(heading));
      });
    },
  };
}
