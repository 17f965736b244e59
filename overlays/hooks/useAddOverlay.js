import { useDrivers } from '../../drivers/DriversContext.js';
import { useFilePicker } from '../../ui/FileRouterContext.js';
import { useDialogs } from '../../ui/useDialogs.js';

/** Returns the function that asks for a source and passes a photo to `importFile`. */
export function useAddOverlay(importFile) {
  const { camera, filePicker, system } = useDrivers();
  const { chooseOption, confirm } = useDialogs();
  const addFile = useFilePicker();

  async function addLibraryPhoto() {
    const file = await filePicker.pickPhoto();
    if (file) await importFile({ ...file, kind: 'libraryPhoto' });
  }

  async function explainDeniedCamera() {
    const shouldOpenSettings = await confirm({
      tone: 'warning',
      title: 'Camera access is off',
      message:
        'To photograph a map, allow Groundsheet to use the camera in your phone’s settings. You can still choose a photo that you already have.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await system.openPermissionSettings();
  }

  async function addCameraPhoto() {
    if ((await camera.requestAccess()) !== 'granted') {
      await explainDeniedCamera();
      return;
    }
    const file = await camera.takePhoto();
    if (file) await importFile({ ...file, kind: 'cameraPhoto' });
  }

  const options = [
    {
      icon: 'document-outline',
      label: 'Pick image or PDF',
      subtitle: 'From this phone, an SD card or Drive',
      value: addFile,
    },
    {
      icon: 'images-outline',
      label: 'Choose from photos',
      subtitle: 'A picture or screenshot you already have',
      value: addLibraryPhoto,
    },
    {
      icon: 'camera-outline',
      label: 'Take photo',
      subtitle: 'A paper map or a signboard',
      value: addCameraPhoto,
    },
    {
      icon: 'archive-outline',
      label: 'Import shared overlay',
      subtitle: 'A package or KMZ someone sent you',
      value: addFile,
    },
  ];

  return async function addOverlay() {
    const addFromSource = await chooseOption({ title: 'Add overlay', options });
    await addFromSource?.();
  };
}
