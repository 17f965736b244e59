import { degrees, PDFDocument, PDFHexString, PDFName, rgb, StandardFonts } from 'pdf-lib';

export const PAGE_SIZE = [200, 100];

export function setPageEntries(page, entries) {
  for (const [key, value] of Object.entries(entries)) {
    page.node.set(PDFName.of(key), page.doc.context.obj(value));
  }
}

/**
 * Each 200 × 100 pt page is red in its top left quarter and blue in its bottom right one, and shows
 * its number. `entries` go into every page's dictionary.
 */
export async function createColorPdf({ pageCount = 1, rotationDeg = 0, entries = {} } = {}) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = document.addPage(PAGE_SIZE);
    page.setRotation(degrees(rotationDeg));
    page.drawRectangle({ x: 0, y: 50, width: 100, height: 50, color: rgb(1, 0, 0) });
    page.drawRectangle({ x: 100, y: 0, width: 100, height: 50, color: rgb(0, 0, 1) });
    page.drawText(String(pageNumber), { x: 170, y: 80, size: 14, font });
    setPageEntries(page, entries);
  }
  return document.save();
}

/** `drawPage(page, document)` fills the only page. */
async function createSinglePagePdf(drawPage) {
  const document = await PDFDocument.create({ updateMetadata: false });
  await drawPage(document.addPage(PAGE_SIZE), document);
  return document.save({ useObjectStreams: false });
}

export function createBlankPdf() {
  return createSinglePagePdf(() => {});
}

/** Its content has one rectangle and then more operands than any operator takes. */
export function createPartlyDamagedPdf() {
  return createSinglePagePdf((page, { context }) => {
    const content = `0 0 50 50 re f ${'1 '.repeat(120)}0 0 200 100 re f`;
    page.node.addContentStream(context.register(context.stream(content)));
  });
}

export async function createPagelessPdf() {
  return (await PDFDocument.create()).save({ addDefaultPage: false });
}

/** A black square glyph of a font that the file does not embed covers the centre of the page. */
export function createUnembeddedFontPdf() {
  return createSinglePagePdf(async (page, document) => {
    const font = await document.embedFont(StandardFonts.ZapfDingbats);
    page.drawText('■', { x: 70, y: 22, size: 80, font });
  });
}

/** A Group 4 fax image, as scanners write, fills the page: black on the left, white on the right. */
export function createScanPdf() {
  // ITU-T T.6, 8 × 8 px. Row 1: horizontal mode (001), white 0 (00110101), black 4 (011), V0 (1).
  // Each later row repeats the one above with three V0 codes.
  const faxBits = `001 00110101 011 1 ${'111'.repeat(7)}`.replaceAll(' ', '').padEnd(40, '0');
  const faxBytes = Uint8Array.from(faxBits.match(/.{8}/g), (bits) => parseInt(bits, 2));
  return createSinglePagePdf((page, { context }) => {
    const image = context.stream(faxBytes, {
      Subtype: 'Image',
      Width: 8,
      Height: 8,
      BitsPerComponent: 1,
      ColorSpace: 'DeviceGray',
      Filter: 'CCITTFaxDecode',
      DecodeParms: { K: -1, Columns: 8, Rows: 8, EndOfBlock: false },
    });
    page.node.setXObject(PDFName.of('Scan'), context.register(image));
    page.node.addContentStream(context.register(context.stream('200 0 0 100 0 0 cm /Scan Do')));
  });
}

/** Its encryption dictionary does not match the empty password, so a reader has to ask for one. */
export function createEncryptedPdf() {
  return createSinglePagePdf((_, { context }) => {
    const key = PDFHexString.of('5a'.repeat(32));
    const encryption = context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: key, U: key });
    context.trailerInfo.Encrypt = context.register(encryption);
    context.trailerInfo.ID = context.obj([key, key]);
  });
}
