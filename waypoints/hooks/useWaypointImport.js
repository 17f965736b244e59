import { useDrivers } from '../../drivers/DriversContext.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { attemptCleanup } from '../../storage/writeFailure.js';
import { useFilePicker } from '../../ui/FileRouterContext.js';
import { useRouteParam } from '../../ui/navigation.js';
import { useDialogs } from '../../ui/useDialogs.js';
import ImportResultDialog from '../components/ImportResultDialog.js';
import { useWaypointActions } from './useWaypointActions.js';

/**
 * Imports each file that the route receives, and calls `onImported` after the commit. Returns the
 * function that lets the user pick a file.
 */
export function useWaypointImport(onImported) {
  const { fileStore, system } = useDrivers();
  const recordStore = useRecordStore();
  const { runWithProgress, showDialog } = useDialogs();
  const { moveToGroup, showOnMap } = useWaypointActions();

  async function importFile({ uri, name }) {
    try {
      return await runWithProgress(
        { title: 'Importing waypoints', message: name },
        async (taskOptions) => {
          const { importWaypointFile } = await import('../services/importWaypointFile.js');
          return importWaypointFile({ fileStore, system, recordStore }, uri, taskOptions);
        },
      );
    } finally {
      await attemptCleanup(() => fileStore.remove(uri));
    }
  }

  async function showResult(result, fileName) {
    const action = await showDialog(({ close }) => (
      <ImportResultDialog result={result} fileName={fileName} onClose={close} />
    ));
    if (action === 'showOnMap') await showOnMap(result.waypoints);
    if (action === 'moveToGroup' && !(await moveToGroup(result.waypoints))) {
      await showResult(result, fileName);
    }
  }

  useRouteParam('incomingFile', async (file) => {
    const result = await importFile(file);
    onImported();
    await showResult(result, file.name);
  });

  return useFilePicker();
}
