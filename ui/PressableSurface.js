import { Pressable, StyleSheet } from 'react-native';

import { useDialogStore } from './dialogs/dialogStore.js';
import { useAsyncAction } from './useAsyncAction.js';

/** The base of every control: role, label, pressed and disabled styles, and `useAsyncAction`. */
export default function PressableSurface({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const runAction = useAsyncAction(onPress);
  const { setPressPoint } = useDialogStore();

  function handlePress(event) {
    // A press from a screen reader or a keyboard has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX) setPressPoint({ x: pageX, y: pageY });
    runAction();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
