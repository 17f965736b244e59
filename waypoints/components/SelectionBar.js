import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { colors, sizes } from '../../ui/theme.js';

/** The actions on the selected waypoints. */
export default function SelectionBar({ isDisabled, onShowOnMap, onShare, onMove, onDelete }) {
  const actions = [
    { text: 'Show', label: 'Show on map', icon: 'map-outline', onPress: onShowOnMap },
    { text: 'Share', label: 'Share', icon: 'share-outline', onPress: onShare },
    { text: 'Move', label: 'Move to group', icon: 'folder-outline', onPress: onMove },
    {
      text: 'Delete',
      label: 'Delete',
      icon: 'trash-outline',
      color: colors.error,
      onPress: onDelete,
    },
  ];
  return (
    <View role="toolbar" style={styles.bar}>
      {actions.map(({ text, icon, color = colors.link, ...surfaceProps }) => (
        <PressableSurface
          key={text}
          isDisabled={isDisabled}
          style={styles.action}
          {...surfaceProps}
        >
          <Icon name={icon} color={color} />
          <AppText variant="badge" color={color}>
            {text}
          </AppText>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  action: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
