import { useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import WaypointResultRow from '../../location/WaypointResultRow.js';
import { useFormatters } from '../../storage/useFormatters.js';
import IconButton from '../../ui/IconButton.js';
import SearchField from '../../ui/SearchField.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { useBackHandler } from '../../ui/useBackHandler.js';
import { usePlaceSearch } from '../hooks/usePlaceSearch.js';
import PlaceResultRow from './PlaceResultRow.js';
import PlaceSearchStatus from './PlaceSearchStatus.js';

export const SEARCH_FIELD_LABEL = 'Place, waypoint or coordinates';

const MAX_QUERY_LENGTH = 200;

/**
 * @typedef {object} SearchResult
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {'coordinate' | 'waypoint' | import('../services/gazetteer.js').Place['kind']} kind
 * @property {string} [waypointId]
 */

function createWaypointResult({ id, name, lat, lon }) {
  return { name, lat, lon, kind: 'waypoint', waypointId: id };
}

/**
 * Covers its parent with a search field and its results. Results near `origin` rank higher, and
 * rows show their distance from `position`. Both are read once, so that rows keep their order.
 *
 * @param {{ onSelect(result: SearchResult): void }} props
 */
export default function PlaceSearchPanel({ origin, position, onSelect, onClose }) {
  const [initialOrigin] = useState(origin);
  const [initialPosition] = useState(position);
  const [text, setText] = useState('');
  const query = text.trim();
  const search = usePlaceSearch(query, initialOrigin);
  const { formatCoordinates } = useFormatters();
  useBackHandler(true, onClose);

  const { coordinate, waypoints, places } = search;
  const coordinateResult = coordinate && {
    ...coordinate,
    name: formatCoordinates(coordinate),
    kind: 'coordinate',
  };
  const firstResult = coordinateResult ?? [...waypoints.map(createWaypointResult), ...places][0];

  // Stable handlers, so that a keystroke renders a row only when its result changes.
  const selectResult = useCallback(
    (result) => {
      Keyboard.dismiss();
      onSelect(result);
    },
    [onSelect],
  );
  const selectWaypoint = useCallback(
    (waypoint) => selectResult(createWaypointResult(waypoint)),
    [selectResult],
  );

  function handleSubmit() {
    const isCurrent = coordinateResult || !search.isPending;
    if (query && firstResult && isCurrent) selectResult(firstResult);
  }

  return (
    <View style={styles.panel}>
      <SearchField
        autoFocus
        label={SEARCH_FIELD_LABEL}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        leading={<IconButton icon="arrow-back" label="Close search" onPress={onClose} />}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        style={styles.field}
      />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {coordinateResult && (
          <PlaceResultRow
            place={coordinateResult}
            subtitle="Go to these coordinates"
            origin={initialPosition}
            onSelect={selectResult}
          />
        )}
        {waypoints.map((waypoint) => (
          <WaypointResultRow
            key={waypoint.id}
            waypoint={waypoint}
            origin={initialPosition}
            onSelect={selectWaypoint}
          />
        ))}
        {places.map((place, index) => (
          <PlaceResultRow
            key={index}
            place={place}
            origin={initialPosition}
            onSelect={selectResult}
          />
        ))}
        <PlaceSearchStatus query={query} search={search} hasResults={Boolean(firstResult)} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  field: {
    minHeight: sizes.button,
    marginHorizontal: spacing.mapEdge,
    marginVertical: spacing.small,
  },
});
