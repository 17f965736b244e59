import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useRecords, useRecordStore } from '../../storage/recordHooks.js';
import { findWaypoint } from '../../storage/recordQueries.js';
import { useDialogs } from '../../ui/useDialogs.js';

/**
 * Resolves the route's parameters to a target, which is null once its waypoint has been deleted.
 * A waypoint becomes the navigation target; an unsaved coordinate leaves that setting alone.
 */
export function useCompassTarget({ waypointId, coordinate }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const recordStore = useRecordStore();
  const { showError } = useDialogs();
  const waypoint = useRecords(
    useCallback((state) => findWaypoint(state, waypointId), [waypointId]),
  );
  const target = waypointId ? waypoint : coordinate;

  useEffect(() => {
    const selectTarget = (state) =>
      state.settings.navTargetId !== waypointId && findWaypoint(state, waypointId)
        ? { settings: { navTargetId: waypointId } }
        : null;
    if (waypointId) recordStore.commit(selectTarget).catch(showError);
  }, [recordStore, showError, waypointId]);

  // goBack closes the top screen, which is the editor while that deletes the waypoint.
  useEffect(() => {
    if (!target && isFocused) navigation.goBack();
  }, [isFocused, navigation, target]);

  async function stopNavigating() {
    if (recordStore.getState().settings.navTargetId === waypointId) {
      await recordStore.updateSettings({ navTargetId: null });
    }
    navigation.goBack();
  }

  return { target, stopNavigating };
}
