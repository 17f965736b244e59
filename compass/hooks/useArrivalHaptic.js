import { useEffect, useRef } from 'react';
import { useDrivers } from '../../drivers/DriversContext.js';

/** Plays one haptic for each arrival. */
export function useArrivalHaptic(guidance) {
  const { haptics } = useDrivers();
  const hasPlayedRef = useRef(false);
  const { hasArrived, hasDeparted } = guidance ?? {};

  useEffect(() => {
    if (hasDeparted) hasPlayedRef.current = false;
    if (!hasArrived || hasPlayedRef.current) return;
    hasPlayedRef.current = true;
    haptics.playSuccess().catch((error) => console.warn('The arrival haptic failed.', error));
  }, [haptics, hasArrived, hasDeparted]);
}
