import { strFromU8, strToU8, zlibSync } from 'fflate';

import { loadPages } from '../../../formats/geopdf/pdfPages.js';
import { getNumber } from '../../../formats/geopdf/pdfValues.js';

/** Object 1 is the catalog, and `objects` are numbered from 2, the root of the page tree. */
function loadObjects(...objects) {
  const body = ['<< /Type /Catalog /Pages 2 0 R >>', ...objects]
    .map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`)
    .join('');
  return loadPages(strToU8(`%PDF-1.7\n${body}trailer << /Root 1 0 R >>`, true));
}

function formatStream(entries, bytes) {
  const data = strFromU8(zlibSync(bytes, { level: 1 }), true);
  return `<< ${entries} /Filter /FlateDecode /Length ${data.length} >>\nstream\n${data}\nendstream`;
}

const ONE_PAGE = ['<< /Type /Pages /Kids [3 0 R] /Rotate 90 >>', '<< /Type /Page >>'];

test('a page inherits the rotation of its parent', async () => {
  const [page] = await loadObjects(...ONE_PAGE);
  expect(getNumber(page, 'Rotate')).toBe(90);
});

test('a page without /Type keeps its page number', async () => {
  const pages = await loadObjects(
    '<< /Type /Pages /Kids [3 0 R 4 0 R] >>',
    '<< /Rotate 90 >>',
    '<< /Type /Page /Rotate 180 >>',
  );
  expect(pages.map((page) => getNumber(page, 'Rotate'))).toEqual([90, 180]);
});

test('a page tree that repeats a node is rejected', async () => {
  const pages = loadObjects('<< /Kids [3 0 R 3 0 R] >>', '<< /Kids [4 0 R] >>', '<< >>');
  await expect(pages).rejects.toThrow(/twice/);
});

test('object streams that together exceed the limit are refused', async () => {
  const stream = formatStream('/Type /ObjStm /N 0 /First 0', new Uint8Array(7_000_000));
  await expect(loadObjects(...ONE_PAGE, stream, stream, stream)).rejects.toMatchObject({
    code: 'pdfTooComplex',
  });
});

test('an object stream that lists one large object many times is refused', async () => {
  const bytes = strToU8(`${'9 0 '.repeat(1000)}[${'[]'.repeat(2000)}]`);
  const stream = formatStream('/Type /ObjStm /N 1000 /First 4000', bytes);
  await expect(loadObjects(...ONE_PAGE, stream)).rejects.toMatchObject({ code: 'pdfTooComplex' });
});

// A parser that is quadratic in it would not finish.
test('a long run of stray digits is skipped', async () => {
  expect(await loadObjects(...ONE_PAGE, `null endobj x${'1'.repeat(200_000)}x`)).toHaveLength(1);
});

test('the entries that a cross-reference stream declares are not read', async () => {
  const stream = formatStream('/Type /XRef /Size 2000000000 /W [0 0 0]', new Uint8Array(1));
  expect(await loadObjects(...ONE_PAGE, stream)).toHaveLength(1);
});
