import { subscribeToField } from './createDeviceState.js';

/** @returns {import('../../drivers/driverTypes.js').NetworkMonitor} */
export function createFakeNetworkMonitor({ deviceState }) {
  return {
    subscribe(onChange) {
      onChange(deviceState.getState().isConnected);
      return subscribeToField(deviceState, 'isConnected', onChange);
    },
  };
}
