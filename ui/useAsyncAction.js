import { useRef } from 'react';

import { useDialogStore } from './dialogs/dialogStore.js';

/**
 * Wraps an event handler. Calls are ignored while the promise of an earlier call is pending, so a
 * double tap acts once, and a failure is shown to the user.
 */
export function useAsyncAction(action) {
  const { reportError } = useDialogStore();
  const isPendingRef = useRef(false);

  return async function runAction(...parameters) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      const result = action?.(...parameters);
      if (typeof result?.then === 'function') await result;
    } catch (error) {
      reportError(error);
    } finally {
      isPendingRef.current = false;
    }
  };
}
