import { attemptCleanup } from './writeFailure.js';

/**
 * Runs `task(reader)` and closes the file afterwards. The reader is a ByteSource. A failure to
 * close it is only logged, because `task` may have committed its result by then.
 */
export async function withFileReader(fileStore, uri, task) {
  const reader = await fileStore.openReader(uri);
  try {
    return await task(reader);
  } finally {
    await attemptCleanup(() => reader.close());
  }
}

/** Runs `task(writer)` and closes the file afterwards. */
export async function withFileWriter(fileStore, uri, task) {
  const writer = await fileStore.openWriter(uri);
  try {
    return await task(writer);
  } finally {
    await writer.close();
  }
}
