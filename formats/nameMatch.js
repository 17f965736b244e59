import { foldSearchText } from './searchText.js';

/**
 * @typedef {string} SearchKey The folded words of one or more names: '| munich | munchen |'. The
 *   delimiters turn "starts a word", "starts a name" and "equals a name" into substring tests.
 */

export const MATCH_LEVELS = { substring: -1, wordPrefix: 0, namePrefix: 1, exact: 2 };

const APOSTROPHES = /['`‘’ʻʼ]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~‐-―“”„«»]+/;
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);

/** Folds `text` into words. The last word is never expanded: "st" can be the start of "Stuttgart". */
export function splitSearchWords(text) {
  const words = foldSearchText(text).replace(APOSTROPHES, '').split(SEPARATORS).filter(Boolean);
  return words.map((word, index) => (index < words.length - 1 && ABBREVIATIONS.get(word)) || word);
}

/** @returns {SearchKey} */
export function createSearchKey(names) {
  return `| ${names.map((name) => splitSearchWords(name).join(' ')).join(' | ')} |`;
}

export function hasWordPrefix(searchKey, word) {
  return searchKey.includes(` ${word}`);
}

/** @returns {number | null} A value of MATCH_LEVELS, or null when `searchKey` lacks a word. */
export function getMatchLevel(searchKey, words) {
  if (!words.every((word) => searchKey.includes(word))) return null;
  const namePrefix = `| ${words.join(' ')}`;
  if (searchKey.includes(namePrefix)) {
    return searchKey.includes(`${namePrefix} |`) ? MATCH_LEVELS.exact : MATCH_LEVELS.namePrefix;
  }
  const isWordPrefix = words.every((word) => hasWordPrefix(searchKey, word));
  return isWordPrefix ? MATCH_LEVELS.wordPrefix : MATCH_LEVELS.substring;
}

/** A tenfold distance costs one match level. Distances below `floorM` count as about equal. */
export function computeDistancePenalty(distanceM, floorM) {
  return Math.log10(distanceM + floorM);
}
