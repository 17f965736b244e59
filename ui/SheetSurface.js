import BottomSheet from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { SHEET_ANIMATION_MS } from './dialogs/dialogStore.js';
import { radii, spacing } from './theme.js';

export const SHEET_HANDLE_HEIGHT = 16;

const ANIMATION = { duration: SHEET_ANIMATION_MS };

// The library's handle and background are "adjustable" controls that ignore taps and screen reader
// actions. These two are decorative, and the target of a swipe is the whole sheet.
function SheetHandle({ indicatorStyle }) {
  return (
    <View aria-hidden style={styles.handle}>
      <View style={[styles.indicator, indicatorStyle]} />
    </View>
  );
}

function SheetBackground({ style }) {
  return <View aria-hidden style={[styles.background, style]} />;
}

/** The base of every bottom sheet. Other props go to BottomSheet. */
export default function SheetSurface({ handleColor, ...sheetProps }) {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      handleIndicatorStyle={{ backgroundColor: handleColor }}
      {...sheetProps}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { height: SHEET_HANDLE_HEIGHT, paddingTop: spacing.small, alignItems: 'center' },
  indicator: { width: 40, height: 4, borderRadius: 2 },
});
