import { useCallback, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useRecords } from '../storage/recordHooks.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import SearchField from '../ui/SearchField.js';
import { colors, radii, spacing } from '../ui/theme.js';
import { useSearchResults } from './useSearchResults.js';
import WaypointResultRow from './WaypointResultRow.js';
import { searchWaypoints } from './waypointSearch.js';

const RESULT_LIMIT = 30;

function describeResults(resultCount, hasFailed) {
  if (hasFailed) return 'Search unavailable';
  if (resultCount === 0) return 'No waypoint has that name or code.';
  return resultCount === RESULT_LIMIT ? 'Search by name or code to find the others.' : null;
}

/** A dialog card that lists waypoints, nearest to `origin` first. `onClose` gets one, or null. */
export default function WaypointPicker({ title, origin, onClose }) {
  const waypoints = useRecords((state) => state.waypoints);
  const [text, setText] = useState('');
  const { results, hasFailed, isPending } = useSearchResults(
    useCallback(
      (signal) => searchWaypoints(waypoints, text, { origin, limit: RESULT_LIMIT, signal }),
      [waypoints, text, origin],
    ),
  );

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Cancel" onPress={() => onClose(null)} />
      </View>
      <SearchField
        label="Search waypoints"
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {results.map((waypoint) => (
          <WaypointResultRow
            key={waypoint.id}
            waypoint={waypoint}
            origin={origin}
            onSelect={onClose}
          />
        ))}
        <View style={styles.footer}>
          {isPending && results.length === 0 ? (
            <ActivityIndicator aria-label="Searching" color={colors.link} />
          ) : (
            <AppText variant="label" color={colors.textMuted} isCentered>
              {describeResults(results.length, hasFailed)}
            </AppText>
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    width: '100%',
    maxWidth: 400,
    maxHeight: 520,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  header: { padding: 6, paddingLeft: spacing.page, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  field: { marginHorizontal: spacing.page, marginBottom: spacing.small },
  footer: { padding: spacing.page },
});
