import { addCallLogEntry, removeCallLogEntry } from './createDeviceState.js';

/**
 * The call log's `wakeLocks` lists the tags that are held.
 * @returns {import('../../drivers/driverTypes.js').WakeLock}
 */
export function createFakeWakeLock({ deviceState }) {
  return {
    acquire: async (tag) => addCallLogEntry(deviceState, 'wakeLocks', tag),
    release: async (tag) => removeCallLogEntry(deviceState, 'wakeLocks', tag),
  };
}
