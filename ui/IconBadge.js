import { StyleSheet, View } from 'react-native';

import Icon from './Icon.js';

/** An icon in a filled circle. */
export default function IconBadge({ icon, color, backgroundColor, size = 40 }) {
  const circleStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  return (
    <View style={[styles.badge, circleStyle]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
