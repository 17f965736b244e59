import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { colors, sizes, spacing } from '../../ui/theme.js';

/** Opens the waypoint, with its note and hint, or a new waypoint at an unsaved target. */
export default function TargetTitle({ target, symbolStyle }) {
  const navigation = useNavigation();
  const { formatCoordinates } = useFormatters();
  const title = target.id ? target.name : formatCoordinates(target);
  const editParams = target.id ? { waypointId: target.id } : { coordinate: target };

  return (
    <PressableSurface
      label={target.id ? `Open ${title}` : `Save ${title} as a waypoint`}
      onPress={() => navigation.navigate('WaypointEdit', editParams)}
      style={styles.row}
    >
      <Icon name={symbolStyle.icon} size={20} color={symbolStyle.color} />
      <AppText variant="section" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <Icon name="chevron-forward" size={14} color={colors.textMuted} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.page,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  title: { flexShrink: 1 },
});
