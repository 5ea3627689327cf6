function createCanvas(width, height) {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width));
  canvas.height = Math.max(1, Math.round(height));
  return canvas;
}

/** Frees the pixels at once; Safari counts unreferenced canvases against its memory limit. */
export function releaseCanvas(canvas) {
  canvas.remove();
  canvas.width = 0;
  canvas.height = 0;
}

/** Returns the size of `page` after a clockwise `rotation` in degrees. */
export function getRotatedSize({ width, height }, rotation) {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Draws a region of `page` into a new canvas of `width` by `height` pixels. */
export async function renderRegion(page, { width, height, ...drawOptions }) {
  const canvas = createCanvas(width, height);
  try {
    await page.draw(canvas, { rotation: 0, offsetX: 0, offsetY: 0, ...drawOptions });
    drawOptions.signal?.throwIfAborted();
    return canvas;
  } catch (error) {
    releaseCanvas(canvas);
    throw error;
  }
}
