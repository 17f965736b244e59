import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { sizes, spacing } from '../theme.js';
import DialogLayer from './DialogLayer.js';
import { useDialogStore } from './dialogStore.js';
import TapShield from './TapShield.js';
import Toast from './Toast.js';

const NO_LAYERS = [];

/**
 * Draws the open dialogs, sheets and toast above its children while `isActive`. The toast clears
 * the tab bar or a modal's footer.
 */
export default function DialogHost({ isActive, children }) {
  const { store, setToast } = useDialogStore();
  const layers = useStore(store, (state) => (isActive ? state.layers : NO_LAYERS));
  const toast = useStore(store, (state) =>
    isActive && state.toastSlotCount === 0 ? state.toast : null,
  );
  const toastBottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.large;

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={layers.some((layer) => !layer.isClosing)}
        style={styles.fill}
      >
        {children}
      </View>
      {toast && (
        <Toast
          key={toast.id}
          {...toast}
          onDismiss={() => setToast(null)}
          style={[styles.toast, { bottom: toastBottom }]}
        />
      )}
      {layers.map((layer) => (
        <DialogLayer key={layer.id} layer={layer} />
      ))}
      {isActive && <TapShield />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: { position: 'absolute', left: spacing.mapEdge, right: spacing.mapEdge },
});
