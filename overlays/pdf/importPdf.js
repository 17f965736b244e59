import { RefusalError } from '../../formats/RefusalError.js';
import { narrowProgress } from '../../formats/taskControl.js';
import { withFileReader } from '../../storage/fileHandles.js';
import { readPdfAlignment } from '../georeferenced/readPdfAlignment.js';
import { addOverlays } from '../services/addOverlays.js';
import { JPEG_ENCODING } from '../services/imageEncoding.js';
import { MAX_PDF_BYTE_COUNT, requireFileWithinLimit } from '../services/importLimits.js';
import { withImportWorkspace } from '../services/importWorkspace.js';
import { PageError } from './rendererConnection.js';
import { receiveImage } from './receiveImage.js';

const PAGE_LONG_SIDE_PX = 4000;
const SKIPPED_CONTENT_WARNING =
  'Part of this page is damaged and could not be drawn. Compare it with the original before you rely on it.';

async function callPdfMethod(session, method, params) {
  try {
    return await session.callMethod(method, params);
  } catch (error) {
    if (!(error instanceof PageError)) throw error;
    if (error.pageErrorName === 'PasswordException') {
      throw new RefusalError('passwordProtected', 'This PDF needs a password', {
        detail: 'Open it in a PDF app, save a copy without the password, and add that.',
        cause: error,
      });
    }
    throw new RefusalError('damagedPdf', 'Unsupported file', {
      detail: 'This PDF is damaged or incomplete. Get a new copy and try again.',
      cause: error,
    });
  }
}

/**
 * Loads the PDF at `uri` into the renderer page and returns its page count.
 * @param {import('./createPdfRenderer.js').RendererSession} session
 */
export async function openPdf({ fileStore }, session, uri, taskOptions = {}) {
  session.cancelOn(taskOptions.signal);
  await withFileReader(fileStore, uri, (reader) => {
    requireFileWithinLimit(reader.size, MAX_PDF_BYTE_COUNT);
    return session.sendInput(reader, taskOptions.onProgress);
  });
  return (await callPdfMethod(session, 'openDocument')).pageCount;
}

async function renderPage(session, pageNumber) {
  const params = { pageNumber, longSidePx: PAGE_LONG_SIDE_PX, encoding: JPEG_ENCODING };
  const output = await callPdfMethod(session, 'renderPage', params);
  // pdf.js skips content that it cannot parse, so a damaged page can render as an empty one.
  if (output.isBlank) {
    throw new RefusalError('blankPage', 'This page is blank', {
      detail: 'It is empty, or its content is damaged. Check it in a PDF app.',
    });
  }
  return output;
}

/**
 * Adds one page of the PDF that `openPdf` loaded; aligned, when the page is georeferenced.
 * @param {import('../services/addOverlays.js').ImportContext} context
 * @param {{ uri: string, name: string, pageNumber: number }} source `pageNumber` starts at 1.
 * @returns {Promise<import('../services/addOverlays.js').ImportResult>}
 */
export function importPdfPage(context, session, { uri, name, pageNumber }, taskOptions = {}) {
  const { fileStore } = context.drivers;
  const { signal, onProgress } = taskOptions;
  return withImportWorkspace(context.drivers, async (workspace) => {
    session.cancelOn(signal);
    onProgress?.(0.1);
    const output = await renderPage(session, pageNumber);
    onProgress?.(0.6);
    const image = await receiveImage({ fileStore, workspace, session }, output, JPEG_ENCODING);
    const storedImage = await workspace.storeImage(image, narrowProgress(taskOptions, 0.7, 0.9));
    const { points, alignmentNotice } = await readPdfAlignment(fileStore, uri, pageNumber, image);
    const fields = { ...storedImage, name, sourceKind: 'pdf', pdfPage: pageNumber };
    return {
      overlays: await addOverlays(context, [{ fields, points }], signal),
      alignmentNotice,
      warnings: output.hasSkippedContent ? [SKIPPED_CONTENT_WARNING] : [],
    };
  });
}
