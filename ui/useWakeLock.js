import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';

import { useDrivers } from '../drivers/DriversContext.js';

/** Keeps the display on while `isEnabled` and the calling screen is focused. */
export function useWakeLock(isEnabled) {
  const { wakeLock } = useDrivers();
  const isFocused = useIsFocused();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;
    const logFailure = (error) => console.warn(`Wake lock with tag ${tag} failed.`, error);
    wakeLock.acquire(tag).catch(logFailure);
    return () => void wakeLock.release(tag).catch(logFailure);
  }, [isEnabled, isFocused, tag, wakeLock]);
}
