import NetInfo from '@react-native-community/netinfo';

/** @returns {import('../driverTypes.js').NetworkMonitor} */
export function createNetworkMonitor() {
  // By default the library polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
