import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { computeDistance } from '../../geodesy/greatCircle.js';
import { useLocationService } from '../../location/locationHooks.js';

// More than a stationary fix wanders, so the order holds while the user stands still.
const MIN_MOVE_M = 10;

function chooseOrigin(origin, position) {
  const isNear = origin && position && computeDistance(origin, position) < MIN_MOVE_M;
  return isNear ? origin : position;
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
