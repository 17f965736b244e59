import { useWindowDimensions } from 'react-native';

/** The window's width divided by the system's text scale, for layout breakpoints. */
export function useTextWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
