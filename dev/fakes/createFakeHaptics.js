import { addCallLogEntry } from './createDeviceState.js';

/** @returns {import('../../drivers/driverTypes.js').Haptics} */
export function createFakeHaptics({ deviceState }) {
  return {
    playSelection: async () => addCallLogEntry(deviceState, 'haptics', 'selection'),
    playSuccess: async () => addCallLogEntry(deviceState, 'haptics', 'success'),
  };
}
