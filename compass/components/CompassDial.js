import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { colors } from '../../ui/theme.js';
import DialCanvas from './DialCanvas.js';
import DialFace from './DialFace.js';
import HeadingLayer from './HeadingLayer.js';
import RotatingLayer from './RotatingLayer.js';
import TargetArrow from './TargetArrow.js';

const BEARING_ANIMATION_MS = 300;

/**
 * The largest dial that fits the free space. `azimuthDeg` is true, or null without a position;
 * `northOffsetDeg` is the true bearing of the north that the face shows.
 */
export default function CompassDial({ azimuthDeg, northOffsetDeg, hasHeading, ...arrowProps }) {
  const [size, setSize] = useState(0);
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize(Math.min(layout.width, layout.height));

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View
        accessible
        role="img"
        aria-label="Compass dial"
        style={[styles.dial, { width: size, height: size }]}
      >
        <HeadingLayer>
          <RotatingLayer angleDeg={northOffsetDeg} durationMs={0}>
            <DialFace />
          </RotatingLayer>
          {azimuthDeg !== null && (
            <RotatingLayer angleDeg={azimuthDeg} durationMs={BEARING_ANIMATION_MS}>
              <TargetArrow {...arrowProps} />
            </RotatingLayer>
          )}
        </HeadingLayer>
        {hasHeading && (
          <DialCanvas>
            <Path d="M-8 -195H8L0 -182Z" fill={colors.text} />
          </DialCanvas>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the turning layers must not widen the scroll view.
  area: {
    flex: 1,
    minHeight: 120,
    marginVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  dial: { position: 'absolute' },
});
