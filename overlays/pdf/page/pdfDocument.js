import { fromBase64 } from '@exodus/bytes/base64.js';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// A file:// page cannot start a worker. This module sets globalThis.pdfjsWorker, which makes
// pdf.js parse on the page's own thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { mapColors } from '../../../ui/theme.js';
import { isCanvasWhite, withCanvas } from './canvas.js';
import { detectSkippedContent } from './skippedContent.js';
import { setOutput, takeInput } from './transferBuffers.js';

/** Serves the fonts, character maps and image decoders that the build embeds in the page. */
class EmbeddedDataFactory {
  async fetch({ filename }) {
    const element = document.getElementById(filename);
    if (!element) throw new Error(`The renderer page has no resource named "${filename}".`);
    return fromBase64(element.textContent);
  }
}

let pdfDocument = null;

export async function openDocument() {
  pdfDocument = await getDocument({
    data: await takeInput().arrayBuffer(),
    BinaryDataFactory: EmbeddedDataFactory,
    isEvalSupported: false,
    // The embedded standard fonts give the same picture on every phone.
    useSystemFonts: false,
  }).promise;
  if (pdfDocument.numPages === 0) throw new Error('The document has no page.');
  return { pageCount: pdfDocument.numPages };
}

async function withRenderedPage(pageNumber, longSidePx, encode) {
  const page = await pdfDocument.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longSidePx / Math.max(width, height) });
  return withCanvas({ widthPx: viewport.width, heightPx: viewport.height }, async (canvas) => {
    // Georeferencing needs the page to fill the canvas exactly, whose size is rounded.
    const transform = [canvas.width / viewport.width, 0, 0, canvas.height / viewport.height, 0, 0];
    const hasSkippedContent = await detectSkippedContent(
      () => page.render({ canvas, viewport, transform, background: mapColors.paper }).promise,
    );
    page.cleanup();
    return encode(canvas, hasSkippedContent);
  });
}

export function renderPage({ pageNumber, longSidePx, encoding }) {
  return withRenderedPage(pageNumber, longSidePx, async (canvas, hasSkippedContent) => ({
    hasSkippedContent,
    isBlank: isCanvasWhite(canvas),
    ...(await setOutput(canvas, encoding)),
  }));
}

/** Returns a data URI. */
export function renderThumbnail({ pageNumber, longSidePx }) {
  return withRenderedPage(pageNumber, longSidePx, (canvas) => canvas.toDataURL('image/jpeg'));
}
