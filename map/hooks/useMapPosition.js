import { useMemo } from 'react';

import { useLocationStatus, usePosition } from '../../location/locationHooks.js';

const ORIGIN_LABELS = {
  ready: 'From you',
  approximate: 'From your approximate position',
  stale: 'From your last position',
};

/** @returns {(import('../mapViewTypes.js').MapPosition & { originLabel: string }) | null} */
export function useMapPosition() {
  const position = usePosition();
  const status = useLocationStatus();
  return useMemo(() => {
    if (!position) return null;
    return {
      lat: position.lat,
      lon: position.lon,
      accuracyM: position.accuracyM,
      isStale: status === 'stale',
      isApproximate: status === 'approximate',
      originLabel: ORIGIN_LABELS[status],
    };
  }, [position, status]);
}
