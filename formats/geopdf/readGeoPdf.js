import { RefusalError } from '../RefusalError.js';

// pdf-lib reports a damaged or encrypted file with errors of any type.
function convertToRefusal(error) {
  if (error instanceof RefusalError) return error;
  return new RefusalError('unreadableGeoreference', 'No map position could be read from this PDF', {
    cause: error,
  });
}

/** Applies `read` to the pages. pdf-lib and proj4 load here, on first use. */
async function readPages(bytes, read) {
  const { loadPages } = await import('./pdfPages.js');
  const { readPageGeoreference } = await import('./pageGeoreference.js');
  try {
    return read(await loadPages(bytes), readPageGeoreference);
  } catch (error) {
    throw convertToRefusal(error);
  }
}

/**
 * @param {number} pageNumber From 1.
 * @returns {Promise<import('../georeference.js').Georeference | null>} Null for a page that is not
 *   georeferenced. Rejects with a RefusalError for georeferencing that cannot be read.
 */
export function readGeoPdfPage(bytes, pageNumber) {
  return readPages(bytes, (pages, readPage) => {
    if (pageNumber > pages.length) throw new Error(`The page tree has no page ${pageNumber}.`);
    return readPage(pages[pageNumber - 1]);
  });
}

/**
 * Resolves to the georeference of each page, or null. An unreadable page is null too, unless no
 * page can be read: then its refusal is thrown.
 */
export function readGeoPdfPages(bytes) {
  return readPages(bytes, (pages, readPage) => {
    const errors = [];
    const georeferences = pages.map((page) => {
      try {
        return readPage(page);
      } catch (error) {
        errors.push(error);
        return null;
      }
    });
    if (errors.length > 0 && !georeferences.some(Boolean)) throw errors[0];
    return georeferences;
  });
}
