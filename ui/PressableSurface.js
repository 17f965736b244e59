import { Pressable, StyleSheet } from 'react-native';

import { useAsyncAction } from './useAsyncAction.js';

/** The base of every control: role, label, pressed and disabled looks, and `useAsyncAction`. */
export default function PressableSurface({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const runAction = useAsyncAction(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void runAction()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
