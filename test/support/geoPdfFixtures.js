import { degrees, PDFDocument, PDFString } from 'pdf-lib';

import { PAGE_SIZE, setPageEntries } from './pdfFixtures.js';

const WGS84_WKT =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],' +
  'PRIMEM["Greenwich",0],UNIT["Degree",0.017453292519943295]]';

export const createPdfString = (value) => PDFString.of(String(value));

/** By default the viewport is the whole 200 × 100 page, from 47.00° to 47.01° N and 10.00° to 10.03° E. */
export function createViewport({
  box = [0, 0, 200, 100],
  unitPoints = [0, 0, 0, 1, 1, 1, 1, 0],
  groundPoints = [47, 10, 47.01, 10, 47.01, 10.03, 47, 10.03],
  system = { WKT: createPdfString(WGS84_WKT) },
} = {}) {
  return {
    Type: 'Viewport',
    BBox: box,
    Measure: { Subtype: 'GEO', LPTS: unitPoints, GPTS: groundPoints, GCS: system },
  };
}

/** Each page is `{ rotationDeg?, ...entries of its dictionary }`, and 200 × 100 points. */
export async function createPdf(pages, { useObjectStreams = false } = {}) {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const { rotationDeg = 0, ...entries } of pages) {
    const page = document.addPage(PAGE_SIZE);
    page.setRotation(degrees(rotationDeg));
    setPageEntries(page, entries);
  }
  return document.save({ useObjectStreams });
}
