import { createStore } from 'zustand/vanilla';

import { START_COORDINATE } from '../sample/samplePark.js';

export const DEFAULT_FREE_BYTE_COUNT = 8e9;

const INITIAL_STATE = {
  position: { ...START_COORDINATE, accuracyM: 5 },
  heading: { headingDeg: 0 },
  locationAccess: {
    permission: 'granted',
    canAskAgain: true,
    isApproximate: false,
    isServiceEnabled: true,
    // The permission that results from prompting while `permission` is 'undetermined'.
    promptAnswer: 'granted',
  },
  cameraAccess: 'granted',
  isConnected: true,
  isForeground: true,
  isSplashScreenVisible: true,
  regionCode: 'CA',
  freeByteCount: DEFAULT_FREE_BYTE_COUNT,
  tileBehavior: 'normal',
  clipboardText: '',
  pickedFiles: [],
  pendingPhoto: null,
  incomingFiles: [],
  sharedItems: [],
  callLog: {
    haptics: [],
    wakeLocks: [],
    openedSettings: [],
    openedUrls: [],
    activeWatches: [],
    unreleasedImages: [],
  },
  webViewTerminationCount: 0,
};

/** The simulated phone: the fake drivers read this store and the controls write it. */
export function createDeviceState() {
  return createStore(() => INITIAL_STATE);
}

/** Calls `onChange` with each new value of the field `fieldName`. */
export function subscribeToField(deviceState, fieldName, onChange) {
  return deviceState.subscribe((state, previousState) => {
    if (state[fieldName] !== previousState[fieldName]) onChange(state[fieldName]);
  });
}

export function appendToField(deviceState, fieldName, item) {
  deviceState.setState((state) => ({ [fieldName]: [...state[fieldName], item] }));
}

export function addCallLogEntry(deviceState, listName, entry) {
  deviceState.setState(({ callLog }) => ({
    callLog: { ...callLog, [listName]: [...callLog[listName], entry] },
  }));
}

/** Removes the first occurrence of `entry`. */
export function removeCallLogEntry(deviceState, listName, entry) {
  deviceState.setState(({ callLog }) => {
    const entryIndex = callLog[listName].indexOf(entry);
    const entries = callLog[listName].filter((_, index) => index !== entryIndex);
    return { callLog: { ...callLog, [listName]: entries } };
  });
}
