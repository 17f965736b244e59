import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useRecordStore, useSetting } from '../../storage/recordHooks.js';
import { findWaypoint } from '../../storage/recordQueries.js';
import { useAsyncAction } from '../../ui/useAsyncAction.js';
import {
  addRulerPoint,
  EMPTY_RULER,
  moveRulerPoint,
  setRulerClosed,
} from '../services/rulerState.js';
import { useMapSelection } from './useMapSelection.js';
import { useWaypoint } from './useWaypoint.js';

/**
 * What touching the map means: it selects a spot or a pin, or edits the ruler while that is open.
 * `ruler` is null while it is closed. A ruler marker's id is the index of its point.
 */
export function useMapInteraction(camera) {
  const navigation = useNavigation();
  const recordStore = useRecordStore();
  const { haptics } = useDrivers();
  const navigationTarget = useWaypoint(useSetting('navTargetId'));
  const selection = useMapSelection(navigationTarget);
  const [ruler, setRuler] = useState(null);
  const playHaptic = useAsyncAction(haptics.playSelection);

  const changeRuler = (change) => setRuler((current) => current && change(current));

  function addPoint(point) {
    changeRuler((current) => addRulerPoint(current, point));
    playHaptic();
  }

  const mapHandlers = {
    onTap(point) {
      camera.keepView();
      if (ruler) addPoint(point);
      else selection.selectSpot(point);
    },
    onWaypointPress(id) {
      camera.keepView();
      const waypoint = findWaypoint(recordStore.getState(), id);
      if (ruler && waypoint) addPoint(waypoint);
      else selection.selectWaypoint(id);
    },
    onLongPress(coordinate) {
      camera.keepView();
      playHaptic();
      navigation.navigate('WaypointEdit', { coordinate });
    },
    onMarkerPress(id) {
      if (id === '0') changeRuler((current) => setRulerClosed(current, true));
    },
    onMarkerDrag(id, point, details) {
      camera.stopFollowing();
      changeRuler((current) => moveRulerPoint(current, Number(id), point, details));
    },
  };

  function openRuler() {
    const firstPoint = selection.spot ?? selection.waypoint;
    setRuler(
      (current) => current ?? (firstPoint ? addRulerPoint(EMPTY_RULER, firstPoint) : EMPTY_RULER),
    );
    selection.clearSelection();
  }

  function closeSheet() {
    camera.keepView();
    setRuler(null);
    selection.clearSelection();
  }

  const hasSheet = Boolean(ruler ?? selection.spot ?? selection.waypoint);
  return {
    navigationTarget,
    selection,
    ruler,
    hasSheet,
    changeRuler,
    openRuler,
    closeSheet,
    mapHandlers,
  };
}
