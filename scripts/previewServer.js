import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const OUTPUT_DIRECTORY = path.resolve('dev/dist');

function exportPreview() {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['scripts/expo.js', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev'],
    { encoding: 'utf8', env: { ...process.env, NODE_ENV: 'production' } },
  );
  if (status !== 0) {
    throw new Error(`expo export exited with status ${status}.\n${stdout}${stderr}`);
  }
}

/**
 * Exports the preview and serves it on localhost, unless E2E_BASE_URL names a running one. Sets
 * that variable and resolves to the function that stops the server.
 */
export async function startPreviewServer() {
  if (process.env.E2E_BASE_URL) return () => {};
  exportPreview();
  const server = createServer(sirv(OUTPUT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.E2E_BASE_URL = `http://127.0.0.1:${server.address().port}`;
  return () => {
    delete process.env.E2E_BASE_URL;
    server.close();
  };
}
