import { readBackup, restoreBackup } from '../../backup/services/restoreBackup.js';
import { reloadState, writeInputFile } from './storedData.js';

/** Restores the backup `bytes` on a device from createDevice. Resolves to the next start's state. */
export async function restoreBytes({ drivers, recordStore }, bytes, taskOptions) {
  const backup = await readBackup(drivers, await writeInputFile(drivers, bytes));
  await restoreBackup(drivers, recordStore, backup, taskOptions);
  return reloadState(drivers);
}
