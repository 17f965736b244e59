import { StyleSheet, View } from 'react-native';

import { formatWaypointSummary } from '../../formats/waypoints/geocacheText.js';
import AppText from '../../ui/AppText.js';
import IconBadge from '../../ui/IconBadge.js';
import { mapColors, spacing, symbolStyles } from '../../ui/theme.js';

/** A waypoint's symbol, name and summary on a white surface. */
export default function WaypointHeading({ waypoint }) {
  const { icon, color } = symbolStyles[waypoint.symbol];
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} color={mapColors.text} backgroundColor={color} />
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
  text: { flex: 1 },
});
