import { StyleSheet, View } from 'react-native';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useLocationTracking } from '../../location/locationHooks.js';
import BaseMapOfflineNotice from '../../map/components/BaseMapOfflineNotice.js';
import BaseViewButton from '../../map/components/BaseViewButton.js';
import { useMapPosition } from '../../map/hooks/useMapPosition.js';
import { useSetting } from '../../storage/recordHooks.js';
import { spacing } from '../../ui/theme.js';

/** The base map with the position dot, `buttons` and `children`. Other props go to the MapView. */
export default function BaseMapPane({ buttons, style, children, ...mapViewProps }) {
  const { MapView } = useDrivers();
  const baseView = useSetting('baseView');
  const units = useSetting('units');
  const position = useMapPosition();
  useLocationTracking();

  return (
    <View style={[styles.pane, style]}>
      <MapView
        baseView={baseView}
        units={units}
        position={position}
        style={styles.pane}
        {...mapViewProps}
      />
      <View style={styles.controls}>
        <View style={styles.notices}>
          <BaseMapOfflineNotice />
        </View>
        <View style={styles.buttons}>
          <BaseViewButton />
          {buttons}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    top: spacing.mapEdge,
    left: spacing.mapEdge,
    right: spacing.mapEdge,
    flexDirection: 'row',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  notices: { flex: 1, pointerEvents: 'box-none' },
  buttons: { gap: spacing.small, pointerEvents: 'box-none' },
});
