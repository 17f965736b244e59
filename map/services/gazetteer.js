import {
  computeDistancePenalty,
  getMatchLevel,
  hasWordPrefix,
  splitSearchWords,
} from '../../formats/nameMatch.js';
import { createCheckpoint } from '../../formats/taskControl.js';
import { createTopScores } from '../../formats/topScores.js';
import { computeDistance } from '../../geodesy/greatCircle.js';

/**
 * @typedef {object} Place
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {string} region The country, after the state or province where the gazetteer has one.
 * @property {'town' | 'park' | 'peak' | 'lake' | 'landmark'} kind
 */

export const MIN_PLACE_QUERY_LENGTH = 2;

const RESULT_LIMIT = 20;
const DISTANCE_FLOOR_M = 10_000;
const CANDIDATES_PER_CHECKPOINT = 500;

function parseNumberColumn(text) {
  return new Float64Array(text.split('\n'));
}

/** Decodes the output of scripts/buildGazetteer.js, in which each column is one string of lines. */
export function decodeGazetteer(gazetteerFile) {
  const searchKeys = gazetteerFile.searchKeys.split('\n');
  const keyEndOffsets = new Uint32Array(searchKeys.length);
  let offset = 0;
  searchKeys.forEach((searchKey, row) => {
    offset += searchKey.length + 1;
    keyEndOffsets[row] = offset;
  });
  return {
    keyText: gazetteerFile.searchKeys,
    keyEndOffsets,
    categories: gazetteerFile.categories,
    names: gazetteerFile.names.split('\n'),
    latitudes: parseNumberColumn(gazetteerFile.latitudes),
    longitudes: parseNumberColumn(gazetteerFile.longitudes),
    populations: parseNumberColumn(gazetteerFile.populations),
    categoryIndexes: parseNumberColumn(gazetteerFile.categoryIndexes),
  };
}

/** One native scan of all keys costs far less without a JIT than one call for each row. */
function findRowsWithWordPrefix({ keyText, keyEndOffsets }, word) {
  const rows = [];
  const pattern = ` ${word}`;
  let row = 0;
  let offset = keyText.indexOf(pattern);
  while (offset !== -1) {
    while (keyEndOffsets[row] <= offset) row += 1;
    rows.push(row);
    offset = keyText.indexOf(pattern, keyEndOffsets[row]);
  }
  return rows;
}

/** A word that the name lacks must name the region, as in "paris texas". */
function matchRow(gazetteer, row, words) {
  const { keyText, keyEndOffsets, categories, categoryIndexes } = gazetteer;
  const searchKey = keyText.slice(keyEndOffsets[row - 1] ?? 0, keyEndOffsets[row]);
  const { regionKey } = categories[categoryIndexes[row]];
  const nameWords = [];
  for (const word of words) {
    if (hasWordPrefix(searchKey, word)) nameWords.push(word);
    else if (!hasWordPrefix(regionKey, word)) return null;
  }
  return getMatchLevel(searchKey, nameWords);
}

function getCoordinate(gazetteer, row) {
  return { lat: gazetteer.latitudes[row], lon: gazetteer.longitudes[row] };
}

function scoreRow(gazetteer, row, matchLevel, origin) {
  const distanceM = origin ? computeDistance(origin, getCoordinate(gazetteer, row)) : 0;
  const distancePenalty = computeDistancePenalty(distanceM, DISTANCE_FLOOR_M);
  return matchLevel + Math.log10(gazetteer.populations[row]) - distancePenalty;
}

function createPlace(gazetteer, row) {
  const { kind, region } = gazetteer.categories[gazetteer.categoryIndexes[row]];
  return { name: gazetteer.names[row], ...getCoordinate(gazetteer, row), region, kind };
}

/** @returns {Promise<Place[]>} Best first, by match, population and distance from `origin`. */
export async function searchGazetteer(gazetteer, text, { origin, signal } = {}) {
  const words = splitSearchWords(text);
  if (words.join('').length < MIN_PLACE_QUERY_LENGTH) return [];

  const awaitCheckpoint = createCheckpoint(signal);
  const topRows = createTopScores(RESULT_LIMIT);
  const rows = findRowsWithWordPrefix(gazetteer, words[0]);
  for (let index = 0; index < rows.length; index += 1) {
    if (index % CANDIDATES_PER_CHECKPOINT === 0) await awaitCheckpoint();
    const row = rows[index];
    const matchLevel = matchRow(gazetteer, row, words);
    if (matchLevel !== null) topRows.addItem(row, scoreRow(gazetteer, row, matchLevel, origin));
  }
  return topRows.listItems().map((row) => createPlace(gazetteer, row));
}
