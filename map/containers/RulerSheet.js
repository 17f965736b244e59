import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWaypointPicker } from '../../location/useWaypointPicker.js';
import { spacing } from '../../ui/theme.js';
import { useAsyncAction } from '../../ui/useAsyncAction.js';
import { useDialogs } from '../../ui/useDialogs.js';
import MapSheet from '../components/MapSheet.js';
import RulerAction from '../components/RulerAction.js';
import RulerLegList from '../components/RulerLegList.js';
import RulerSummary from '../components/RulerSummary.js';
import { useCurrentPosition } from '../hooks/useCurrentPosition.js';
import {
  addRulerPoint,
  measureRulerLegs,
  MIN_OUTLINE_POINT_COUNT,
  setRulerClosed,
  undoRulerStep,
} from '../services/rulerState.js';

/** The area module brings GeographicLib, so it loads when the ruler opens and not at start-up. */
function useAreaModule() {
  const { showError } = useDialogs();
  const [areaModule, setAreaModule] = useState(null);
  useEffect(() => {
    import('../../geodesy/area.js').then(setAreaModule, showError);
  }, [showError]);
  return areaModule;
}

/** `onChange` takes a function from one Ruler to the next. `onPointAdded` gets a point from a list. */
export default function RulerSheet({ ruler, onChange, onPointAdded, onClose, ...sheetProps }) {
  const { points, isClosed } = ruler;
  const { confirm } = useDialogs();
  const pickWaypoint = useWaypointPicker();
  const requireCurrentPosition = useCurrentPosition();
  const areaModule = useAreaModule();
  const { legs, totalM } = useMemo(() => measureRulerLegs(ruler), [ruler]);
  const outline = useMemo(
    () => (isClosed ? areaModule?.measureOutline(points) : null),
    [areaModule, isClosed, points],
  );
  const canFormOutline = points.length >= MIN_OUTLINE_POINT_COUNT;

  function addPoint(point) {
    if (!point) return;
    onChange((current) => addRulerPoint(current, point));
    onPointAdded(point);
  }

  const handleClose = useAsyncAction(async () => {
    const canDiscard =
      !canFormOutline ||
      (await confirm({
        title: 'Discard this measurement?',
        message: `Its ${points.length} points are not saved.`,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep measuring',
        isDestructive: true,
      }));
    if (canDiscard) onClose();
  });

  return (
    <MapSheet
      label="Ruler"
      header={<RulerSummary pointCount={points.length} totalM={totalM} outline={outline} />}
      isSwipeable={false}
      onClose={handleClose}
      {...sheetProps}
    >
      {legs.length > 0 && <RulerLegList legs={legs} />}
      <View style={styles.actions}>
        <RulerAction
          icon="arrow-undo-outline"
          caption="Undo"
          isDisabled={!ruler.previous}
          onPress={() => onChange(undoRulerStep)}
        />
        <RulerAction
          icon="locate-outline"
          caption="My position"
          label="Add my position"
          onPress={async () => addPoint(await requireCurrentPosition())}
        />
        <RulerAction
          icon="location-outline"
          caption="Waypoint"
          label="Add a waypoint"
          onPress={async () => addPoint(await pickWaypoint({ title: 'Add a waypoint' }))}
        />
        <RulerAction
          icon={isClosed ? 'analytics-outline' : 'square-outline'}
          caption={isClosed ? 'Open shape' : 'Close shape'}
          isDisabled={!canFormOutline}
          onPress={() => onChange((current) => setRulerClosed(current, !isClosed))}
        />
      </View>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.medium, flexDirection: 'row', gap: spacing.small },
});
