import { Platform } from 'react-native';

import { subscribeToField } from '../../../dev/fakes/createDeviceState.js';
import { getPhoneState, mockPhone } from './mockPhone.js';

export const Accuracy = { BestForNavigation: 6 };

const UNKNOWN_VALUE = Platform.select({ ios: -1, android: 0 });

export async function getForegroundPermissionsAsync() {
  const { permission, canAskAgain, isApproximate } = getPhoneState().locationAccess;
  const granted = permission === 'granted';
  const androidAccuracy = isApproximate ? 'coarse' : 'fine';
  const details = Platform.select({
    // iOS reports reduced accuracy for an app without permission.
    ios: { ios: { accuracy: isApproximate || !granted ? 'reduced' : 'full' } },
    android: { android: { accuracy: granted ? androidAccuracy : 'none' } },
  });
  return { status: permission, granted, canAskAgain, ...details };
}

export async function requestForegroundPermissionsAsync() {
  const access = getPhoneState().locationAccess;
  const permission = access.permission === 'undetermined' ? access.promptAnswer : access.permission;
  mockPhone.deviceState.setState({ locationAccess: { ...access, permission } });
  return getForegroundPermissionsAsync();
}

export async function hasServicesEnabledAsync() {
  return getPhoneState().locationAccess.isServiceEnabled;
}

function watchField(fieldName, onValue, onError) {
  mockPhone.reportLocationError = onError;
  return { remove: subscribeToField(mockPhone.deviceState, fieldName, onValue) };
}

export async function watchPositionAsync(options, onLocation, onError) {
  if (getPhoneState().locationAccess.permission !== 'granted') {
    throw new Error('Not authorized to use location services');
  }
  let lastPosition = null;
  function reportPosition(position) {
    const { lat, lon, accuracyM, courseDeg = UNKNOWN_VALUE, speedMps = UNKNOWN_VALUE } = position;
    const hasMoved = lat !== lastPosition?.lat || lon !== lastPosition?.lon;
    if (!hasMoved && options.distanceInterval !== 0) return;
    lastPosition = position;
    const coords = { latitude: lat, longitude: lon, accuracy: accuracyM };
    onLocation({
      coords: { ...coords, heading: courseDeg, speed: speedMps, ...mockPhone.nativeOverrides },
      timestamp: Date.now() - (position.ageMs ?? 0),
    });
  }
  return watchField('position', reportPosition, onError);
}

export async function watchHeadingAsync(onHeading, onError) {
  function reportHeading({ headingDeg, accuracy, trueHeadingDeg = headingDeg }) {
    const trueHeading = trueHeadingDeg ?? -1;
    onHeading({ trueHeading, magHeading: headingDeg, accuracy, ...mockPhone.nativeOverrides });
  }
  return watchField('heading', reportHeading, onError);
}
