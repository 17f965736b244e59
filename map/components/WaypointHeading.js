import { StyleSheet, View } from 'react-native';

import { formatWaypointSummary } from '../../formats/waypoints/geocacheText.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import { mapColors, spacing, symbolStyles } from '../../ui/theme.js';

/** A waypoint's symbol, name and summary on a white surface. */
export default function WaypointHeading({ waypoint }) {
  const { icon, color } = symbolStyles[waypoint.symbol];
  return (
    <View style={styles.row}>
      <View style={[styles.symbol, { backgroundColor: color }]}>
        <Icon name={icon} size={20} color={mapColors.text} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="section" color={mapColors.text} numberOfLines={2}>
          {waypoint.name}
        </AppText>
        <AppText variant="label" color={mapColors.textMuted} numberOfLines={1}>
          {formatWaypointSummary(waypoint)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  symbol: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
