import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';
import { useStore } from 'zustand';

export const LocationServiceContext = createContext(null);

/** Returns the location service without subscribing to it. */
export function useLocationService() {
  return useContext(LocationServiceContext);
}

/** Runs the sensors while the calling screen is focused and the app is in the foreground. */
export function useLocationTracking({ hasHeading = false } = {}) {
  const { startTracking } = useLocationService();
  useFocusEffect(useCallback(() => startTracking({ hasHeading }), [startTracking, hasHeading]));
}

/**
 * A stale position is kept; the position is null before the first fix and without access.
 * @returns {import('./locationStatus.js').Position | null}
 */
export function usePosition() {
  return useStore(useLocationService().store, (state) => state.position);
}

/** @returns {import('./locationStatus.js').LocationStatus} */
export function useLocationStatus() {
  return useStore(useLocationService().store, (state) => state.status);
}

/** @param {(state: import('./createHeadingTracker.js').HeadingState) => unknown} selector */
export function useHeadingState(selector) {
  return useStore(useLocationService().headingStore, selector);
}

/** Changes up to 20 times a second: call it in the smallest component that shows the heading. */
export function useHeadingDeg() {
  return useHeadingState((state) => state.headingDeg);
}
