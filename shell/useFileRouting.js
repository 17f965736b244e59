import { useCallback, useEffect } from 'react';

import { useDrivers } from '../drivers/DriversContext.js';
import { identifyFile } from '../formats/identifyFile.js';
import { withFileReader } from '../storage/fileHandles.js';
import { attemptCleanup } from '../storage/writeFailure.js';
import { openTab } from '../ui/navigation.js';
import { useDialogs } from '../ui/useDialogs.js';
import { useIncomingFiles } from './useIncomingFiles.js';

function openImportingScreen(navigation, incomingFile) {
  if (incomingFile.kind === 'backup') {
    navigation.navigate('Backup', { incomingFile }, { pop: true });
    return;
  }
  openTab(navigation, incomingFile.kind === 'waypoints' ? 'Waypoints' : 'Overlays', {
    incomingFile,
  });
}

/**
 * Returns the function that sends a file to the screen that imports it, and applies that function
 * to files from other apps once `isReady`.
 */
export function useFileRouting(navigation, isReady) {
  const { camera, fileStore } = useDrivers();
  const { showError } = useDialogs();

  const routeFile = useCallback(
    async (file) => {
      try {
        const kind = await withFileReader(fileStore, file.uri, identifyFile);
        openImportingScreen(navigation, { ...file, kind });
      } catch (error) {
        await attemptCleanup(() => fileStore.remove(file.uri));
        throw error;
      }
    },
    [fileStore, navigation],
  );

  useIncomingFiles(routeFile, isReady);

  useEffect(() => {
    if (!isReady) return;
    // Android can kill the app while the camera is open; the photo then arrives at the next start.
    camera
      .takePendingPhoto()
      .then((file) => file && openImportingScreen(navigation, { ...file, kind: 'cameraPhoto' }))
      .catch(showError);
  }, [camera, isReady, navigation, showError]);

  return routeFile;
}
