import { useDialogs } from '../../ui/useDialogs.js';
import PdfPagePicker from '../components/PdfPagePicker.js';
import { importPdfPage, openPdf } from '../pdf/importPdf.js';
import { createThumbnailLoader } from '../pdf/thumbnailLoader.js';

/** Returns the function that imports one page of a PDF. It resolves to null when none is chosen. */
export function usePdfImport(context) {
  const { runWithProgress, showDialog } = useDialogs();

  async function choosePageNumber(session, name, pageCount) {
    const loadThumbnail = createThumbnailLoader(session);
    const choice = await showDialog(({ close }) => (
      <PdfPagePicker
        name={name}
        pageCount={pageCount}
        loadThumbnail={loadThumbnail}
        onClose={close}
      />
    ));
    if (choice?.error) throw choice.error;
    return choice?.pageNumber;
  }

  return function importPdf({ uri, name }) {
    return context.drivers.pdfRenderer.withSession(async (session) => {
      const pageCount = await runWithProgress({ title: 'Opening PDF', message: name }, (options) =>
        openPdf(context.drivers, session, uri, options),
      );
      const pageNumber = pageCount === 1 ? 1 : await choosePageNumber(session, name, pageCount);
      if (!pageNumber) return null;
      const pageName = pageCount === 1 ? name : `${name}, page ${pageNumber}`;
      return runWithProgress({ title: 'Adding overlay', message: pageName }, (options) =>
        importPdfPage(context, session, { uri, name: pageName, pageNumber }, options),
      );
    });
  };
}
