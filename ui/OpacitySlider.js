import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useDialogStore } from './dialogs/dialogStore.js';
import { colors, mapColors, sizes } from './theme.js';

function roundToPercent(value) {
  return Math.round(value * 100) / 100;
}

/** `onChange` receives each value from 0 to 1 during a drag, and `onCommit` the last one. */
export default function OpacitySlider({
  label,
  value,
  isOnMap = false,
  onChange,
  onCommit,
  style,
}) {
  const { reportError } = useDialogStore();
  const isSlidingRef = useRef(false);

  function handleSlidingStart() {
    isSlidingRef.current = true;
  }

  function handleValueChange(nextValue) {
    onChange(roundToPercent(nextValue));
    // TalkBack and hardware keys change the value with no start and no end of sliding.
    if (!isSlidingRef.current) handleSlidingComplete(nextValue);
  }

  async function handleSlidingComplete(finalValue) {
    isSlidingRef.current = false;
    try {
      await onCommit(roundToPercent(finalValue));
    } catch (error) {
      reportError(error);
    }
  }

  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      minimumValue={0}
      maximumValue={1}
      step={0.01}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={isOnMap ? mapColors.track : colors.track}
      thumbTintColor={isOnMap ? colors.primary : colors.text}
      onSlidingStart={handleSlidingStart}
      onValueChange={handleValueChange}
      onSlidingComplete={handleSlidingComplete}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touchTarget,
    // This styles a wrapper. Only in a row does Android's thin seek bar stretch to its height.
    ...Platform.select({ android: { flexDirection: 'row' } }),
  },
});
