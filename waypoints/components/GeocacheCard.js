import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatGeocacheDetails,
  formatGeocacheTitle,
} from '../../formats/waypoints/geocacheText.js';
import AppText from '../../ui/AppText.js';
import StatusBadge from '../../ui/StatusBadge.js';
import Button from '../../ui/Button.js';
import { colors, radii, spacing } from '../../ui/theme.js';

/** The imported details of a geocache. The hint is hidden until the user shows it. */
export default function GeocacheCard({ waypoint }) {
  const [isHintShown, setIsHintShown] = useState(false);
  if (!waypoint.geocache && !waypoint.externalCode) return null;
  const geocache = waypoint.geocache ?? {};
  const details = formatGeocacheDetails(geocache);

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText variant="rowTitle" selectable>
            {formatGeocacheTitle(waypoint)}
          </AppText>
          {details !== '' && (
            <AppText variant="label" color={colors.textMuted}>
              {details}
            </AppText>
          )}
          {geocache.isFound && <StatusBadge tone="success" label="Found" />}
        </View>
        {Boolean(geocache.hint) && (
          <Button
            variant="link"
            isCompact
            label={isHintShown ? 'Hide hint' : 'Show hint'}
            onPress={() => setIsHintShown(!isHintShown)}
            style={styles.hintButton}
          />
        )}
      </View>
      {isHintShown && (
        <AppText aria-live="polite" selectable style={styles.hint}>
          {geocache.hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 14,
    gap: spacing.medium,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  hintButton: { marginRight: -spacing.medium },
  hint: { paddingTop: spacing.medium, borderTopWidth: 1, borderColor: colors.border },
});
