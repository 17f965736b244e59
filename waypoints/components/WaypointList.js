import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useLocationStatus } from '../../location/locationHooks.js';
import { MAX_FONT_SCALE, typography } from '../../ui/theme.js';
import { useSharedHeading } from '../hooks/useSharedHeading.js';
import WaypointRow from './WaypointRow.js';

const ROW_TEXT_HEIGHT = typography.rowTitle.lineHeight + typography.label.lineHeight;
const ROW_PADDING_HEIGHT = 26;

function getRowKey(waypoint) {
  return waypoint.id;
}

/**
 * Rows have one height, so the list can jump anywhere among 100,000 without measuring them. It
 * returns to the top when `viewKey` changes.
 */
export default function WaypointList({
  rows,
  viewKey,
  selectedIds,
  touchHandlers,
  onPress,
  onLongPress,
}) {
  const sharedHeadingDeg = useSharedHeading();
  const isPositionPrecise = useLocationStatus() === 'ready';
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * fontScale) + ROW_PADDING_HEIGHT;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  return (
    <FlatList
      ref={listRef}
      aria-label="Waypoint list"
      data={rows}
      keyExtractor={getRowKey}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      renderItem={({ item }) => (
        <WaypointRow
          waypoint={item}
          height={rowHeight}
          isSelected={selectedIds?.has(item.id)}
          sharedHeadingDeg={sharedHeadingDeg}
          isMuted={!isPositionPrecise}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      )}
      initialNumToRender={12}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      indicatorStyle="white"
      style={styles.list}
      {...touchHandlers}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
