import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import AppText from '../../ui/AppText.js';
import { colors, mapColors } from '../../ui/theme.js';

const SIZE = 64;
const CENTER = SIZE / 2;
const ARMS_PATH = 'M32 3V26M32 38V61M3 32H26M38 32H61';
const STROKES = [
  { stroke: mapColors.surface, strokeWidth: 4.5 },
  { stroke: colors.primary, strokeWidth: 2 },
];

/** Marks the centre of its parent, less `bottomInset`, and lets touches through. */
export default function Crosshair({ label, bottomInset = 0 }) {
  return (
    <View aria-hidden style={[styles.layer, { bottom: bottomInset }]}>
      <View testID="crosshair">
        <Svg width={SIZE} height={SIZE}>
          {STROKES.map((strokeProps) => (
            <G key={strokeProps.stroke} fill="none" strokeLinecap="round" {...strokeProps}>
              <Circle cx={CENTER} cy={CENTER} r={18} />
              <Path d={ARMS_PATH} />
            </G>
          ))}
          <Circle cx={CENTER} cy={CENTER} r={1.25} fill={colors.primary} />
        </Svg>
        {Boolean(label) && (
          <View style={styles.tag}>
            <AppText variant="chip" allowFontScaling={false}>
              {label}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  tag: {
    position: 'absolute',
    top: -4,
    left: SIZE - 13,
    width: 28,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: mapColors.surface,
    borderRadius: 8,
    backgroundColor: colors.primary,
  },
});
