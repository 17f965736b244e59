import { useState } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { attemptCleanup } from '../../storage/writeFailure.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { useWakeLock } from '../../ui/useWakeLock.js';
import RestoreDialog from '../components/RestoreDialog.js';
import { createBackupFile } from '../services/createBackup.js';
import { readBackup, restoreBackup } from '../services/restoreBackup.js';

/**
 * `outcome` is the last finished action: `{ kind: 'created', byteCount }`,
 * `{ kind: 'restored', overlayCount, waypointCount }`, `{ kind: 'repaired' }` or null.
 */
export function useBackupActions() {
  const drivers = useDrivers();
  const recordStore = useRecordStore();
  const { confirm, runWithProgress, showDialog } = useDialogs();
  const [outcome, setOutcome] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  // The system suspends the app when the display turns off.
  useWakeLock(isBusy);

  async function runTask(dialogOptions, task) {
    setOutcome(null);
    setIsBusy(true);
    try {
      return await runWithProgress(dialogOptions, task);
    } finally {
      setIsBusy(false);
    }
  }

  async function createBackup() {
    const { uri, createdAt, byteCount } = await runTask({ title: 'Creating backup' }, (options) =>
      createBackupFile(drivers, recordStore.getState(), options),
    );
    await drivers.shareSheet.shareFile({
      uri,
      mimeType: 'application/zip',
      title: 'Groundsheet backup',
    });
    setOutcome({ kind: 'created', byteCount });
    await recordStore.updateSettings({ lastBackupAt: createdAt });
  }

  async function confirmAndRestore(uri) {
    const backup = await runTask({ title: 'Checking backup' }, (options) =>
      readBackup(drivers, uri, options),
    );
    const isConfirmed = await showDialog(({ close }) => (
      <RestoreDialog archive={backup.archive} current={recordStore.getState()} onClose={close} />
    ));
    if (!isConfirmed) return;
    await runTask(
      { title: 'Restoring backup', message: 'Your data stays as it is until the last step.' },
      (options) => restoreBackup(drivers, recordStore, backup, options),
    );
    const { overlays, waypoints } = backup.archive.records;
    setOutcome({
      kind: 'restored',
      overlayCount: overlays.length,
      waypointCount: waypoints.length,
    });
  }

  async function restoreFile({ uri }) {
    try {
      await confirmAndRestore(uri);
    } finally {
      await attemptCleanup(() => drivers.fileStore.remove(uri));
    }
  }

  async function repairData() {
    const isConfirmed = await confirm({
      title: 'Keep only what loaded?',
      message:
        'The unreadable data is deleted for good. A picture that has lost its overlay comes ' +
        'back unaligned. If you have a recent backup, restore it instead.',
      confirmLabel: 'Delete unreadable data',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runTask({ title: 'Repairing', isCancellable: false }, recordStore.discardDamagedData);
    setOutcome({ kind: 'repaired' });
  }

  return { outcome, createBackup, restoreFile, repairData };
}
