import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { mapColors, spacing } from '../../ui/theme.js';

/** Dark status-bar icons over a white fade, which keeps them legible on satellite imagery. */
export default function StatusBarScrim() {
  const height = useSafeAreaInsets().top + spacing.page;
  const isFocused = useIsFocused();
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      {isFocused && <StatusBar style="dark" />}
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={mapColors.surface} stopOpacity={0.9} />
            <Stop offset="0.6" stopColor={mapColors.surface} stopOpacity={0.7} />
            <Stop offset="1" stopColor={mapColors.surface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
