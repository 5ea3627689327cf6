import { pointer, select } from 'd3-selection';
import { zoom, zoomIdentity, zoomTransform } from 'd3-zoom';

const DOUBLE_TAP_SCALE = 3;
const MAX_SCALE = 12;
const ANIMATION_DURATION_MS = 220;
// A pinch rarely ends at a scale of exactly 1.
const MAX_FITTED_SCALE = 1.02;

/**
 * Adds pinch, pan, wheel and double-tap zoom to `element`. `onChange(transform)` runs for every
 * frame and `onEnd(transform)` when a gesture ends; a transform is `{ k, x, y }`.
 */
export function addZoomGestures(element, { onChange, onEnd }) {
  const selection = select(element);
  const behavior = zoom()
    .scaleExtent([1, MAX_SCALE])
    .on('zoom', (event) => onChange(event.transform))
    .on('end', (event) => onEnd(event.transform));

  const isZoomed = () => zoomTransform(element).k > MAX_FITTED_SCALE;

  /** Zooms in on `point` (default: the centre), or back out when already zoomed in. */
  function toggleZoom(point) {
    const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
    const transition = selection.transition().duration(isMotionReduced ? 0 : ANIMATION_DURATION_MS);
    behavior.scaleTo(transition, isZoomed() ? 1 : DOUBLE_TAP_SCALE, point);
  }

  // d3-zoom routes double taps to this handler too.
  selection.call(behavior).on('dblclick.zoom', (event) => {
    event.preventDefault();
    toggleZoom(pointer(event.changedTouches?.[0] ?? event, element));
  });

  /** Returns to the fitted view, and limits panning to the given rectangle. */
  function resetZoom({ left, top, width, height }) {
    behavior.translateExtent([
      [left, top],
      [left + width, top + height],
    ]);
    behavior.transform(selection, zoomIdentity);
  }

  return { isZoomed, toggleZoom, resetZoom };
}
