import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useDrivers } from '../drivers/DriversContext.js';
import { isUserBusy, useDialogStore } from '../ui/dialogs/dialogStore.js';
import { useDialogs } from '../ui/useDialogs.js';

/**
 * Passes each file from another app to `routeFile` once `isReady`. A file waits for the previous
 * one, and while a dialog, a task or an unsaved form is open, because routing it closes the screen.
 */
export function useIncomingFiles(routeFile, isReady) {
  const { incomingFiles } = useDrivers();
  const { showError, showToast } = useDialogs();
  const { store } = useDialogStore();
  const isBusy = useStore(store, isUserBusy);
  const [queuedFiles, setQueuedFiles] = useState([]);
  const [isRouting, setIsRouting] = useState(false);
  const [nextFile] = queuedFiles;

  useEffect(() => {
    if (!isReady) return undefined;
    return incomingFiles.subscribe((file) => {
      setQueuedFiles((files) => [...files, file]);
      if (isUserBusy(store.getState())) {
        showToast({ message: `${file.name} will open when you finish here` });
      }
    }, showError);
  }, [incomingFiles, isReady, store, showError, showToast]);

  useEffect(() => {
    if (isBusy || isRouting || !nextFile) return undefined;
    // The timer skips the gap between two consecutive dialogs of one task.
    const timer = setTimeout(() => {
      setQueuedFiles((files) => files.slice(1));
      setIsRouting(true);
      routeFile(nextFile)
        .catch(showError)
        .finally(() => setIsRouting(false));
    });
    return () => clearTimeout(timer);
  }, [isBusy, isRouting, nextFile, routeFile, showError]);
}
