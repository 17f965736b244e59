import { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SheetSurface from '../SheetSurface.js';
import { colors, spacing } from '../theme.js';

const MIN_BACKDROP_HEIGHT = 56;

function renderBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close sheet"
    />
  );
}

/** A dark sheet as tall as its content, which scrolls when the screen is shorter. */
export default function SheetFrame({ isClosing, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [frameHeight, setFrameHeight] = useState(null);

  useEffect(() => {
    if (isClosing) sheetRef.current?.close();
  }, [isClosing]);

  return (
    <View
      aria-hidden={isClosing}
      onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
      style={[styles.frame, isClosing && styles.closing]}
    >
      <SheetSurface
        ref={sheetRef}
        enablePanDownToClose
        maxDynamicContentSize={
          frameHeight ? frameHeight - insets.top - MIN_BACKDROP_HEIGHT : undefined
        }
        backdropComponent={renderBackdrop}
        backgroundStyle={styles.background}
        handleColor={colors.track}
        onClose={onDismiss}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            style={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </SheetSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  background: {
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  content: { paddingTop: spacing.small, paddingHorizontal: spacing.page, gap: spacing.small },
});
