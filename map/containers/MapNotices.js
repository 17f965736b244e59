import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLocationStatus } from '../../location/locationHooks.js';
import ToastSlot from '../../ui/dialogs/ToastSlot.js';
import { spacing } from '../../ui/theme.js';
import BaseMapOfflineNotice from '../components/BaseMapOfflineNotice.js';
import LocationNotice from './LocationNotice.js';
import NavigationCard from './NavigationCard.js';

/**
 * The navigation card, then the toast or else the notices. With `isCompact` there is room for one
 * item: the toast, else the location notice, else the base map notice.
 */
export default function MapNotices({
  navigationTarget,
  hasSheet,
  isCompact,
  isSearching,
  onHeightChange,
}) {
  const isFocused = useIsFocused();
  const hasLocationProblem = useLocationStatus() !== 'ready';
  return (
    <View
      style={styles.column}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      {navigationTarget && !isCompact && <NavigationCard target={navigationTarget} />}
      <ToastSlot isActive={isFocused && !isSearching}>
        {!(isCompact && hasLocationProblem) && <BaseMapOfflineNotice />}
        <LocationNotice isCompact={hasSheet} />
      </ToastSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
});
