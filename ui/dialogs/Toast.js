import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../AppText.js';
import Button from '../Button.js';
import { colors, mapShadow, radii, sizes, spacing } from '../theme.js';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 10_000;

/** A brief message above the tab bar or a modal's footer, with an optional action such as Undo. */
export default function Toast({ message, actionLabel, onAction, onDismiss }) {
  const insets = useSafeAreaInsets();
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timer);
  }, [message, actionLabel]);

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
