import { useCallback } from 'react';
import { useDrivers } from '../drivers/DriversContext.js';
import { useDialogs } from '../ui/useDialogs.js';
import { useLocationService } from './locationHooks.js';
import { LOCATION_STATUS_TEXT } from './locationStatusText.js';

/**
 * Returns the function that asks for the permission, or explains the current problem and offers
 * the settings page that solves it. It does nothing when the status is 'ready'.
 */
export function useLocationProblemResolver() {
  const { system } = useDrivers();
  const dialogs = useDialogs();
  const service = useLocationService();

  return useCallback(async () => {
    const status = await service.refreshAccess();
    if (status === 'ready') return;
    if (status === 'undetermined') {
      await service.requestAccess();
      return;
    }
    const canPrompt = status === 'denied' && service.store.getState().access.canAskAgain;
    if (canPrompt && (await service.requestAccess()) !== 'denied') return;

    const { title, explanation: message, actionLabel } = LOCATION_STATUS_TEXT[status];
    if (!actionLabel) {
      await dialogs.showMessage({ title, message });
      return;
    }
    const labels = { confirmLabel: actionLabel, cancelLabel: 'Not now' };
    if (!(await dialogs.confirm({ title, message, ...labels }))) return;
    await (status === 'serviceOff'
      ? system.openLocationSettings()
      : system.openPermissionSettings());
  }, [dialogs, service, system]);
}
