import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import DialogLayer from './DialogLayer.js';
import { useDialogStore } from './dialogStore.js';
import TapShield from './TapShield.js';
import Toast from './Toast.js';

const NO_LAYERS = [];

/** Draws the open dialogs, sheets and toast above its children while `isActive`. */
export default function DialogHost({ isActive, children }) {
  const { store, setToast } = useDialogStore();
  const layers = useStore(store, (state) => (isActive ? state.layers : NO_LAYERS));
  const toast = useStore(store, (state) => (isActive ? state.toast : null));

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={layers.some((layer) => !layer.isClosing)}
        style={styles.fill}
      >
        {children}
      </View>
      {toast && <Toast key={toast.id} {...toast} onDismiss={() => setToast(null)} />}
      {layers.map((layer) => (
        <DialogLayer key={layer.id} layer={layer} />
      ))}
      {isActive && <TapShield />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
