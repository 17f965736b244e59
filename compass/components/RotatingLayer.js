import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { computeAngleDifference } from '../../geodesy/angles.js';

// A late frame can carry a timestamp from before the animation began. Easing.linear extrapolates
// that negative progress, which swings the layer backwards.
function easeLinearly(progress) {
  'worklet';
  return Math.max(0, progress);
}

/** Fills its parent and turns clockwise to `angleDeg`, always the short way round. */
export default function RotatingLayer({ angleDeg, durationMs, children }) {
  const unwrappedAngleRef = useRef(angleDeg);
  const rotationDeg = useSharedValue(angleDeg);

  useEffect(() => {
    unwrappedAngleRef.current += computeAngleDifference(unwrappedAngleRef.current, angleDeg);
    // The rotation is the reading itself, so it is not reduced to jumps like a decoration.
    const options = {
      duration: durationMs,
      easing: easeLinearly,
      reduceMotion: ReduceMotion.Never,
    };
    rotationDeg.set(withTiming(unwrappedAngleRef.current, options));
  }, [angleDeg, durationMs, rotationDeg]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get().toFixed(2)}deg` }],
  }));

  return <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>{children}</Animated.View>;
}
