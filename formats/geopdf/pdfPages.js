// Under Metro, pdf-lib's ES build imports a tslib wrapper that throws.
import { PDFName } from 'pdf-lib/cjs/index.js';

import { loadCatalog } from './pdfObjects.js';
import { getEntry, listElements } from './pdfValues.js';

const INHERITED_KEYS = ['MediaBox', 'CropBox', 'Rotate'];

function inheritAttributes(node, parent) {
  for (const key of INHERITED_KEYS) {
    const value = getEntry(node, key) ?? getEntry(parent, key);
    if (value) node.set(PDFName.of(key), value);
  }
}

/** Like pdf.js, this takes any node without /Kids for a page, so that page numbers agree. */
function listPages(node, parent, visitedNodes) {
  const kids = getEntry(node, 'Kids');
  inheritAttributes(node, parent);
  if (!kids) return [node];
  if (visitedNodes.has(node)) throw new Error('The page tree lists one of its nodes twice.');
  visitedNodes.add(node);
  return listElements(kids).flatMap((kid) => listPages(kid, node, visitedNodes));
}

/** Resolves to the dictionary of each page, with the boxes and rotation that it inherits. */
export async function loadPages(bytes) {
  const pageTree = getEntry(await loadCatalog(bytes), 'Pages');
  if (!pageTree) throw new Error('The catalog has no /Pages.');
  return listPages(pageTree, undefined, new Set());
}
