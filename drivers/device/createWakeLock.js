import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** @returns {import('../driverTypes.js').WakeLock} */
export function createWakeLock() {
  return { acquire: activateKeepAwakeAsync, release: deactivateKeepAwake };
}
