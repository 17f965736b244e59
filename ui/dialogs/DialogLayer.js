import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../Button.js';
import { colors, spacing } from '../theme.js';
import { useBackHandler } from '../useBackHandler.js';
import DialogCard from './DialogCard.js';
import SheetFrame from './SheetFrame.js';

/** @param {{ layer: import('./dialogStore.js').Layer }} props */
export default function DialogLayer({ layer }) {
  const { kind, render, errorText, isDismissible, isClosing, close, onBack } = layer;
  const insets = useSafeAreaInsets();

  function handleDismissal() {
    if (isDismissible) close();
  }

  // This is registered after any handler of the layer's content, and so runs in place of it.
  useBackHandler(!isClosing, onBack ?? close);

  if (kind === 'sheet') {
    return (
      <SheetFrame isClosing={isClosing} onDismiss={handleDismissal}>
        {render({ close })}
      </SheetFrame>
    );
  }
  return (
    <View style={styles.scrim}>
      <Pressable
        accessible={false}
        aria-hidden
        onPress={handleDismissal}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={[styles.center, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          {kind === 'error' ? (
            <DialogCard
              tone="error"
              {...errorText}
              actions={<Button label="OK" onPress={() => close()} />}
            />
          ) : (
            render({ close })
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  center: {
    flex: 1,
    padding: spacing.page,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
