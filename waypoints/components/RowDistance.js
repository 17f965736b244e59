import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { computeBearing, computeDistance } from '../../geodesy/greatCircle.js';
import { usePosition } from '../../location/locationHooks.js';
import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import { colors, spacing } from '../../ui/theme.js';
import { useTextWidth } from '../../ui/useTextWidth.js';

// Below this width, the arrow goes under the distance and leaves its space to the name.
const MIN_INLINE_ARROW_WIDTH = 300;

/** The live distance to `waypoint` and an arrow that points at it. A GPS fix renders only this. */
export default function RowDistance({ waypoint, sharedHeadingDeg, isMuted }) {
  const position = usePosition();
  const { formatLength } = useFormatters();
  const isArrowInline = useTextWidth() >= MIN_INLINE_ARROW_WIDTH;
  const azimuthDeg = position ? computeBearing(position, waypoint) : 0;
  const rotationStyle = useAnimatedStyle(
    () => ({ transform: [{ rotate: `${azimuthDeg - sharedHeadingDeg.get()}deg` }] }),
    [azimuthDeg, sharedHeadingDeg],
  );
  if (!position) return null;

  return (
    <View style={isArrowInline ? styles.inline : styles.stacked}>
      <AppText variant="button" isTabular color={isMuted ? colors.textMuted : colors.text}>
        {formatLength(computeDistance(position, waypoint))}
      </AppText>
      <Animated.View style={rotationStyle}>
        <Icon name="arrow-up" size={18} color={isMuted ? colors.textMuted : colors.link} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  stacked: { alignItems: 'flex-end', gap: 2 },
});
