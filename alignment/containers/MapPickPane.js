import { useMemo } from 'react';

import { useRecords, useSetting } from '../../storage/recordHooks.js';
import { findWaypoint } from '../../storage/recordQueries.js';
import MapButton from '../../ui/MapButton.js';
import BaseMapPane from '../components/BaseMapPane.js';
import CoordinateSourceChips, { CHIP_ROW_HEIGHT } from '../components/CoordinateSourceChips.js';
import Crosshair from '../components/Crosshair.js';
import { createPointMarkers, getPointLabel } from '../services/controlPoints.js';

const PADDING = { top: 0, bottom: CHIP_ROW_HEIGHT };

/** The lower pane of the wizard. It has the crosshair during a step on the map. */
export default function MapPickPane({ points, step, onCenter, onSearch, onPick, ...paneProps }) {
  const waypoints = useRecords((state) => state.waypoints);
  const hiddenGroups = useSetting('hiddenGroups');
  const { pointIndex } = step;
  const isActive = step.side === 'map';
  const pointLabel = getPointLabel(pointIndex);
  const markers = useMemo(
    () => createPointMarkers(points, 'map', { hiddenIndex: isActive ? pointIndex : undefined }),
    [points, pointIndex, isActive],
  );

  return (
    <BaseMapPane
      accessibilityLabel="Map to match"
      padding={isActive ? PADDING : undefined}
      markers={markers}
      waypoints={waypoints}
      hiddenGroups={hiddenGroups}
      onTap={onCenter}
      onWaypointPress={(waypointId) => onCenter(findWaypoint({ waypoints }, waypointId))}
      onMarkerPress={(markerId) => onCenter(points[Number(markerId)])}
      buttons={<MapButton icon="search" label="Search" onPress={onSearch} />}
      {...paneProps}
    >
      {isActive && <Crosshair label={pointLabel} bottomInset={CHIP_ROW_HEIGHT} />}
      {isActive && <CoordinateSourceChips pointLabel={pointLabel} onPick={onPick} />}
    </BaseMapPane>
  );
}
