import { StyleSheet, View } from 'react-native';

import Icon from './Icon.js';
import { symbolStyles } from './theme.js';

const TINT_ALPHA_HEX = '26';

/** A waypoint's symbol in a tinted circle. */
export default function SymbolBadge({ symbol, size = 40 }) {
  const { icon, color } = symbolStyles[symbol];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: color + TINT_ALPHA_HEX }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
