// The Help pages' drawings, each for a 320 × 140 view box.
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { colors, fonts, mapColors, symbolStyles } from '../../ui/theme.js';

const OVERLAY_STYLE = {
  fill: colors.selected,
  stroke: colors.link,
  strokeWidth: 2,
  strokeLinejoin: 'round',
};
const BASE_MAP_STYLE = { fill: colors.page, stroke: colors.track, strokeWidth: 1.5 };
const ROAD_STYLE = { fill: 'none', stroke: colors.track, strokeWidth: 4, strokeLinecap: 'round' };
const LINE_STYLE = {
  fill: 'none',
  stroke: colors.text,
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};
const DASHED_LINE_STYLE = { ...LINE_STYLE, strokeDasharray: '3 6' };

function drawLabel(x, y, text, fill = colors.text) {
  return (
    <Text x={x} y={y + 4} fill={fill} fontFamily={fonts.bold} fontSize={12} textAnchor="middle">
      {text}
    </Text>
  );
}

function drawDot(x, y, fill, radius = 7) {
  return <Circle cx={x} cy={y} r={radius} fill={fill} stroke={colors.text} strokeWidth={2} />;
}

function drawPoint(x, y, letter) {
  return (
    <G>
      {drawDot(x, y, colors.primary, 11)}
      {drawLabel(x, y, letter)}
    </G>
  );
}

function drawArrow(x) {
  return <Path d={`M${x} 70h30m-8 -8l8 8l-8 8`} {...LINE_STYLE} stroke={colors.textMuted} />;
}

function drawFile(x, y, label) {
  return (
    <G>
      <Path d={`M${x} ${y}h34l12 12v36h-46z`} {...OVERLAY_STYLE} />
      {drawLabel(x + 23, y + 28, label)}
    </G>
  );
}

function drawPhone(x) {
  return (
    <G>
      <Rect
        x={x}
        y={18}
        width={62}
        height={104}
        rx={10}
        {...BASE_MAP_STYLE}
        stroke={colors.textMuted}
      />
      <Path d={`M${x + 9} 50l38 -8l7 44l-38 8z`} {...OVERLAY_STYLE} />
      {drawDot(x + 31, 68, mapColors.position, 5)}
    </G>
  );
}

export const DRAWINGS = {
  measuring: (
    <G>
      <Path d="M20 100C80 60 120 130 190 100S260 90 300 110M120 16L150 124" {...ROAD_STYLE} />
      <Circle cx={80} cy={92} r={24} fill={mapColors.position} opacity={0.25} />
      <Path d="M80 92L240 42" {...DASHED_LINE_STYLE} />
      {drawDot(80, 92, mapColors.position)}
      {drawDot(240, 42, mapColors.temporaryMarker)}
      {drawLabel(240, 72, '486 m · 72° E')}
    </G>
  ),
  'two-points': (
    <G>
      <Rect x={20} y={22} width={112} height={96} rx={6} {...OVERLAY_STYLE} />
      <Path d="M42 44C60 90 90 50 110 96" {...DASHED_LINE_STYLE} />
      {drawPoint(42, 44, 'A')}
      {drawPoint(110, 96, 'B')}
      {drawArrow(145)}
      <Rect x={188} y={22} width={112} height={96} rx={6} {...BASE_MAP_STYLE} />
      <Path d="M208 54C236 94 256 48 284 86M208 30V110" {...ROAD_STYLE} />
      {drawPoint(208, 54, 'A')}
      {drawPoint(284, 86, 'B')}
    </G>
  ),
  'four-points': (
    <G>
      <Path d="M108 16H212L252 124H68Z" {...OVERLAY_STYLE} />
      <Path d="M160 16V124M91 62H229" {...LINE_STYLE} stroke={colors.primary} strokeWidth={1} />
      {drawPoint(122, 34, 'A')}
      {drawPoint(224, 106, 'B')}
      {drawPoint(198, 34, 'C')}
      {drawPoint(96, 106, 'D')}
    </G>
  ),
  files: (
    <G>
      {drawFile(40, 18, 'JPG')}
      {drawFile(94, 18, 'PDF')}
      {drawFile(40, 74, 'KMZ')}
      {drawFile(94, 74, 'GPX')}
      {drawArrow(164)}
      {drawPhone(218)}
    </G>
  ),
  pins: (
    <G>
      <Path d="M20 112C90 80 130 126 190 104S260 96 300 112" {...ROAD_STYLE} />
      {Object.values(symbolStyles).map(({ color }, index) => (
        <G key={color} transform={`translate(${45 + index * 46} ${index % 2 ? 78 : 96})`}>
          <Path d="M0 0C-6 -10 -15 -18 -15 -30a15 15 0 0 1 30 0C15 -18 6 -10 0 0Z" fill={color} />
          <Circle cy={-30} r={5} fill={colors.card} />
        </G>
      ))}
    </G>
  ),
  compass: (
    <G>
      <Circle cx={160} cy={70} r={56} {...BASE_MAP_STYLE} />
      <Circle
        cx={160}
        cy={70}
        r={49}
        {...LINE_STYLE}
        stroke={colors.track}
        strokeWidth={5}
        strokeLinecap="butt"
        strokeDasharray="1.5 11.33"
      />
      <G transform="translate(160 70) rotate(35)">
        <Path d="M0 -34L-18 22L0 11Z" fill={colors.link} />
        <Path d="M0 -34L18 22L0 11Z" fill={colors.primary} />
        <Circle cy={-56} r={6} fill={symbolStyles.cache.color} />
      </G>
    </G>
  ),
  'figure-eight': (
    <G>
      <Path
        d="M160 70C120 10 50 20 50 70S120 130 160 70S270 20 270 70S200 130 160 70"
        {...DASHED_LINE_STYLE}
      />
      <Rect
        x={-17}
        y={-30}
        width={34}
        height={60}
        rx={7}
        {...OVERLAY_STYLE}
        transform="translate(160 70) rotate(35)"
      />
    </G>
  ),
  area: (
    <G>
      <Path d="M80 106L104 28L220 22L248 92L170 120Z" {...OVERLAY_STYLE} />
      {[
        [80, 106],
        [104, 28],
        [220, 22],
        [248, 92],
        [170, 120],
      ].map(([x, y]) => (
        <G key={x}>{drawDot(x, y, colors.primary, 6)}</G>
      ))}
      {drawLabel(164, 70, '2.40 ha')}
    </G>
  ),
  backup: (
    <G>
      {drawPhone(24)}
      {drawArrow(96)}
      {drawFile(137, 46, 'ZIP')}
      {drawArrow(194)}
      {drawPhone(234)}
    </G>
  ),
};
