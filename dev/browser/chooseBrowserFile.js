/** Opens the browser's file chooser. Resolves to `{ name, bytes }`, or to null on cancel. */
export async function chooseBrowserFile(mimeTypeFilter) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypeFilter,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const [file] = input.files;
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
