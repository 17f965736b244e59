// Parses the dictionaries of a PDF within limits. PDFDocument.load has none: it inflates object and
// cross-reference streams of any size, and keeps a copy of every image.
import { Unzlib } from 'fflate';
// Under Metro, pdf-lib's ES build imports a tslib wrapper that throws.
import {
  ParseSpeeds,
  PDFName,
  PDFObjectStreamParser,
  PDFParser,
  PDFRawStream,
} from 'pdf-lib/cjs/index.js';

import { concatenateBytes } from '../concatenateBytes.js';
import { RefusalError } from '../RefusalError.js';
import { getEntry, getText, listElements } from './pdfValues.js';

const MAX_INFLATED_BYTE_COUNT = 20_000_000;
const MAX_VALUE_COUNT = 1_000_000;
// In bytes. One step inflates to at most 1,032 times this.
const INFLATE_STEP_SIZE = 4096;

/** Returns the function that adds to a total, and throws once the total exceeds `limit`. */
function createLimitedCounter(limit) {
  let total = 0;
  return function addCount(count) {
    total += count;
    if (total <= limit) return;
    throw new RefusalError('pdfTooComplex', 'This PDF is too complex to read its map position');
  };
}

function inflateStream({ dict, contents }, countBytes) {
  const filters = listElements(getEntry(dict, 'Filter')).join(' ');
  if (filters === '') return contents;
  if (filters !== '/FlateDecode') throw new Error(`Unsupported /Filter ${filters} in an ObjStm.`);
  const chunks = [];
  const inflater = new Unzlib((chunk) => {
    countBytes(chunk.length);
    chunks.push(chunk);
  });
  for (let start = 0; start < contents.length; start += INFLATE_STEP_SIZE) {
    const end = start + INFLATE_STEP_SIZE;
    inflater.push(contents.subarray(start, end), end >= contents.length);
  }
  return concatenateBytes(chunks);
}

function copyTrailerEntries(dictionary, trailerInfo) {
  for (const key of ['Root', 'Encrypt']) {
    trailerInfo[key] = dictionary.get(PDFName.of(key)) ?? trailerInfo[key];
  }
}

function isDigit(byte) {
  return byte >= 0x30 && byte <= 0x39;
}

class LimitedStreamParser extends PDFObjectStreamParser {
  constructor(stream, countValues) {
    super(stream);
    this.countValues = countValues;
  }

  parseRawInt() {
    this.countValues(1);
    return super.parseRawInt();
  }

  parseObject() {
    this.countValues(1);
    return super.parseObject();
  }
}

/** Reduces every stream to its dictionary, so that the base class decodes none. */
class LimitedFileParser extends PDFParser {
  constructor(bytes) {
    super(bytes, ParseSpeeds.Medium);
    this.countBytes = createLimitedCounter(MAX_INFLATED_BYTE_COUNT);
    this.countValues = createLimitedCounter(MAX_VALUE_COUNT);
  }

  parseObject() {
    this.countValues(1);
    const object = super.parseObject();
    if (!(object instanceof PDFRawStream)) return object;
    const type = getText(object.dict, 'Type');
    if (type === 'XRef') copyTrailerEntries(object.dict, this.context.trailerInfo);
    if (type === 'ObjStm') this.objectStream = object;
    return object.dict;
  }

  async parseIndirectObject() {
    this.objectStream = null;
    const ref = await super.parseIndirectObject();
    if (this.objectStream) {
      const { dict } = this.objectStream;
      const stream = PDFRawStream.of(dict, inflateStream(this.objectStream, this.countBytes));
      dict.delete(PDFName.of('Filter'));
      await new LimitedStreamParser(stream, this.countValues).parseIntoContext();
    }
    return ref;
  }

  // The base class skips an object after any error. An exceeded limit must end the parse instead.
  tryToParseInvalidIndirectObject() {
    this.countBytes(0);
    this.countValues(0);
    return super.tryToParseInvalidIndirectObject();
  }

  // The base class tries this, and catches an error, at every byte of stray data.
  matchIndirectObjectHeader() {
    const isNumberStart = isDigit(this.bytes.peek()) && !isDigit(this.bytes.peekAhead(-1));
    return isNumberStart && super.matchIndirectObjectHeader();
  }
}

/** Resolves to the document catalog, from which every other dictionary can be looked up. */
export async function loadCatalog(bytes) {
  const context = await new LimitedFileParser(bytes).parseDocument();
  return context.lookup(context.trailerInfo.Root);
}
