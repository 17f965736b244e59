import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_HEIGHT = 700;

/** Gives `children` the size and the safe-area insets of a phone's screen. */
export default function PhoneScreen({ width, height, children }) {
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height < MIN_NOTCHED_HEIGHT ? HOME_BUTTON_INSETS : NOTCHED_INSETS;
  return (
    <View style={[styles.screen, { width, height }]}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { overflow: 'hidden' } });
