import { MIN_SWIPE_DISTANCE } from '../../src/domain/viewerProtocol';

/** Calls `onSwipe('left' | 'right' | 'up' | 'down')` after a one-pointer drag on `element`. */
export function addSwipeListener(element, onSwipe) {
  let startEvent = null;

  element.addEventListener('pointerdown', (event) => {
    startEvent = event.isPrimary ? event : null;
  });

  element.addEventListener('pointerup', (event) => {
    if (startEvent === null) return;
    const deltaX = event.clientX - startEvent.clientX;
    const deltaY = event.clientY - startEvent.clientY;
    startEvent = null;
    if (Math.hypot(deltaX, deltaY) < MIN_SWIPE_DISTANCE) return;
    if (Math.abs(deltaX) > Math.abs(deltaY)) onSwipe(deltaX < 0 ? 'left' : 'right');
    else onSwipe(deltaY < 0 ? 'up' : 'down');
  });
}
