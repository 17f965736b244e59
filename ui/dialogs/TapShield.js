import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDialogStore } from './dialogStore.js';

const DOUBLE_TAP_INTERVAL_MS = 350;
const RADIUS = 24;

/**
 * Absorbs the second tap of a double tap. The first often puts another control under the finger:
 * the next step's button, the Close button of the screen below, or a dialog's backdrop.
 */
export default function TapShield() {
  const { store, setPressPoint } = useDialogStore();
  const pressPoint = useStore(store, (state) => state.pressPoint);

  useEffect(() => {
    if (!pressPoint) return undefined;
    const timer = setTimeout(() => setPressPoint(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [pressPoint, setPressPoint]);

  if (!pressPoint) return null;
  return (
    <View aria-hidden style={styles.frame}>
      <View
        collapsable={false}
        style={[styles.shield, { left: pressPoint.x - RADIUS, top: pressPoint.y - RADIUS }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: RADIUS * 2, height: RADIUS * 2 },
});
