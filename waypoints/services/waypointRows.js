import { forEachInBatches } from '../../formats/batches.js';
import { memoizeByRecord } from '../../formats/memoizeByRecord.js';
import { foldSearchText } from '../../formats/searchText.js';
import { createCheckpoint } from '../../formats/taskControl.js';
import { createDistanceRanker } from '../../geodesy/nearest.js';
import { sortByKey } from './sortByKey.js';

// The digit count goes before a number, so that plain string comparison puts 2 before 10.
// Intl.Collator can do that too, but on Hermes each comparison calls into the platform.
function encodeNumber(digits) {
  const significantDigits = digits.replace(/^0+/, '');
  return `0${String.fromCharCode(significantDigits.length)}${significantDigits}`;
}

const getNameKey = memoizeByRecord(({ name }) =>
  foldSearchText(name).replace(/\d+/g, encodeNumber),
);

const getSearchText = memoizeByRecord(({ name, externalCode, group, note }) =>
  foldSearchText(`${name} ${externalCode ?? ''} ${group} ${note}`),
);

/** Sorts by distance from `origin`, or by name when `origin` is null. */
export function sortWaypoints(waypoints, origin, signal) {
  const getKey = origin ? createDistanceRanker(origin) : getNameKey;
  return sortByKey(waypoints, getKey, createCheckpoint(signal));
}

/**
 * Keeps the waypoints of `group` (null for all) that have every word of `query` in their name,
 * code, group or note.
 */
export async function filterWaypoints(waypoints, { group, query }, signal) {
  const words = foldSearchText(query).split(/\s+/).filter(Boolean);
  if (group === null && words.length === 0) return waypoints;

  function hasEveryWord(waypoint) {
    const searchText = getSearchText(waypoint);
    return words.every((word) => searchText.includes(word));
  }

  const matches = [];
  await forEachInBatches(waypoints, createCheckpoint(signal), (waypoint) => {
    if (group !== null && waypoint.group !== group) return;
    if (words.length === 0 || hasEveryWord(waypoint)) matches.push(waypoint);
  });
  return matches;
}
