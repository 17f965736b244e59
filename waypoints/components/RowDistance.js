import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { computeBearing, computeDistance } from '../../geodesy/greatCircle.js';
import { usePosition } from '../../location/locationHooks.js';
import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import { colors, spacing } from '../../ui/theme.js';

/** The live distance to `waypoint` and an arrow that points at it. A GPS fix renders only this. */
export default function RowDistance({ waypoint, sharedHeadingDeg, isMuted }) {
  const position = usePosition();
  const { formatLength } = useFormatters();
  const azimuthDeg = position ? computeBearing(position, waypoint) : 0;
  const rotationStyle = useAnimatedStyle(
    () => ({ transform: [{ rotate: `${azimuthDeg - sharedHeadingDeg.get()}deg` }] }),
    [azimuthDeg, sharedHeadingDeg],
  );
  if (!position) return null;

  return (
    <View style={styles.distance}>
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
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
});
