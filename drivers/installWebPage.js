/**
 * Writes a bundled page unless this release's copy exists, and resolves to its URI. The page goes
 * in the documents directory, because a WebView can be given read access to one directory only.
 * @param {string} directoryPath Holds nothing but this page.
 * @param {{ checksum: string, byteCount: number, html: string }} page
 */
export async function installWebPage(fileStore, directoryPath, { checksum, byteCount, html }) {
  const uri = fileStore.getDocumentUri(`${directoryPath}/${checksum}.html`);
  const fileInfo = await fileStore.getFileInfo(uri);
  if (fileInfo?.size !== byteCount) {
    await fileStore.remove(fileStore.getDocumentUri(directoryPath));
    await fileStore.writeFile(uri, html);
  }
  return uri;
}
