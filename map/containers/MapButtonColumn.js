import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import MapButton from '../../ui/MapButton.js';
import { spacing } from '../../ui/theme.js';
import BaseViewButton from '../components/BaseViewButton.js';
import { useCurrentPosition } from '../hooks/useCurrentPosition.js';
import { usePositionMarking } from '../hooks/usePositionMarking.js';
import NorthButton from './NorthButton.js';
import ToolsButton from './ToolsButton.js';

/** With `isCompact` there is room for one button: north on a rotated map, else the base view. */
export default function MapButtonColumn({ camera, selectedWaypointId, isCompact, onOpenRuler }) {
  const markPosition = usePositionMarking(useCurrentPosition());
  const isRotated = useStore(
    camera,
    (state) => state.azimuthDeg !== 0 || state.followMode === 'heading',
  );

  if (isCompact) return isRotated ? <NorthButton camera={camera} /> : <BaseViewButton />;
  return (
    <View style={styles.column}>
      <BaseViewButton />
      <MapButton icon="add-circle-outline" label="Mark my position" onPress={markPosition} />
      <ToolsButton selectedWaypointId={selectedWaypointId} onOpenRuler={onOpenRuler} />
      {isRotated && <NorthButton camera={camera} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.small, pointerEvents: 'box-none' },
});
