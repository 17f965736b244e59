import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useDialogStore } from './dialogStore.js';
import Toast from './Toast.js';

/**
 * For a screen with controls where DialogHost would draw the toast. While `isActive`, the toast is
 * drawn here instead, and replaces the children until it ends.
 */
export default function ToastSlot({ isActive, children }) {
  const { store, setToast, registerToastSlot } = useDialogStore();
  const toast = useStore(store, (state) => (isActive ? state.toast : null));

  // A layout effect, so that DialogHost's own toast is removed before the frame is painted.
  useLayoutEffect(
    () => (isActive ? registerToastSlot() : undefined),
    [isActive, registerToastSlot],
  );

  if (!toast) return children;
  return <Toast key={toast.id} {...toast} onDismiss={() => setToast(null)} />;
}
