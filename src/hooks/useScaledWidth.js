import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the font scale: large text counts as a narrow screen. */
export function useScaledWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
