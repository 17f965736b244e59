import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { computeDistance } from '../../geodesy/greatCircle.js';
import { useLocationService } from '../../location/locationHooks.js';

// Exceeds the drift of a stationary fix, so the order is stable while the user stands still.
const MIN_MOVE_M = 10;
// In a car, every fix would otherwise cancel a long sort before it finishes.
const MIN_INTERVAL_MS = 5000;

function chooseOrigin(origin, position) {
  if (!origin || !position) return position;
  const isRecent = Math.abs(position.timestamp - origin.timestamp) < MIN_INTERVAL_MS;
  return isRecent || computeDistance(origin, position) < MIN_MOVE_M ? origin : position;
}

/** Follows the position in steps while the screen is focused, unless `isFrozen`. */
export function useSortOrigin(isFrozen) {
  const { getPosition, store } = useLocationService();
  const [origin, setOrigin] = useState(getPosition);

  useFocusEffect(
    useCallback(() => {
      if (isFrozen) return undefined;
      const updateOrigin = () => setOrigin((current) => chooseOrigin(current, getPosition()));
      updateOrigin();
      return store.subscribe(updateOrigin);
    }, [isFrozen, getPosition, store]),
  );
  return origin;
}
