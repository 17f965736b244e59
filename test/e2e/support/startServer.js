import { startPreviewServer } from '../../../scripts/previewServer.js';

export default async function startServer() {
  globalThis.stopPreviewServer = await startPreviewServer();
}
