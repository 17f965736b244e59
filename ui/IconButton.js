import { StyleSheet } from 'react-native';

import Icon from './Icon.js';
import PressableSurface from './PressableSurface.js';
import { sizes } from './theme.js';

export default function IconButton({ icon, color, size = 24, style, ...surfaceProps }) {
  return (
    <PressableSurface style={[styles.button, style]} {...surfaceProps}>
      <Icon name={icon} size={size} color={color} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
