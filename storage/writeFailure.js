import { formatByteCount } from '../formats/byteSize.js';
import { RefusalError } from '../formats/RefusalError.js';
import { CancellationError } from '../formats/taskControl.js';

// Left free for the record store and the system.
const RESERVED_BYTE_COUNT = 5_000_000;

// POSIX's ENOSPC, SQLite's SQLITE_FULL and Foundation's NSFileWriteOutOfSpaceError (code 640).
const FULL_DISK_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space|Code=640/i;

function createFullDiskError(detail, cause) {
  return new RefusalError('storageFull', 'Not enough storage space', { detail, cause });
}

/** Refuses, before any work starts, a task that will write `byteCount` bytes and cannot. */
export async function requireFreeSpace(fileStore, byteCount) {
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - (await fileStore.getFreeByteCount());
  if (missingByteCount > 0) {
    throw createFullDiskError(
      `Free ${formatByteCount(missingByteCount)} on this phone and try again. Nothing was changed.`,
    );
  }
}

/** Returns the error to throw for `error`, which a storage or file operation raised. */
export function explainWriteFailure(error) {
  if (error instanceof RefusalError || error instanceof CancellationError) return error;
  if (FULL_DISK_PATTERN.test(error.message)) {
    return createFullDiskError(
      'Free some space on this phone and try again. Nothing was changed.',
      error,
    );
  }
  console.warn('A storage operation failed.', error);
  return new RefusalError('writeFailed', 'Could not save', {
    detail: 'Nothing was changed. Check that this phone has free space, and try again.',
    cause: error,
  });
}

/** Logs a failure of `cleanUp` instead of failing the task: the next start removes the orphans. */
export async function attemptCleanup(cleanUp) {
  try {
    await cleanUp();
  } catch (error) {
    console.warn('A cleanup step failed.', error);
  }
}

/** Runs `writeFile`. If it fails, removes the partial file at `uri` and explains the failure. */
export async function writeOrRemove(fileStore, uri, writeFile) {
  try {
    return await writeFile();
  } catch (error) {
    await attemptCleanup(() => fileStore.remove(uri));
    throw explainWriteFailure(error);
  }
}
