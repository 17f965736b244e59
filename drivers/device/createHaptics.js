import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** @returns {import('../driverTypes.js').Haptics} */
export function createHaptics() {
  return {
    playSelection: () => selectionAsync(),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  };
}
