import { useScaledWidth } from './useScaledWidth';

const MIN_SINGLE_LINE_WIDTH = 340;

/** Returns whether a narrow screen or large text leaves no room for a badge beside a title. */
export function useIsRowStacked() {
  return useScaledWidth() < MIN_SINGLE_LINE_WIDTH;
}
