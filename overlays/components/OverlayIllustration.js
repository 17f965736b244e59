import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, symbolStyles } from '../../ui/theme.js';

/** A tilted sheet with a trail, lying over a base map. */
export default function OverlayIllustration() {
  return (
    <Svg width={140} height={112} viewBox="0 0 140 112">
      <Rect x={9} y={32} width={112} height={76} rx={12} fill={colors.card} stroke={colors.track} />
      <Path
        d="M10 82C28 68 46 66 62 73S98 84 120 60"
        fill="none"
        stroke={colors.track}
        strokeWidth={3}
      />
      <G transform="rotate(-11 80 46)">
        <Rect
          x={33}
          y={12}
          width={94}
          height={68}
          rx={10}
          fill={colors.primary}
          fillOpacity={0.3}
          stroke={colors.link}
          strokeWidth={2}
        />
        <Path
          d="M50 64C54 44 66 40 76 46S100 54 110 28"
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeDasharray="4 5"
        />
        <Circle cx={50} cy={64} r={6} fill={colors.text} />
        <Circle cx={110} cy={28} r={6} fill={symbolStyles.pin.color} />
      </G>
    </Svg>
  );
}
