import { View } from 'react-native';
import { useStore } from 'zustand';

import Icon from '../../ui/Icon.js';
import { colors } from '../../ui/theme.js';

/** Points along the true bearing `bearingDeg` as the map is turned, parallel to the drawn line. */
export default function BearingArrow({ camera, bearingDeg }) {
  const mapBearingDeg = useStore(camera, (state) => state.bearingDeg);
  return (
    <View style={{ transform: [{ rotate: `${bearingDeg - mapBearingDeg}deg` }] }}>
      <Icon name="arrow-up" size={20} color={colors.primary} />
    </View>
  );
}
