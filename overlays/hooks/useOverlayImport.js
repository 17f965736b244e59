import { useNavigation } from '@react-navigation/native';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import { attemptCleanup } from '../../storage/writeFailure.js';
import { openTab } from '../../ui/navigation.js';
import { useDialogs } from '../../ui/useDialogs.js';
import { importKmz } from '../georeferenced/importKmz.js';
import { importImage } from '../services/importImage.js';
import { importPackage } from '../services/importPackage.js';
import { createNameFromFile, createPhotoName } from '../services/overlayNames.js';
import { usePdfImport } from './usePdfImport.js';

// The camera and the photo library give files names that mean nothing to the user.
const PHOTO_KINDS = ['cameraPhoto', 'libraryPhoto'];

const IMPORTERS = {
  image: importImage,
  libraryPhoto: importImage,
  cameraPhoto: (context, source, taskOptions) =>
    importImage(context, { ...source, sourceKind: 'camera' }, taskOptions),
  overlayPackage: importPackage,
  kmz: importKmz,
  kml: importKmz,
};

/**
 * Returns the function that imports `{ uri, name, kind }`, deletes that file, and then opens Align,
 * or the map when every added overlay is aligned.
 */
export function useOverlayImport() {
  const navigation = useNavigation();
  const context = { drivers: useDrivers(), recordStore: useRecordStore() };
  const { runWithProgress, showMessage, showToast } = useDialogs();
  const importPdf = usePdfImport(context);

  function runImporter({ uri, name: fileName, kind }) {
    const isPhoto = PHOTO_KINDS.includes(kind);
    const name = isPhoto ? createPhotoName(new Date()) : createNameFromFile(fileName);
    if (kind === 'pdf') return importPdf({ uri, name });
    return runWithProgress({ title: 'Adding overlay', message: name }, (taskOptions) =>
      IMPORTERS[kind](context, { uri, name }, taskOptions),
    );
  }

  async function showResult({ overlays, alignmentNotice, warnings = [] }) {
    if (warnings.length > 0) {
      await showMessage({
        tone: 'warning',
        title: 'Added, but not in full',
        message: warnings.join('\n\n'),
      });
    }
    const unalignedOverlay = overlays.find(({ state }) => state === 'unaligned');
    if (unalignedOverlay) {
      navigation.navigate('Align', { overlayId: unalignedOverlay.id, notice: alignmentNotice });
      return;
    }
    const { id: overlayId, name } = overlays.at(-1);
    openTab(navigation, 'Map', { focus: { overlayId } });
    const subject = overlays.length === 1 ? name : `${overlays.length} overlays`;
    showToast({ message: `Added ${subject}, already aligned` });
  }

  return async function importFile(file) {
    const result = await runImporter(file).finally(() =>
      attemptCleanup(() => context.drivers.fileStore.remove(file.uri)),
    );
    if (result) await showResult(result);
  };
}
