/**
 * Converts an expo-image-picker result. iOS gives a camera photo no file name.
 * @returns {import('../driverTypes.js').InputFile | null}
 */
export function readPickedPhoto({ canceled, assets }) {
  if (canceled) return null;
  const [{ uri, fileName }] = assets;
  return { uri, name: fileName ?? 'Photo.jpg' };
}
