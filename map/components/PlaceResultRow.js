import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeDistance } from '../../geodesy/greatCircle.js';
import { useFormatters } from '../../storage/useFormatters.js';
import Icon from '../../ui/Icon.js';
import ListRow from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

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
  return (
    <ListRow
      leading={
        <View style={styles.badge}>
          <Icon name={KIND_ICONS[place.kind]} size={20} color={colors.link} />
        </View>
      }
      title={place.name}
      subtitle={subtitle}
      value={origin && formatLength(computeDistance(origin, place))}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  );
}

export default memo(PlaceResultRow);

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
  },
});
