import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../ui/theme.js';
import DialCanvas, { DIAL_RADIUS } from './DialCanvas.js';

const TONES = {
  active: { leftFill: colors.link, rightFill: colors.primary, rightOpacity: 1 },
  arrived: { leftFill: colors.success, rightFill: colors.success, rightOpacity: 0.65 },
  uncertain: { leftFill: colors.textMuted, rightFill: colors.textMuted, rightOpacity: 0.55 },
};

/** An arrow that points up, and the target's mark on the rim above it. */
function TargetArrow({ tone, markColor }) {
  const { leftFill, rightFill, rightOpacity } = TONES[tone];
  return (
    <DialCanvas>
      <Path d="M0 -92L56 62L0 32Z" fill={rightFill} opacity={rightOpacity} />
      <Path d="M0 -92L-56 62L0 32Z" fill={leftFill} />
      <Circle
        testID="target-mark"
        cy={-DIAL_RADIUS}
        r={8}
        fill={markColor}
        stroke={colors.page}
        strokeWidth={2.5}
      />
    </DialCanvas>
  );
}

export default memo(TargetArrow);
