import { StyleSheet, View } from 'react-native';

import ListRow from '../../ui/ListRow.js';
import { colors, spacing } from '../../ui/theme.js';

/** The secondary actions on a saved waypoint. */
export default function WaypointActionRows({ onShowOnMap, onProject, onSendAsText, onShareAsGpx }) {
  return (
    <View style={styles.rows}>
      <ListRow icon="map-outline" title="Show on map" onPress={onShowOnMap} />
      <ListRow icon="navigate-outline" title="Project from here" onPress={onProject} />
      <ListRow icon="chatbubble-outline" title="Send as text" onPress={onSendAsText} />
      <ListRow icon="share-outline" title="Share as GPX" onPress={onShareAsGpx} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {
    marginTop: spacing.small,
    marginHorizontal: -spacing.page,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
