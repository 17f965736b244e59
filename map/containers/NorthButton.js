import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import PressableSurface from '../../ui/PressableSurface.js';
import { mapColors, mapShadow, sizes } from '../../ui/theme.js';

const NEEDLE_SIZE = 32;

/** A needle that shows true north, and rotates the map back to north-up. */
export default function NorthButton({ camera }) {
  const azimuthDeg = useStore(camera, (state) => state.azimuthDeg);
  return (
    <PressableSurface
      label="Turn the map to north"
      onPress={() => camera.setAzimuth(0)}
      style={styles.button}
    >
      <View style={{ transform: [{ rotate: `${-azimuthDeg}deg` }] }}>
        <Svg width={NEEDLE_SIZE} height={NEEDLE_SIZE} viewBox="0 0 32 32">
          <Path d="M16 1 22 16H10Z" fill={mapColors.temporaryMarker} />
          <Path d="M16 31 22 16H10Z" fill={mapColors.positionStale} />
        </Svg>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: sizes.button / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: mapColors.surface,
    ...mapShadow,
  },
});
