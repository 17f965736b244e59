import { StyleSheet, View } from 'react-native';

import MapButton from '../../ui/MapButton.js';
import { spacing } from '../../ui/theme.js';
import BaseMapOfflineNotice from '../components/BaseMapOfflineNotice.js';
import BaseViewButton from '../components/BaseViewButton.js';
import MapHeader from '../components/MapHeader.js';
import { useCurrentPosition } from '../hooks/useCurrentPosition.js';
import { usePositionMarking } from '../hooks/usePositionMarking.js';
import LocateButton from './LocateButton.js';
import LocationNotice from './LocationNotice.js';
import NavigationCard from './NavigationCard.js';
import NorthButton from './NorthButton.js';
import ToolsButton from './ToolsButton.js';

// The search field, four buttons and the locate button, with their gaps.
const FULL_CONTROLS_HEIGHT = 348;

/** Everything that floats above the panel. On a small phone, an open sheet displaces some of it. */
export default function MapControls({ camera, interaction, layout, onSearchPress }) {
  const { navigationTarget, selection, ruler, hasSheet, openRuler } = interaction;
  const { mapHeight, controlsTop, panelHeight } = layout;
  const markPosition = usePositionMarking(useCurrentPosition());
  const isCompact = hasSheet && mapHeight - controlsTop - panelHeight < FULL_CONTROLS_HEIGHT;

  return (
    <View style={[styles.frame, { top: controlsTop, bottom: panelHeight }]}>
      <MapHeader helpPage={ruler ? 'tools' : 'map'} onSearchPress={onSearchPress} />
      <View style={styles.columns}>
        <View style={styles.notices}>
          {navigationTarget && <NavigationCard target={navigationTarget} />}
          <BaseMapOfflineNotice />
          <LocationNotice isCompact={hasSheet} />
        </View>
        <View style={[styles.buttons, isCompact && styles.buttonRow]}>
          <BaseViewButton />
          {!isCompact && (
            <>
              <MapButton
                icon="add-circle-outline"
                label="Mark my position"
                onPress={markPosition}
              />
              <ToolsButton selectedWaypointId={selection.waypoint?.id} onOpenRuler={openRuler} />
            </>
          )}
          <NorthButton camera={camera} />
        </View>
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
  notices: { flex: 1, alignItems: 'flex-start', gap: spacing.small, pointerEvents: 'box-none' },
  buttons: { gap: spacing.small, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row-reverse' },
  locate: { position: 'absolute', right: 0, bottom: spacing.medium },
});
