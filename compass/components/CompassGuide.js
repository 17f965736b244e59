import { ScrollView, StyleSheet, View } from 'react-native';
import { useHeadingState, useLocationStatus, usePosition } from '../../location/locationHooks.js';
import { useFormatters } from '../../storage/useFormatters.js';
import { colors, mapColors, spacing, symbolStyles } from '../../ui/theme.js';
import { useArrivalHaptic } from '../hooks/useArrivalHaptic.js';
import { computeGuidance } from '../services/guidance.js';
import CompassDial from './CompassDial.js';
import CompassNotice from './CompassNotice.js';
import CompassReadings from './CompassReadings.js';
import DistanceReadout from './DistanceReadout.js';
import TargetTitle from './TargetTitle.js';

const UNSAVED_TARGET_STYLE = { icon: 'location', color: mapColors.temporaryMarker };
const DISTANCE_COLORS = {
  active: colors.text,
  arrived: colors.success,
  uncertain: colors.textMuted,
};

function getTone(status, guidance) {
  if (status !== 'ready') return 'uncertain';
  return guidance.hasArrived ? 'arrived' : 'active';
}

/** `target` is a waypoint or a bare coordinate. */
export default function CompassGuide({ target }) {
  const { getNorthOffsetDeg } = useFormatters();
  const position = usePosition();
  const status = useLocationStatus();
  const hasHeading = useHeadingState((state) => state.source !== null);
  const guidance = computeGuidance(position, status, target);
  const tone = getTone(status, guidance);
  const symbolStyle = symbolStyles[target.symbol] ?? UNSAVED_TARGET_STYLE;
  const northOffsetDeg = getNorthOffsetDeg(position ?? target);
  useArrivalHaptic(guidance);

  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <TargetTitle target={target} symbolStyle={symbolStyle} />
      <DistanceReadout distanceM={guidance && guidance.distanceM} color={DISTANCE_COLORS[tone]} />
      <CompassDial
        azimuthDeg={guidance && guidance.azimuthDeg}
        northOffsetDeg={northOffsetDeg}
        hasHeading={hasHeading}
        tone={tone}
        markColor={symbolStyle.color}
      />
      <View style={styles.details}>
        <CompassNotice status={status} guidance={guidance} />
        <CompassReadings position={position} guidance={guidance} northOffsetDeg={northOffsetDeg} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  details: { paddingHorizontal: spacing.page, gap: spacing.small },
});
