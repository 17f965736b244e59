import { createDeviceControls } from '../../dev/fakes/createDeviceControls.js';
import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';
import { createDeviceDrivers } from '../../drivers/device/createDeviceDrivers.js';
import { deliverFile } from './mocks/expoLinking.js';
import { mockPhone, resetMockPhone } from './mocks/mockPhone.js';
import { mockReactNativeModules } from './mocks/systemModules.js';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./mocks/systemModules.js').AsyncStorage,
);
jest.mock('@react-native-community/netinfo', () => require('./mocks/networkModules.js').NetInfo);
jest.mock('expo-clipboard', () => require('./mocks/systemModules.js').clipboardModule);
jest.mock('expo-constants', () => require('./mocks/systemModules.js').Constants);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-document-picker', () => require('./mocks/expoPickers.js'));
jest.mock('expo-file-system', () => require('./mocks/expoFileSystem.js'));
jest.mock('expo-file-system/legacy', () => require('./mocks/expoFileSystem.js').legacyModule);
jest.mock('expo-haptics', () => require('./mocks/systemModules.js').hapticsModule);
jest.mock('expo-image', () => require('./mocks/expoImages.js'));
jest.mock('expo-image-manipulator', () => require('./mocks/expoImages.js'));
jest.mock('expo-image-picker', () => require('./mocks/expoPickers.js'));
jest.mock('expo-intent-launcher', () => require('./mocks/systemModules.js').intentLauncherModule);
jest.mock('expo-keep-awake', () => require('./mocks/systemModules.js').keepAwakeModule);
jest.mock('expo-linking', () => require('./mocks/expoLinking.js'));
jest.mock('expo-localization', () => require('./mocks/systemModules.js').localizationModule);
jest.mock('expo-location', () => require('./mocks/expoLocation.js'));
jest.mock('expo-sharing', () => require('./mocks/systemModules.js').sharingModule);
jest.mock('expo/fetch', () => require('./mocks/networkModules.js'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

/** The device drivers over mocks of the native libraries, with the fake drivers' controls. */
export function createMockedDeviceDrivers() {
  resetMockPhone();
  mockReactNativeModules();
  const controls = {
    ...createDeviceControls(mockPhone.deviceState),
    sendIncomingFile: deliverFile,
  };
  return { drivers: createDeviceDrivers(), controls };
}

/** For `describe.each`: a contract test runs the same assertions over both implementations. */
export const DRIVER_IMPLEMENTATIONS = [
  ['fake', createFakeDrivers],
  ['device', createMockedDeviceDrivers],
];
