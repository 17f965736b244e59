import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import { mapColors, radii, spacing } from '../../ui/theme.js';

/** The length and bearing of each leg, in a row that keeps the newest in view. */
export default function RulerLegList({ legs }) {
  const { formatLength, formatBearing, northLabel } = useFormatters();
  const scrollRef = useRef(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="list"
      aria-label="Legs"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {legs.map(({ startNumber, endNumber, start, distanceM, azimuthDeg }) => (
        <View key={startNumber} accessible role="listitem" style={styles.leg}>
          <AppText variant="chip" color={mapColors.text} isTabular>
            <AppText variant="label" color={mapColors.textMuted}>
              {`${startNumber}–${endNumber}  `}
            </AppText>
            {formatLength(distanceM)}
          </AppText>
          <AppText variant="label" color={mapColors.textMuted} isTabular>
            {`${formatBearing(azimuthDeg, start)} ${northLabel}`}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.small, marginHorizontal: -spacing.page },
  content: { paddingHorizontal: spacing.page, gap: spacing.small },
  leg: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: mapColors.track,
    borderRadius: radii.control,
  },
});
