import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useHeadingState } from '../../location/locationHooks.js';
import { useRecords, useSetting } from '../../storage/recordHooks.js';
import { useMapPosition } from '../hooks/useMapPosition.js';
import { listLines, listMarkers } from '../services/mapAnnotations.js';

/** MapView with everything that changes often: a fix or a heading re-renders this, not the tab. */
export default function LiveMapView({ camera, interaction, ...mapViewProps }) {
  const { MapView } = useDrivers();
  const { cameraRequest, azimuthDeg, followMode } = useStore(camera);
  const position = useMapPosition();
  // The compass screen keeps the sensor running above this one.
  const isFocused = useIsFocused();
  const headingDeg = useHeadingState((state) => (isFocused ? state.headingDeg : null));
  const baseView = useSetting('baseView');
  const units = useSetting('units');
  const hiddenGroups = useSetting('hiddenGroups');
  const waypoints = useRecords((state) => state.waypoints);

  useEffect(() => camera.receivePosition(position), [camera, position]);
  useEffect(() => camera.receiveHeading(headingDeg), [camera, headingDeg, followMode]);

  const { ruler, navigationTarget, mapHandlers } = interaction;
  const { spot, waypoint, referenceWaypoint } = interaction.selection;
  const selectedPoint = spot ?? waypoint;
  const markers = useMemo(() => listMarkers({ ruler, spot }), [ruler, spot]);
  const lines = useMemo(
    () => listLines({ ruler, position, selectedPoint, referenceWaypoint, navigationTarget }),
    [ruler, position, selectedPoint, referenceWaypoint, navigationTarget],
  );

  return (
    <MapView
      accessibilityLabel="Map view"
      baseView={baseView}
      units={units}
      cameraRequest={cameraRequest}
      azimuthDeg={azimuthDeg}
      isRotationEnabled
      position={position}
      headingDeg={headingDeg}
      waypoints={waypoints}
      hiddenGroups={hiddenGroups}
      selectedWaypointId={(waypoint ?? referenceWaypoint ?? navigationTarget)?.id ?? null}
      markers={markers}
      lines={lines}
      onUserPan={camera.stopFollowing}
      onAzimuthChange={camera.setAzimuth}
      style={styles.map}
      {...mapHandlers}
      {...mapViewProps}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
