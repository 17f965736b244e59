import { useEffect } from 'react';

import { useDialogs } from '../ui/useDialogs.js';
import { describeDamage } from './damageText.js';
import { useRecordStore } from './recordHooks.js';

async function showStorageAlert(state, dialogs, navigation) {
  if (state.status !== 'ready') {
    const shouldRepair = await dialogs.confirm({
      ...describeDamage(state),
      tone: 'warning',
      confirmLabel: 'Restore or repair',
      cancelLabel: 'Not now',
    });
    if (shouldRepair) navigation.navigate('Backup');
  } else if (state.recoveredImageCount > 0) {
    const shouldRestore = await dialogs.confirm({
      tone: 'warning',
      title: 'Your maps were recovered',
      message:
        'This phone lost Groundsheet’s list of overlays and waypoints. The pictures are back ' +
        'under Overlays and need aligning again. A backup brings back everything.',
      confirmLabel: 'Restore a backup',
      cancelLabel: 'Not now',
    });
    if (shouldRestore) navigation.navigate('Backup');
  }
}

/** Once `isNavigationReady`, tells the user about data that did not load at this start. */
export function useStorageAlert(navigation, isNavigationReady) {
  const recordStore = useRecordStore();
  const dialogs = useDialogs();

  useEffect(() => {
    if (!isNavigationReady) return;
    showStorageAlert(recordStore.getState(), dialogs, navigation).catch(dialogs.showError);
  }, [dialogs, isNavigationReady, navigation, recordStore]);
}
