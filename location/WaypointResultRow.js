import { memo } from 'react';

import { computeDistance } from '../geodesy/greatCircle.js';
import { useFormatters } from '../storage/useFormatters.js';
import ListRow from '../ui/ListRow.js';
import SymbolBadge from '../ui/SymbolBadge.js';

/** A waypoint among search results, with its distance when `origin` is given. */
function WaypointResultRow({ waypoint, origin, onSelect }) {
  const { formatLength } = useFormatters();
  return (
    <ListRow
      leading={<SymbolBadge symbol={waypoint.symbol} />}
      title={waypoint.name}
      subtitle={[waypoint.group, waypoint.externalCode].filter(Boolean).join(' · ')}
      value={origin && formatLength(computeDistance(origin, waypoint))}
      trailing={null}
      onPress={() => onSelect(waypoint)}
    />
  );
}

export default memo(WaypointResultRow);
