import { appendToField } from './createDeviceState.js';

/** The functions through which a test or the preview's panel operates the simulated phone. */
export function createDeviceControls(deviceState) {
  const { getState, setState } = deviceState;
  return {
    setPosition: (position) => setState({ position }),
    setHeading: (heading) => setState({ heading }),
    setLocationAccess: (access) =>
      setState({ locationAccess: { ...getState().locationAccess, ...access } }),
    setCameraAccess: (cameraAccess) => setState({ cameraAccess }),
    setConnected: (isConnected) => setState({ isConnected }),
    setForeground: (isForeground) => setState({ isForeground }),
    setRegionCode: (regionCode) => setState({ regionCode }),
    setFreeByteCount: (freeByteCount) => setState({ freeByteCount }),
    setClipboardText: (clipboardText) => setState({ clipboardText }),
    setTileBehavior: (tileBehavior) => setState({ tileBehavior }),
    /** `file` is `{ name, bytes }`, null for a cancelled picker, or `{ errorMessage }`. */
    queuePickedFile: (file) => appendToField(deviceState, 'pickedFiles', file),
    setPendingPhoto: (pendingPhoto) => setState({ pendingPhoto }),
    /** `file` is `{ name, bytes }` or `{ errorMessage }`. */
    sendIncomingFile: (file) => appendToField(deviceState, 'incomingFiles', file),
    /** Each item is `{ name, mimeType, title, bytes }` or `{ text }`. */
    getSharedItems: () => getState().sharedItems,
    getCallLog: () => getState().callLog,
    terminateWebViews: () =>
      setState({ webViewTerminationCount: getState().webViewTerminationCount + 1 }),
  };
}
