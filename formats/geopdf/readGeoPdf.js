import { RefusalError } from '../RefusalError.js';

/** Applies `read` to the pages. pdf-lib and proj4 load here, on first use. */
async function readPages(bytes, read) {
  const { loadPages, readPageGeoreference } = await import('./pageGeoreference.js');
  try {
    return read(await loadPages(bytes), readPageGeoreference);
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    // pdf-lib reports a damaged or encrypted file with errors of any type.
    throw new RefusalError(
      'unreadableGeoreference',
      'No map position could be read from this PDF',
      {
        cause: error,
      },
    );
  }
}

/**
 * @param {number} pageNumber From 1.
 * @returns {Promise<import('../georeference.js').Georeference | null>} Null for a page that is not
 *   georeferenced. Rejects with a RefusalError for georeferencing that cannot be read.
 */
export function readGeoPdfPage(bytes, pageNumber) {
  return readPages(bytes, (pages, readPage) => readPage(pages[pageNumber - 1]));
}

/** Resolves to the result of `readGeoPdfPage` for each page. */
export function readGeoPdfPages(bytes) {
  return readPages(bytes, (pages, readPage) => pages.map(readPage));
}
