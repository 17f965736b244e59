import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import HelpButton from '../../ui/HelpButton.js';
import Icon from '../../ui/Icon.js';
import IconButton from '../../ui/IconButton.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { mapColors, mapShadow, radii, sizes, spacing } from '../../ui/theme.js';
import { SEARCH_FIELD_LABEL } from './PlaceSearchPanel.js';

/** The closed search field, with the help and settings buttons. */
export default function MapHeader({ helpPage, onSearchPress }) {
  const navigation = useNavigation();
  return (
    <View style={styles.field}>
      <PressableSurface label="Search" onPress={onSearchPress} style={styles.search}>
        <Icon name="search" size={20} color={mapColors.textMuted} />
        <AppText color={mapColors.textMuted} numberOfLines={1} style={styles.placeholder}>
          {SEARCH_FIELD_LABEL}
        </AppText>
      </PressableSurface>
      <HelpButton page={helpPage} size={22} color={mapColors.noticeText} />
      <IconButton
        icon="settings-outline"
        label="Settings"
        size={22}
        color={mapColors.noticeText}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: mapColors.surface,
    ...mapShadow,
  },
  search: {
    flex: 1,
    minHeight: sizes.button,
    paddingLeft: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  placeholder: { flex: 1 },
});
