import { useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Centres the option `selectedValue` in a full-width horizontal `ScrollView`. Attach `scrollRef`
 * to it and call `trackLayout(value, layout)` from each option's `onLayout`.
 */
export function useScrollToSelection(selectedValue) {
  const { width: viewportWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const layoutsRef = useRef(new Map());

  const centerLayout = useCallback(
    ({ x, width }, animated) => {
      scrollRef.current?.scrollTo({ x: Math.max(0, x + (width - viewportWidth) / 2), animated });
    },
    [viewportWidth],
  );

  useEffect(() => {
    const layout = layoutsRef.current.get(selectedValue);
    if (layout) {
      centerLayout(layout, !isMotionReduced);
    }
  }, [selectedValue, centerLayout, isMotionReduced]);

  function trackLayout(value, layout) {
    layoutsRef.current.set(value, layout);
    if (value === selectedValue) {
      centerLayout(layout, false);
    }
  }

  return { scrollRef, trackLayout };
}
