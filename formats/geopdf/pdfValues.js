// Reads pdf-lib objects as plain values. A missing or mistyped entry is undefined.
// Under Metro, pdf-lib's ES build imports a tslib wrapper that throws.
import { PDFArray, PDFDict, PDFName, PDFNumber } from 'pdf-lib/cjs/index.js';

export function getEntry(dictionary, key) {
  return dictionary instanceof PDFDict ? dictionary.lookup(PDFName.of(key)) : undefined;
}

/** Returns the elements of an array, or a single value as an array of one. */
export function listElements(value) {
  if (value === undefined) return [];
  if (!(value instanceof PDFArray)) return [value];
  return Array.from({ length: value.size() }, (_, index) => value.lookup(index));
}

/** Reads a string or a name. */
export function getText(dictionary, key) {
  return getEntry(dictionary, key)?.decodeText?.();
}

// LGIDict writers store numbers as strings, to keep more digits than PDF numbers guarantee.
function convertToNumber(value) {
  return value instanceof PDFNumber ? value.asNumber() : parseFloat(value?.decodeText?.());
}

export function getNumber(dictionary, key) {
  const number = convertToNumber(getEntry(dictionary, key));
  return Number.isFinite(number) ? number : undefined;
}

export function convertToNumbers(array) {
  const numbers = listElements(array).map(convertToNumber);
  return numbers.length > 0 && numbers.every(Number.isFinite) ? numbers : undefined;
}

/** Reads a flat array of numbers as points. */
export function getPoints(dictionary, key) {
  const numbers = convertToNumbers(getEntry(dictionary, key));
  if (!numbers || numbers.length % 2 !== 0) return undefined;
  return Array.from({ length: numbers.length / 2 }, (_, index) => ({
    x: numbers[2 * index],
    y: numbers[2 * index + 1],
  }));
}
