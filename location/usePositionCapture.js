import { useCallback } from 'react';
import { useDialogs } from '../ui/useDialogs.js';
import AveragingDialog from './AveragingDialog.js';
import { useLocationService } from './locationHooks.js';
import { useLocationProblemResolver } from './useLocationProblemResolver.js';

function hasPreciseAccess({ permission, isServiceEnabled, isApproximate }) {
  return permission === 'granted' && isServiceEnabled && !isApproximate;
}

/**
 * Returns the function that averages the position in a dialog. It resolves to
 * `{ lat, lon, accuracyM }`, or to null when the user cancels or location is unavailable.
 */
export function usePositionCapture() {
  const dialogs = useDialogs();
  const service = useLocationService();
  const resolveLocationProblem = useLocationProblemResolver();

  return useCallback(
    async ({ title }) => {
      const canCapture = () => hasPreciseAccess(service.store.getState().access);
      await service.refreshAccess();
      if (!canCapture()) await resolveLocationProblem();
      if (!canCapture()) return null;
      // A stray tap beside the dialog must not discard minutes of averaging.
      return dialogs.showDialog(({ close }) => <AveragingDialog title={title} onClose={close} />, {
        isDismissible: false,
      });
    },
    [dialogs, resolveLocationProblem, service],
  );
}
