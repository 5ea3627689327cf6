import { zoomIdentity } from 'd3-zoom';
import { getRotatedSize } from './canvas';
import { createCanvasLayer } from './canvasLayer';
import { getFittedLayout } from './pageLayout';
import { addSwipeListener } from './swipe';
import { addZoomGestures } from './zoomGestures';

/**
 * Displays one page of `source` at a time in `element`. Memory does not depend on the zoom or the
 * page count: one canvas holds the fitted page and a second the visible part while zoomed in, and
 * neither is larger than `element`. The optional `onPageLoaded(pageSize)` may resize `element`,
 * which is measured after it.
 */
export function createStage(element, source, { onPageLoaded, onRendered, onSwipe, onError }) {
  const pageLayer = createCanvasLayer(element, 'page-canvas');
  const detailLayer = createCanvasLayer(element, 'detail-canvas');
  let request = null;
  let stageSize = null;
  let view = null;

  const gestures = addZoomGestures(element, {
    onChange(transform) {
      detailLayer.cancelRender();
      pageLayer.applyTransform(transform);
      detailLayer.applyTransform(transform);
    },
    onEnd(transform) {
      if (view !== null && gestures.isZoomed()) {
        detailLayer.renderCanvas(view, transform).catch(onError);
      } else {
        detailLayer.clearCanvas();
      }
    },
  });

  async function renderRequest(currentRequest) {
    const { pageNumber, rotation } = currentRequest;
    const page = await source.loadPage(pageNumber);
    if (currentRequest !== request) return;

    onPageLoaded?.(getRotatedSize(page, rotation));
    stageSize = { width: element.clientWidth, height: element.clientHeight };
    const layout = getFittedLayout(page, rotation, stageSize);
    const nextView = { page, pageNumber, rotation, layout, stageSize };
    const canvas = await pageLayer.renderCanvas(nextView, zoomIdentity);
    if (canvas === null) {
      if (view?.pageNumber !== pageNumber) page.release();
      return;
    }

    if (view !== null && view.pageNumber !== pageNumber) view.page.release();
    view = nextView;
    gestures.resetZoom(layout);
    canvas.dataset.pageNumber = pageNumber;
    onRendered(pageNumber);
    // Screen readers announce a canvas's fallback content. A failure must not hide the page.
    page.readText().then((text) => canvas.append(text), reportError);
  }

  /** Displays page `pageNumber` (from 1), turned clockwise by `rotation` degrees. */
  function showPage({ pageNumber, rotation }) {
    request = { pageNumber, rotation };
    renderRequest(request).catch(onError);
  }

  addSwipeListener(element, (direction) => {
    if (!gestures.isZoomed()) onSwipe(direction);
  });
  new ResizeObserver(() => {
    if (stageSize === null) return;
    const { width, height } = stageSize;
    if (width !== element.clientWidth || height !== element.clientHeight) showPage(request);
  }).observe(element);

  return { showPage, toggleZoom: gestures.toggleZoom };
}
