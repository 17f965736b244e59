import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useDialogStore } from './dialogs/dialogStore.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useDialogs } from './useDialogs.js';

/**
 * Asks before the screen closes while `hasChanges`, whatever closes it. Returns `finishWith`, which
 * runs an action that stores the form and closes the screen: once at a time, with no question.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { registerUnsavedForm } = useDialogStore();
  const isFinishingRef = useRef(false);

  useEffect(
    () => (hasChanges ? registerUnsavedForm() : undefined),
    [hasChanges, registerUnsavedForm],
  );

  const confirmDiscard = useAsyncAction(async (navigationAction) => {
    const isConfirmed = await confirm({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(navigationAction);
  });

  usePreventRemove(hasChanges, ({ data }) => {
    if (isFinishingRef.current) navigation.dispatch(data.action);
    else confirmDiscard(data.action);
  });

  // The flag stays set after a success: the screen can still be pressed while it slides away.
  return async function finishWith(action) {
    if (isFinishingRef.current) return;
    isFinishingRef.current = true;
    try {
      await action();
    } catch (error) {
      isFinishingRef.current = false;
      throw error;
    }
  };
}
