import { readGeoPdfPage } from '../../formats/geopdf/readGeoPdf.js';
import { RefusalError } from '../../formats/RefusalError.js';
import { alignImage, createManualAlignment } from './alignImage.js';

/**
 * @param {{ widthPx: number, heightPx: number }} size Of the rendered page.
 * @returns {Promise<import('./alignImage.js').FileAlignment>} Empty for an ordinary page.
 */
export async function readPdfAlignment(fileStore, uri, pageNumber, size) {
  try {
    const georeference = await readGeoPdfPage(await fileStore.readBytes(uri), pageNumber);
    return georeference ? alignImage(georeference, size) : {};
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return createManualAlignment(error.message);
  }
}
