/**
 * Copies `file` into the cache directory, as a system picker does.
 * @returns {Promise<import('../../drivers/driverTypes.js').InputFile | null>}
 */
export async function storeInputFile(fileStore, file) {
  if (!file) return null;
  if (file.errorMessage) throw new Error(file.errorMessage);
  const uri = fileStore.getCacheUri(`picked/${crypto.randomUUID()}`);
  await fileStore.writeFile(uri, file.bytes);
  return { uri, name: file.name };
}
