import { StyleSheet } from 'react-native';

import IconButton from './IconButton.js';
import { colors, mapColors, mapShadow, radii, sizes } from './theme.js';

/** A white square control that floats over the map; blue while `isActive`. */
export default function MapButton({ isActive = false, style, ...buttonProps }) {
  return (
    <IconButton
      color={isActive ? colors.text : mapColors.text}
      style={[styles.button, isActive && styles.active, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.card,
    backgroundColor: mapColors.surface,
    ...mapShadow,
  },
  active: { backgroundColor: colors.primary },
});
