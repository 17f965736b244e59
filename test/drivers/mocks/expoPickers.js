// expo-document-picker and expo-image-picker.

import { CACHE_PATH, getPhoneState, mockPhone, putMockFile } from './mockPhone.js';

function createResult(file, nameField) {
  if (!file) return { canceled: true, assets: null };
  if (file.errorMessage) throw new Error(file.errorMessage);
  const uri = putMockFile(`${CACHE_PATH}/Picker/${crypto.randomUUID()}`, file.bytes);
  return { canceled: false, assets: [{ uri, [nameField]: file.name }] };
}

function takePickedFile() {
  const [file, ...pickedFiles] = getPhoneState().pickedFiles;
  mockPhone.deviceState.setState({ pickedFiles });
  return file;
}

export async function getDocumentAsync() {
  return createResult(takePickedFile(), 'name');
}

export async function launchImageLibraryAsync() {
  return createResult(takePickedFile(), 'fileName');
}

export async function requestCameraPermissionsAsync() {
  const status = getPhoneState().cameraAccess;
  return { status, granted: status === 'granted' };
}

export async function launchCameraAsync() {
  if (getPhoneState().cameraAccess !== 'granted') throw new Error('User rejected permissions');
  return launchImageLibraryAsync();
}

export async function getPendingResultAsync() {
  const { pendingPhoto } = getPhoneState();
  mockPhone.deviceState.setState({ pendingPhoto: null });
  return pendingPhoto && createResult(pendingPhoto, 'fileName');
}
