import { StyleSheet, View } from 'react-native';

import { formatByteCount } from '../../formats/byteSize.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import { colors, radii, spacing } from '../../ui/theme.js';

function describeSize(summary) {
  if (!summary) return 'Measuring…';
  return summary.hasFailed ? 'Unknown' : formatByteCount(summary.byteCount);
}

function ContentRow({ icon, title, subtitle, value, isLast = false }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${value}`}
      style={[styles.row, !isLast && styles.separated]}
    >
      <Icon name={icon} size={24} color={colors.link} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="label" color={colors.textMuted}>
          {subtitle}
        </AppText>
      </View>
      <AppText variant="rowTitle" isTabular>
        {value}
      </AppText>
    </View>
  );
}

/** What a backup created now would hold. `summary` comes from useBackupSummary. */
export default function BackupContents({ overlayCount, waypointCount, summary }) {
  const omittedCount = summary?.omittedOverlayNames?.length ?? 0;
  return (
    <View style={styles.card}>
      <ContentRow
        icon="layers-outline"
        title="Overlays"
        subtitle="With pictures and alignment"
        value={(overlayCount - omittedCount).toLocaleString()}
      />
      <ContentRow
        icon="location-outline"
        title="Waypoints"
        subtitle="With notes and cache details"
        value={waypointCount.toLocaleString()}
      />
      <ContentRow
        icon="archive-outline"
        title="File size"
        subtitle="With your settings"
        value={describeSize(summary)}
        isLast
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.page,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  row: {
    paddingVertical: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
  },
  separated: { borderBottomWidth: 1, borderColor: colors.border },
  text: { flex: 1, gap: 2 },
});
