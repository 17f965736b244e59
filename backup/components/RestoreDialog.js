import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import DialogCard from '../../ui/dialogs/DialogCard.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { useTextWidth } from '../../ui/useTextWidth.js';
import { formatBackupDate } from '../backupDate.js';

// Below this width, a label and two counts do not fit on one line.
const MIN_ONE_LINE_WIDTH = 300;

function CountRow({ label, labelStyle, currentCount, backupCount }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${currentCount} now, ${backupCount} in the backup`}
      style={[styles.row, styles.separated]}
    >
      <AppText numberOfLines={1} style={labelStyle}>
        {label}
      </AppText>
      <AppText isTabular color={colors.textMuted} style={styles.count}>
        {currentCount.toLocaleString()}
      </AppText>
      <AppText
        isTabular
        variant="rowTitle"
        color={backupCount < currentCount ? colors.warning : colors.text}
        style={styles.count}
      >
        {backupCount.toLocaleString()}
      </AppText>
    </View>
  );
}

/** Shows the backup's counts beside the `current` ones. Calls `onClose(true)` to restore. */
export default function RestoreDialog({ archive, current, onClose }) {
  const { createdAt, records } = archive;
  const labelStyle = useTextWidth() >= MIN_ONE_LINE_WIDTH ? styles.label : styles.labelAbove;
  const hasData =
    current.overlays.length + current.waypoints.length > 0 || current.status !== 'ready';
  return (
    <DialogCard
      title="Restore this backup?"
      message={createdAt && `Created ${formatBackupDate(createdAt)}`}
      actions={
        <>
          <Button
            label={hasData ? 'Replace all data' : 'Restore backup'}
            variant={hasData ? 'destructiveFilled' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button label="Cancel" variant="link" onPress={() => onClose(false)} />
        </>
      }
    >
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={labelStyle} />
          {['Now', 'Backup'].map((heading) => (
            <AppText key={heading} variant="label" color={colors.textMuted} style={styles.count}>
              {heading}
            </AppText>
          ))}
        </View>
        <CountRow
          labelStyle={labelStyle}
          label="Overlays"
          currentCount={current.overlays.length}
          backupCount={records.overlays.length}
        />
        <CountRow
          labelStyle={labelStyle}
          label="Waypoints"
          currentCount={current.waypoints.length}
          backupCount={records.waypoints.length}
        />
      </View>
      {hasData && (
        <AppText color={colors.textMuted}>
          The backup replaces all your overlays, waypoints and settings. This cannot be undone.
        </AppText>
      )}
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  table: {
    marginVertical: 4,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  row: { paddingVertical: 10, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  separated: { borderTopWidth: 1, borderColor: colors.border },
  label: { flex: 4 },
  labelAbove: { width: '100%' },
  count: { flex: 3, textAlign: 'right' },
});
