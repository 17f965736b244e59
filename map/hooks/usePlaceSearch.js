import { useCallback } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { parseCoordinates } from '../../geodesy/coordinateText.js';
import { useSearchResults } from '../../location/useSearchResults.js';
import { searchWaypoints } from '../../location/waypointSearch.js';
import { useRecords } from '../../storage/recordHooks.js';

const WAYPOINT_RESULT_LIMIT = 5;
const TWO_NUMBERS_PATTERN = /\d\D+\d/;

/** Reports a coordinate error only for text that could be meant as coordinates. */
function readTypedCoordinate(query) {
  const parsed = parseCoordinates(query);
  if (!parsed.error) return { coordinate: parsed, coordinateError: null };
  const coordinateError = TWO_NUMBERS_PATTERN.test(query) ? parsed.error : null;
  return { coordinate: null, coordinateError };
}

/** Searches typed coordinates, waypoints and places separately: one can fail without the others. */
export function usePlaceSearch(query, origin) {
  const { geocoder } = useDrivers();
  const allWaypoints = useRecords((state) => state.waypoints);

  const waypointSearch = useSearchResults(
    useCallback(
      (signal) =>
        searchWaypoints(allWaypoints, query, { origin, limit: WAYPOINT_RESULT_LIMIT, signal }),
      [allWaypoints, query, origin],
    ),
  );
  // The empty query of a panel that has just opened starts loading the gazetteer.
  const placeSearch = useSearchResults(
    useCallback((signal) => geocoder.search(query, { origin, signal }), [geocoder, query, origin]),
  );

  return {
    ...readTypedCoordinate(query),
    waypoints: waypointSearch.results,
    places: placeSearch.results,
    isPending: waypointSearch.isPending || placeSearch.isPending,
    isUnavailable: placeSearch.hasFailed,
    retryPlaceSearch: placeSearch.retrySearch,
  };
}
