import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../AppText.js';
import Button from '../Button.js';
import { colors, mapShadow, radii, sizes, spacing } from '../theme.js';

/** A brief message above the tab bar or a modal's footer, with an optional action such as Undo. */
export default function Toast({ message, actionLabel, onAction, expiresAtMs, onDismiss }) {
  const insets = useSafeAreaInsets();
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    // Each screen that gains the focus mounts the toast again, which must not prolong it.
    const timer = setTimeout(() => handleTimeout(), expiresAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [message, expiresAtMs]);

  function handleAction() {
    onDismiss();
    return onAction();
  }

  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + sizes.tabBar + 24 }]}>
      <AppText numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && <Button variant="link" label={actionLabel} onPress={handleAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.mapEdge,
    right: spacing.mapEdge,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.card,
    pointerEvents: 'box-none',
    ...mapShadow,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.medium,
    pointerEvents: 'none',
  },
});
