import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import AppText from '../AppText.js';
import Button from '../Button.js';
import { colors, mapShadow, radii, spacing } from '../theme.js';

/** A brief message, with an optional action such as Undo. */
export default function Toast({ message, actionLabel, onAction, expiresAtMs, onDismiss, style }) {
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
    <View role="status" style={[styles.toast, style]}>
      <AppText numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Button variant="link" label={actionLabel} onPress={handleAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.small,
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
    marginHorizontal: spacing.small,
    marginVertical: spacing.medium,
    pointerEvents: 'none',
  },
  action: { maxWidth: '50%', paddingHorizontal: spacing.small },
});
