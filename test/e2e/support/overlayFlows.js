// Steps that the overlay tests, screenshots and benchmarks share.
import { waitUntil } from './waitUntil.js';

/** Opens the Add sheet and picks `{ name, bytes }` in the browser's file chooser. */
export async function addFile(app, { name, bytes }, sourceLabel = 'Pick image or PDF') {
  await app.openTab('Overlays');
  await app.pressButton('Add');
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(sourceLabel),
  ]);
  await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
}

export async function chooseRowAction(app, overlayName, actionLabel) {
  await app.openTab('Overlays');
  await app.pressButton(`Actions for ${overlayName}`);
  await app.findByRole('dialog').getByRole('button', { name: actionLabel, exact: true }).click();
}

/** Resolves to the `{ name, mimeType, bytes }` that reaches the share sheet. */
export async function shareOverlay(app, overlayName, formatLabel) {
  await chooseRowAction(app, overlayName, 'Share');
  if (formatLabel) await app.pressButton(formatLabel);
  return waitUntil(() =>
    app.page.evaluate(() => {
      const { name, mimeType, bytes } = window.previewControls.getSharedItems().at(-1);
      return { name, mimeType, bytes };
    }),
  );
}

/** Resolves to the bytes of an image whose pixels are `[x, y, width, height, color]` rectangles. */
export function drawImage(app, { widthPx, heightPx, type = 'image/png' }, rectangles) {
  return app.page.evaluate(
    async (image) => {
      const canvas = new OffscreenCanvas(image.widthPx, image.heightPx);
      const context = canvas.getContext('2d');
      for (const [x, y, width, height, color] of image.rectangles) {
        context.fillStyle = color;
        context.fillRect(x, y, width, height);
      }
      const blob = await canvas.convertToBlob({ type: image.type });
      return new Uint8Array(await blob.arrayBuffer());
    },
    { widthPx, heightPx, type, rectangles },
  );
}

/** Names the colour of an overlay's stored image at each `[x, y]`, given as fractions of its size. */
export function readStoredColors(app, overlay, fractionPoints) {
  return app.page.evaluate(
    async ({ filePath, points }) => {
      const { fileStore } = window.previewDrivers;
      const bytes = await fileStore.readBytes(fileStore.getDocumentUri(filePath));
      const bitmap = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      const names = ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'];
      return points.map(([x, y]) => {
        context.reset();
        context.drawImage(bitmap, -Math.floor(x * bitmap.width), -Math.floor(y * bitmap.height));
        const [red, green, blue, alpha] = context.getImageData(0, 0, 1, 1).data;
        return alpha === 0 ? 'transparent' : names[(red >> 7) * 4 + (green >> 7) * 2 + (blue >> 7)];
      });
    },
    { filePath: overlay.filePath, points: fractionPoints },
  );
}

/** Resolves to the paths of all images, pyramids and cached files other than base tiles. */
export function listOverlayFiles(app) {
  return app.page.evaluate(async () => {
    const { fileStore } = window.previewDrivers;
    async function listFiles(uri) {
      const entries = await fileStore.listDirectory(uri);
      const uris = entries.map(({ name, isDirectory }) =>
        isDirectory ? listFiles(`${uri}/${name}`) : `${uri}/${name}`,
      );
      return (await Promise.all(uris)).flat();
    }
    const directoryUris = [
      fileStore.getDocumentUri('images'),
      fileStore.getDocumentUri('pyramids'),
      fileStore.getCacheUri(''),
    ];
    return (await Promise.all(directoryUris.map(listFiles))).flat();
  });
}
