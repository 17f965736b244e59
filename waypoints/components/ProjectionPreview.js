import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import { colors, mapColors, radii, spacing, symbolStyles } from '../../ui/theme.js';

const DIAL_SIZE = 72;

/** The result of the projection form, beside a north-up dial. `projection` can be null. */
export default function ProjectionPreview({ origin, projection }) {
  const { formatBearing, formatCoordinates, formatLength, northLabel } = useFormatters();
  return (
    <View aria-live="polite" style={styles.card}>
      <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-36 -36 72 72">
        <Circle r={29} fill={colors.inset} stroke={colors.track} />
        <Path d="M0 -36 L4 -28 L-4 -28 Z" fill={colors.error} />
        {projection && (
          <G transform={`rotate(${projection.azimuthDeg})`}>
            <Line y2={-20} stroke={colors.link} strokeWidth={2} strokeDasharray="3 3" />
            <Circle cy={-21} r={5} fill={symbolStyles.pin.color} />
          </G>
        )}
        <Circle r={4} fill={mapColors.position} stroke={colors.text} strokeWidth={1.5} />
      </Svg>
      <View style={styles.text}>
        <AppText variant="rowTitle" isTabular selectable>
          {projection ? formatCoordinates(projection.coordinate) : 'New position'}
        </AppText>
        <AppText variant="label" color={colors.textMuted}>
          {projection
            ? `${formatLength(projection.lengthM)} at ${formatBearing(projection.azimuthDeg, origin)}, ${northLabel}`
            : 'It appears once there is a start, a distance and a bearing.'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
});
