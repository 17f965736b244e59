const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_HEIGHT = 700;

export function getSafeAreaInsets(screenHeight) {
  return screenHeight < MIN_NOTCHED_HEIGHT ? HOME_BUTTON_INSETS : NOTCHED_INSETS;
}
