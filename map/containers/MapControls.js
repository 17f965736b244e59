import { StyleSheet, View } from 'react-native';

import { spacing } from '../../ui/theme.js';
import MapHeader from '../components/MapHeader.js';
import LocateButton from './LocateButton.js';
import MapButtonColumn from './MapButtonColumn.js';
import MapNotices from './MapNotices.js';

// The search field, four buttons and the locate button, with their gaps.
const FULL_CONTROLS_HEIGHT = 348;

/** Everything that floats above the panel. On a small phone, an open sheet displaces some of it. */
export default function MapControls({ camera, interaction, layout, isSearching, onSearchPress }) {
  const { navigationTarget, selection, ruler, hasSheet, openRuler } = interaction;
  const { mapHeight, controlsTop, panelHeight } = layout;
  const isCompact = hasSheet && mapHeight - controlsTop - panelHeight < FULL_CONTROLS_HEIGHT;

  return (
    <View style={[styles.frame, { top: controlsTop, bottom: panelHeight }]}>
      <MapHeader helpPage={ruler ? 'tools' : 'map'} onSearchPress={onSearchPress} />
      <View style={styles.columns}>
        <MapNotices
          navigationTarget={navigationTarget}
          hasSheet={hasSheet}
          isCompact={isCompact}
          isSearching={isSearching}
          onHeightChange={layout.onNoticesHeightChange}
        />
        <MapButtonColumn
          camera={camera}
          selectedWaypointId={selection.waypoint?.id}
          isCompact={isCompact}
          onOpenRuler={openRuler}
        />
      </View>
      <View style={styles.locate}>
        <LocateButton camera={camera} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.mapEdge,
    right: spacing.mapEdge,
    gap: spacing.medium,
    pointerEvents: 'box-none',
  },
  columns: { flexDirection: 'row', gap: spacing.small, pointerEvents: 'box-none' },
  locate: { position: 'absolute', right: 0, bottom: spacing.medium },
});
