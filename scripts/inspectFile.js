// Usage: npm run -s inspect -- FILE
// Runs the app's own readers on one file and prints one JSON object.
import { open } from 'node:fs/promises';
import path from 'node:path';

import { RefusalError } from '../formats/RefusalError.js';
import { describeFile } from './inspect/describeFile.js';

async function openFile(filePath) {
  try {
    return await open(filePath);
  } catch (cause) {
    throw new RefusalError('unreadablePath', `Cannot open ${filePath}: ${cause.code}`, { cause });
  }
}

/** @returns {import('../formats/byteSource.js').ByteSource} */
function createFileSource(handle, size) {
  async function read(offset, length) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    await handle.read(bytes, 0, bytes.length, offset);
    return bytes;
  }
  return { size, read };
}

async function inspectFile(filePath) {
  const handle = await openFile(filePath);
  try {
    const stats = await handle.stat();
    if (!stats.isFile()) throw new RefusalError('unreadablePath', `${filePath} is not a file`);
    return await describeFile(createFileSource(handle, stats.size), path.parse(filePath).name);
  } finally {
    await handle.close();
  }
}

try {
  if (!process.argv[2]) throw new RefusalError('usage', 'Usage: npm run -s inspect -- FILE');
  // npm runs scripts in the project root; INIT_CWD is the directory of the caller.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', process.argv[2]);
  console.log(JSON.stringify(await inspectFile(filePath), null, 2));
} catch (error) {
  if (!(error instanceof RefusalError)) throw error;
  console.log(JSON.stringify({ error: [error.message, error.detail].filter(Boolean).join('. ') }));
  process.exitCode = 1;
}
