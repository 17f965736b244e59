import { memo } from 'react';

import { computeDistance } from '../../geodesy/greatCircle.js';
import { useFormatters } from '../../storage/useFormatters.js';
import IconBadge from '../../ui/IconBadge.js';
import ListRow from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

// Further away, the country says enough and the figure would crowd the name.
const MAX_SHOWN_DISTANCE_M = 500_000;
const KIND_ICONS = {
  coordinate: 'locate-outline',
  town: 'business-outline',
  park: 'leaf-outline',
  peak: 'triangle-outline',
  lake: 'water-outline',
  landmark: 'star-outline',
};

function PlaceResultRow({ place, subtitle = place.region, origin, onSelect }) {
  const { formatLength } = useFormatters();
  const distanceM = origin ? computeDistance(origin, place) : Infinity;
  return (
    <ListRow
      leading={
        <IconBadge
          icon={KIND_ICONS[place.kind]}
          color={colors.link}
          backgroundColor={colors.selected}
        />
      }
      title={place.name}
      subtitle={subtitle}
      value={distanceM <= MAX_SHOWN_DISTANCE_M && formatLength(distanceM)}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  );
}

export default memo(PlaceResultRow);
