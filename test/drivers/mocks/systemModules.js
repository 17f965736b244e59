// The libraries whose drivers are a call or two each.

import { AppState, Linking, Share } from 'react-native';

import {
  addCallLogEntry,
  appendToField,
  removeCallLogEntry,
  subscribeToField,
} from '../../../dev/fakes/createDeviceState.js';
import { File } from './expoFileSystem.js';
import { getPhoneState, mockPhone } from './mockPhone.js';

const logCall = async (listName, entry) => addCallLogEntry(mockPhone.deviceState, listName, entry);

export const AsyncStorage = {
  getItem: async (key) => mockPhone.storedValues.get(key) ?? null,
  async setItem(key, value) {
    mockPhone.storedValues.set(key, value);
  },
  multiRemove: async (keys) => keys.forEach((key) => mockPhone.storedValues.delete(key)),
  getAllKeys: async () => [...mockPhone.storedValues.keys()],
};

export const clipboardModule = {
  getStringAsync: async () => getPhoneState().clipboardText,
  async setStringAsync(clipboardText) {
    mockPhone.deviceState.setState({ clipboardText });
    return true;
  },
};

export const hapticsModule = {
  NotificationFeedbackType: { Success: 'success' },
  selectionAsync: () => logCall('haptics', 'selection'),
  notificationAsync: (type) => logCall('haptics', type),
};

export const keepAwakeModule = {
  activateKeepAwakeAsync: (tag) => logCall('wakeLocks', tag),
  deactivateKeepAwake: async (tag) => removeCallLogEntry(mockPhone.deviceState, 'wakeLocks', tag),
};

export const sharingModule = {
  async shareAsync(uri, { mimeType, dialogTitle }) {
    const file = new File(uri);
    const item = { name: file.path.split('/').pop(), mimeType, title: dialogTitle };
    appendToField(mockPhone.deviceState, 'sharedItems', { ...item, bytes: await file.bytes() });
  },
};

export const intentLauncherModule = {
  ActivityAction: {
    APPLICATION_DETAILS_SETTINGS: 'permission',
    LOCATION_SOURCE_SETTINGS: 'location',
  },
  async startActivityAsync(action, parameters) {
    if (action === 'permission' && parameters.data !== 'package:org.example.app') {
      throw new Error('No Activity found to handle Intent');
    }
    await logCall('openedSettings', action);
  },
};

export const localizationModule = {
  getLocales: () => [{ regionCode: getPhoneState().regionCode }],
};

export const Constants = {
  expoConfig: { name: 'Groundsheet', version: '1.0.0', android: { package: 'org.example.app' } },
};

export function mockReactNativeModules() {
  jest
    .spyOn(Linking, 'openSettings')
    .mockImplementation(() => logCall('openedSettings', 'permission'));
  jest.spyOn(Linking, 'openURL').mockImplementation((url) => logCall('openedUrls', url));
  jest
    .spyOn(Share, 'share')
    .mockImplementation(async ({ message }) =>
      appendToField(mockPhone.deviceState, 'sharedItems', { text: message }),
    );
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => ({
    remove: subscribeToField(mockPhone.deviceState, 'isForeground', (isForeground) => {
      // iOS passes through this state in both directions.
      listener('inactive');
      listener(isForeground ? 'active' : 'background');
    }),
  }));
}
