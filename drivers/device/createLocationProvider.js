import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { wrapDegrees } from '../../geodesy/angles.js';

const WATCH_OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  // Otherwise a phone that stands still reports nothing, and its fix looks stale.
  distanceInterval: 0,
  // Android's dialog asks for network location, which GPS does not need, on every start.
  mayShowUserSettingsDialog: false,
};
const UNKNOWN_TRUE_HEADING = -1;

async function describeAccess({ status, granted, canAskAgain, android, ios }) {
  return {
    permission: status,
    canAskAgain,
    isApproximate: granted && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'),
    isServiceEnabled: await hasServicesEnabledAsync(),
  };
}

// An unknown value is negative on iOS and 0 on Android, so a course counts only while moving.
function convertFix({ coords, timestamp }) {
  const { latitude, longitude, accuracy, heading, speed } = coords;
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy > 0 ? accuracy : null,
    courseDeg: speed > 0 && heading >= 0 ? heading : null,
    speedMps: speed >= 0 ? speed : null,
    // Android's is satellite time, against which a fast phone clock makes every fix stale. Its
    // watch delivers no old fix, whereas iOS can start with one and uses the phone's clock.
    timestamp: Platform.OS === 'android' ? Date.now() : timestamp,
  };
}

// Android adds a westerly declination without wrapping, so other negative values are headings.
function convertReading({ trueHeading, magHeading, accuracy }) {
  return {
    trueHeadingDeg: trueHeading === UNKNOWN_TRUE_HEADING ? null : wrapDegrees(trueHeading),
    magneticHeadingDeg: wrapDegrees(magHeading),
    // Android passes on the raw sensor status, which can be SENSOR_STATUS_NO_CONTACT (-1).
    accuracy: Math.max(0, accuracy),
  };
}

/** @returns {import('../driverTypes.js').LocationProvider} */
export function createLocationProvider() {
  return {
    getAccess: async () => describeAccess(await getForegroundPermissionsAsync()),
    requestAccess: async () => describeAccess(await requestForegroundPermissionsAsync()),
    async watchPosition(onFix, onError) {
      const subscription = await watchPositionAsync(
        WATCH_OPTIONS,
        (location) => onFix(convertFix(location)),
        (reason) => onError(new Error(reason)),
      );
      return () => subscription.remove();
    },
    // Android keeps one heading watch: a second call silences the first.
    async watchHeading(onReading, onError) {
      const subscription = await watchHeadingAsync(
        (heading) => onReading(convertReading(heading)),
        (reason) => onError(new Error(reason)),
      );
      return () => subscription.remove();
    },
  };
}
