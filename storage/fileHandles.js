async function runAndClose(handle, task) {
  try {
    return await task(handle);
  } finally {
    await handle.close();
  }
}

/** Runs `task(reader)` and closes the file afterwards. The reader is a ByteSource. */
export async function withFileReader(fileStore, uri, task) {
  return runAndClose(await fileStore.openReader(uri), task);
}

/** Runs `task(writer)` and closes the file afterwards. */
export async function withFileWriter(fileStore, uri, task) {
  return runAndClose(await fileStore.openWriter(uri), task);
}
