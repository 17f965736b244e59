import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWaypointSummary } from '../../formats/waypoints/geocacheText.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import SymbolBadge from '../../ui/SymbolBadge.js';
import { colors, spacing } from '../../ui/theme.js';
import RowDistance from './RowDistance.js';

/**
 * `isSelected` is undefined outside selection mode. The row has no label of its own, so that a
 * screen reader reads its name, summary and live distance.
 */
function WaypointRow({ waypoint, height, isSelected, onPress, onLongPress, ...distanceProps }) {
  const isSelecting = isSelected !== undefined;
  return (
    <PressableSurface
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(waypoint.id)}
      onLongPress={() => onLongPress(waypoint.id)}
      style={[styles.row, { height }, isSelected && styles.selected]}
    >
      {isSelecting ? (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          style={styles.checkbox}
          color={isSelected ? colors.link : colors.textMuted}
        />
      ) : (
        <SymbolBadge symbol={waypoint.symbol} />
      )}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {waypoint.name}
        </AppText>
        <AppText variant="label" color={colors.textMuted} numberOfLines={1}>
          {waypoint.geocache?.isFound && (
            <AppText variant="label" color={colors.success}>
              {'Found · '}
            </AppText>
          )}
          {formatWaypointSummary(waypoint)}
        </AppText>
      </View>
      <RowDistance waypoint={waypoint} {...distanceProps} />
    </PressableSurface>
  );
}

export default memo(WaypointRow);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.page,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.selected },
  // As wide as the badge that it replaces, so that the text stays where it is.
  checkbox: { width: 40, textAlign: 'center' },
  text: { flex: 1, gap: 2 },
});
