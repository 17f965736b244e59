import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHEET_ANIMATION_MS } from '../../ui/dialogs/dialogStore.js';
import IconButton from '../../ui/IconButton.js';
import { mapColors, mapShadow, radii, spacing } from '../../ui/theme.js';
import { useBackHandler } from '../../ui/useBackHandler.js';

const ANIMATION = { duration: SHEET_ANIMATION_MS };
const HANDLE_HEIGHT = 16;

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
    const height = Math.min(maxHeight, nativeEvent.layout.height + HANDLE_HEIGHT);
    onHeightChange(height);
    if (!hasLayoutRef.current) onFirstLayout?.(height);
    hasLayoutRef.current = true;
  }

  // A hidden screen can lay out at zero size, after which BottomSheet's content stays collapsed.
  if (!isFocused) return null;
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose={isSwipeable}
      enableContentPanningGesture={isSwipeable}
      enableOverDrag={false}
      maxDynamicContentSize={maxHeight}
      animationConfigs={ANIMATION}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={[styles.indicator, !isSwipeable && styles.hidden]}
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
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: mapColors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    ...mapShadow,
  },
  handle: { height: HANDLE_HEIGHT, padding: 0, paddingTop: spacing.small },
  indicator: { width: 40, backgroundColor: mapColors.track },
  hidden: { opacity: 0 },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.page },
  headerRow: { marginRight: -10, flexDirection: 'row', alignItems: 'flex-start' },
  header: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
