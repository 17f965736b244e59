import { memoizeByRecord } from '../formats/memoizeByRecord.js';
import {
  MATCH_LEVELS,
  computeDistancePenalty,
  createSearchKey,
  getMatchLevel,
  splitSearchWords,
} from '../formats/nameMatch.js';
import { createCheckpoint } from '../formats/taskControl.js';
import { createTopScores } from '../formats/topScores.js';
import { computeDistance } from '../geodesy/greatCircle.js';

const DISTANCE_FLOOR_M = 1000;
const WAYPOINTS_PER_CHECKPOINT = 250;

const getSearchKey = memoizeByRecord(({ name, externalCode }) =>
  createSearchKey([name, externalCode].filter(Boolean)),
);

/**
 * Finds the `limit` best waypoints by how well their name or code matches `text`, and by distance
 * from `origin`. Text without a word matches every waypoint.
 */
export async function searchWaypoints(waypoints, text, { origin, limit, signal }) {
  const words = splitSearchWords(text);
  const awaitCheckpoint = createCheckpoint(signal);
  const topWaypoints = createTopScores(limit);
  for (let index = 0; index < waypoints.length; index += 1) {
    if (index % WAYPOINTS_PER_CHECKPOINT === 0) await awaitCheckpoint();
    const waypoint = waypoints[index];
    const matchLevel =
      words.length > 0 ? getMatchLevel(getSearchKey(waypoint), words) : MATCH_LEVELS.exact;
    if (matchLevel === null) continue;
    const distanceM = origin ? computeDistance(origin, waypoint) : 0;
    topWaypoints.addItem(
      waypoint,
      matchLevel - computeDistancePenalty(distanceM, DISTANCE_FLOOR_M),
    );
  }
  return topWaypoints.listItems();
}
