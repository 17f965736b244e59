import { addCallLogEntry, subscribeToField } from './createDeviceState.js';

/** @returns {import('../../drivers/driverTypes.js').System} */
export function createFakeSystem({ deviceState }) {
  return {
    openPermissionSettings: async () =>
      addCallLogEntry(deviceState, 'openedSettings', 'permission'),
    openLocationSettings: async () => addCallLogEntry(deviceState, 'openedSettings', 'location'),
    openUrl: async (url) => addCallLogEntry(deviceState, 'openedUrls', url),
    getRegionCode: () => deviceState.getState().regionCode,
    getAppVersion: () => '1.0.0',
    subscribeToForeground: (onChange) => subscribeToField(deviceState, 'isForeground', onChange),
    createUuid: () => crypto.randomUUID(),
    hideSplashScreen: async () => deviceState.setState({ isSplashScreenVisible: false }),
  };
}
