import Svg, { Circle, Path } from 'react-native-svg';
import { convertToRadians } from '../geodesy/angles.js';
import { computeBearing, computeDistance } from '../geodesy/greatCircle.js';
import { colors } from '../ui/theme.js';

const RADIUS = 60;
const DOT_RADIUS = 2.5;
const MAX_DOT_COUNT = 60;
/** The plot's radius in multiples of the accuracy. */
const RANGE_FACTOR = 1.5;
const GRID_PATH = `M${-RADIUS} 0H${RADIUS}M0 ${-RADIUS}V${RADIUS}`;

function locateDot(fix, average) {
  const scale = RADIUS / (RANGE_FACTOR * average.accuracyM);
  const radius = Math.min(computeDistance(average, fix) * scale, RADIUS - 2 * DOT_RADIUS);
  const bearingRad = convertToRadians(computeBearing(average, fix));
  return { cx: radius * Math.sin(bearingRad), cy: -radius * Math.cos(bearingRad) };
}

/** Draws the latest fixes around their average, north up, with the accuracy as a circle. */
export default function FixScatterPlot({ fixes, average, size }) {
  const dots = fixes.slice(-MAX_DOT_COUNT).map((fix) => locateDot(fix, average));
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
    >
      <Circle r={RADIUS - 0.5} fill={colors.inset} stroke={colors.border} />
      {average && (
        <Circle r={RADIUS / RANGE_FACTOR} fill={colors.selected} stroke={colors.primary} />
      )}
      <Path d={GRID_PATH} stroke={colors.track} strokeWidth={0.5} />
      {dots.map((dot, index) => (
        <Circle
          key={index}
          {...dot}
          r={DOT_RADIUS}
          fill={index === dots.length - 1 ? colors.text : colors.link}
          opacity={0.35 + (0.65 * (index + 1)) / dots.length}
        />
      ))}
    </Svg>
  );
}
