import { useWindowDimensions } from 'react-native';

const MIN_BADGE_ROW_WIDTH = 340;

/** Below this text-scaled width, two texts no longer fit side by side. */
export const MIN_TWO_COLUMN_WIDTH = 290;

/** Returns whether the screen width, divided by the font scale, is below `minWidth`. */
export function useIsNarrow(minWidth = MIN_BADGE_ROW_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
