import { StyleSheet, View } from 'react-native';

import { formatByteCount } from '../../formats/byteSize.js';
import { formatCount } from '../../formats/countText.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import { colors, spacing, toneStyles } from '../../ui/theme.js';
import { formatBackupDate } from '../backupDate.js';

const BADGE_SIZE = 72;

// The share sheet also closes on cancel, so no text claims that the file was stored.
const OUTCOME_DESCRIBERS = {
  created: ({ byteCount }) => ({
    tone: 'info',
    icon: 'share-outline',
    title: 'Backup created',
    message: `Check that the ${formatByteCount(byteCount)} file arrived where you sent it.`,
  }),
  restored: ({ overlayCount, waypointCount }) => ({
    tone: 'success',
    icon: 'checkmark',
    title: 'Backup restored',
    message: `${formatCount(overlayCount, 'overlay')} and ${formatCount(waypointCount, 'waypoint')}`,
  }),
  repaired: () => ({
    tone: 'success',
    icon: 'checkmark',
    title: 'Data repaired',
    message: 'Everything that loaded has been kept.',
  }),
};

function describeStatus({ outcome, damageText, lastBackupAt, isEmpty }) {
  if (outcome) return OUTCOME_DESCRIBERS[outcome.kind](outcome);
  if (damageText) return { tone: 'warning', icon: 'warning-outline', ...damageText };
  if (isEmpty) {
    return {
      tone: 'info',
      icon: 'archive-outline',
      title: 'Nothing to back up yet',
      message: 'Add an overlay or a waypoint, or restore a backup that you created earlier.',
    };
  }
  if (lastBackupAt) {
    const message = formatBackupDate(lastBackupAt);
    return { tone: 'info', icon: 'time-outline', title: 'Last backup created', message };
  }
  return {
    tone: 'warning',
    icon: 'archive-outline',
    title: 'No backup yet',
    message: 'Create one in case you lose this phone.',
  };
}

/** The headline of the Backup modal: the last action, else damage, else the last backup. */
export default function BackupStatus(props) {
  const { tone, icon, title, message } = describeStatus(props);
  return (
    <View aria-live="polite" style={styles.status}>
      <View style={[styles.badge, { backgroundColor: toneStyles[tone].surface }]}>
        <Icon name={icon} size={34} color={toneStyles[tone].color} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textMuted} isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.small, alignItems: 'center', gap: 4 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: spacing.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
  },
  message: { maxWidth: 320 },
});
