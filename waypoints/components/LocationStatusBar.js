import { StyleSheet } from 'react-native';

import { useLocationStatus } from '../../location/locationHooks.js';
import { LOCATION_STATUS_TEXT } from '../../location/locationStatusText.js';
import { useLocationProblemResolver } from '../../location/useLocationProblemResolver.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { colors, sizes, spacing } from '../../ui/theme.js';

/** Shows why distances are missing or unreliable. It is below the list, so no row moves. */
export default function LocationStatusBar() {
  const text = LOCATION_STATUS_TEXT[useLocationStatus()];
  const resolveLocationProblem = useLocationProblemResolver();
  if (!text) return null;

  return (
    <PressableSurface
      label={`${text.title}. ${text.advice}`}
      onPress={resolveLocationProblem}
      style={styles.bar}
    >
      <Icon name={text.icon} size={18} color={colors.warning} />
      <AppText variant="chip" style={styles.title}>
        {text.title}
      </AppText>
      <AppText variant="chip" color={colors.link}>
        {text.actionLabel ?? 'Details'}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
});
