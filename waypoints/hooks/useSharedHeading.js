import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useLocationService } from '../../location/locationHooks.js';

/** Returns the heading as a shared value, which turns arrows without a render; 0 when unknown. */
export function useSharedHeading() {
  const { headingStore } = useLocationService();
  const sharedHeadingDeg = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      const updateHeading = ({ headingDeg }) => sharedHeadingDeg.set(headingDeg ?? 0);
      updateHeading(headingStore.getState());
      return headingStore.subscribe(updateHeading);
    }, [headingStore, sharedHeadingDeg]),
  );
  return sharedHeadingDeg;
}
