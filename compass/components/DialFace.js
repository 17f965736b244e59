import { memo } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { convertToRadians } from '../../geodesy/angles.js';
import { colors, fonts } from '../../ui/theme.js';
import DialCanvas, { DIAL_RADIUS } from './DialCanvas.js';

const HUB_RADIUS = 112;
const TICK_END_RADIUS = 167;
const CARDINAL_LETTERS = { 0: 'N', 90: 'E', 180: 'S', 270: 'W' };

function listAngles(stepDeg) {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

function createTickPath(stepDeg, length) {
  const formatPoint = (angleRad, radius) =>
    `${(radius * Math.sin(angleRad)).toFixed(2)} ${(-radius * Math.cos(angleRad)).toFixed(2)}`;
  return listAngles(stepDeg)
    .map(convertToRadians)
    .map(
      (angleRad) =>
        `M${formatPoint(angleRad, TICK_END_RADIUS - length)}L${formatPoint(angleRad, TICK_END_RADIUS)}`,
    )
    .join('');
}

function getLabelProps(angleDeg) {
  const letter = CARDINAL_LETTERS[angleDeg];
  if (!letter) {
    const font = { fontFamily: fonts.semibold, fontSize: 14 };
    return { ...font, y: -133, fill: colors.textMuted, children: String(angleDeg) };
  }
  const fill = letter === 'N' ? colors.error : colors.text;
  return { fontFamily: fonts.extrabold, fontSize: 22, y: -127, fill, children: letter };
}

function DialFace() {
  return (
    <DialCanvas>
      <Circle r={DIAL_RADIUS} fill={colors.card} stroke={colors.border} />
      <Circle r={HUB_RADIUS} fill={colors.page} stroke={colors.border} />
      <Path
        d={createTickPath(5, 8)}
        stroke={colors.textMuted}
        strokeOpacity={0.45}
        strokeWidth={1.2}
      />
      <Path d={createTickPath(30, 15)} stroke={colors.text} strokeWidth={2.5} />
      {listAngles(30).map((angleDeg) => (
        <Text
          key={angleDeg}
          textAnchor="middle"
          transform={`rotate(${angleDeg})`}
          {...getLabelProps(angleDeg)}
        />
      ))}
    </DialCanvas>
  );
}

export default memo(DialFace);
