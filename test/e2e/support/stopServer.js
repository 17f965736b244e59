export default function stopServer() {
  globalThis.stopPreviewServer();
}
