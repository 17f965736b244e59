import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../ui/IconButton.js';
import SheetSurface, { SHEET_HANDLE_HEIGHT } from '../../ui/SheetSurface.js';
import { colors, mapColors, mapShadow, spacing } from '../../ui/theme.js';
import { useBackHandler } from '../../ui/useBackHandler.js';

/**
 * A white sheet that leaves the map usable. `header` sits beside the close button. With
 * `isSwipeable` it has a handle, and a swipe down closes it too. Both layout callbacks receive
 * the height of the open sheet.
 */
export default function MapSheet({
  label,
  header,
  isSwipeable = true,
  maxHeight,
  onHeightChange,
  onFirstLayout,
  onClose,
  children,
}) {
  const isFocused = useIsFocused();
  const hasLayoutRef = useRef(false);
  useBackHandler(true, onClose);

  function handleLayout({ nativeEvent }) {
    const height = Math.min(maxHeight, nativeEvent.layout.height + SHEET_HANDLE_HEIGHT);
    onHeightChange(height);
    if (!hasLayoutRef.current) onFirstLayout?.(height);
    hasLayoutRef.current = true;
  }

  // A hidden screen can lay out at zero size, after which BottomSheet's content stays collapsed.
  if (!isFocused) return null;
  return (
    <SheetSurface
      enablePanDownToClose={isSwipeable}
      enableContentPanningGesture={isSwipeable}
      // Without over-drag, BottomSheet does not call onClose for a sheet dragged fully out of view.
      enableOverDrag={isSwipeable}
      maxDynamicContentSize={maxHeight}
      backgroundStyle={styles.background}
      handleColor={isSwipeable ? mapColors.track : colors.transparent}
      onClose={isSwipeable ? onClose : undefined}
    >
      <BottomSheetScrollView>
        <View role="region" aria-label={label} onLayout={handleLayout} style={styles.content}>
          <View style={styles.headerRow}>
            <View style={styles.header}>{header}</View>
            <IconButton
              icon="close"
              label={`Close ${label.toLowerCase()}`}
              color={mapColors.textMuted}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: mapColors.surface, ...mapShadow },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.page },
  headerRow: { marginRight: -10, flexDirection: 'row', alignItems: 'flex-start' },
  header: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
