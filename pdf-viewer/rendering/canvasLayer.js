import { releaseCanvas, renderRegion } from './canvas';
import { getVisibleRegion } from './pageLayout';

/** Holds at most one canvas in `element`, rendered for one zoom transform at device resolution. */
export function createCanvasLayer(element, className) {
  let content = null;
  let abortController = null;

  function cancelRender() {
    abortController?.abort();
  }

  function clearCanvas() {
    if (content !== null) releaseCanvas(content.canvas);
    content = null;
  }

  /** Replaces the canvas and resolves with it, or with null when cancelled or superseded. */
  async function renderCanvas({ page, rotation, layout, stageSize }, transform) {
    cancelRender();
    abortController = new AbortController();
    const { signal } = abortController;
    const region = getVisibleRegion(layout, transform, stageSize, devicePixelRatio);
    const canvas = await renderRegion(page, { ...region, rotation, signal }).catch((error) => {
      if (signal.aborted) return null;
      throw error;
    });
    if (canvas === null) return null;

    canvas.className = className;
    canvas.style.width = `${canvas.width / devicePixelRatio}px`;
    canvas.style.height = `${canvas.height / devicePixelRatio}px`;
    clearCanvas();
    const origin = transform.invert([
      region.left / devicePixelRatio,
      region.top / devicePixelRatio,
    ]);
    content = { canvas, origin, zoomScale: transform.k };
    applyTransform(transform);
    element.append(canvas);
    return canvas;
  }

  /** Moves and stretches the existing pixels, which is cheap enough for every gesture frame. */
  function applyTransform(transform) {
    if (content === null) return;
    const [left, top] = transform.apply(content.origin);
    const scale = transform.k / content.zoomScale;
    content.canvas.style.transform = `translate(${left}px, ${top}px) scale(${scale})`;
  }

  return { renderCanvas, cancelRender, clearCanvas, applyTransform };
}
