import { computeDistance } from '../geodesy/greatCircle.js';
import { useFormatters } from '../storage/useFormatters.js';
import ListRow from '../ui/ListRow.js';
import SymbolBadge from '../ui/SymbolBadge.js';

/** A waypoint among search results, with its distance when `origin` is given. */
export default function WaypointResultRow({ waypoint, origin, onPress }) {
  const { formatLength } = useFormatters();
  return (
    <ListRow
      leading={<SymbolBadge symbol={waypoint.symbol} />}
      title={waypoint.name}
      subtitle={[waypoint.group, waypoint.externalCode].filter(Boolean).join(' · ')}
      value={origin && formatLength(computeDistance(origin, waypoint))}
      trailing={null}
      onPress={onPress}
    />
  );
}
