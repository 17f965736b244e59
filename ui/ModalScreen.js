import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText.js';
import IconButton from './IconButton.js';
import { colors, sizes, spacing } from './theme.js';

/**
 * A full-screen modal: close button, centred title, `actions` on the right, the children, and a
 * `footer` row of buttons. It clears the safe areas and the keyboard.
 */
export default function ModalScreen({
  title,
  actions,
  footer,
  closeIcon = 'close',
  closeLabel = 'Close',
  onClose,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {/* Android draws edge to edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.header}>
          <View style={styles.side}>
            <IconButton
              icon={closeIcon}
              label={closeLabel}
              size={28}
              onPress={onClose ?? (() => navigation.goBack())}
            />
          </View>
          <AppText
            role="heading"
            variant="rowTitle"
            numberOfLines={1}
            isCentered
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={[styles.side, styles.actions]}>{actions}</View>
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { minHeight: 52, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center' },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget * 1.5, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  footer: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.medium,
    flexDirection: 'row',
    gap: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
