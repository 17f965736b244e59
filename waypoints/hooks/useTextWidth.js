import { useWindowDimensions } from 'react-native';

/** The window's width divided by the system's text scale: large text narrows a screen. */
export function useTextWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
