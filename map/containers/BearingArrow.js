import { View } from 'react-native';
import { useStore } from 'zustand';

import Icon from '../../ui/Icon.js';
import { colors } from '../../ui/theme.js';

/** Points along the true bearing `azimuthDeg` as the map is turned, parallel to the drawn line. */
export default function BearingArrow({ camera, azimuthDeg }) {
  const mapBearingDeg = useStore(camera, (state) => state.azimuthDeg);
  return (
    <View style={{ transform: [{ rotate: `${azimuthDeg - mapBearingDeg}deg` }] }}>
      <Icon name="arrow-up" size={20} color={colors.primary} />
    </View>
  );
}
