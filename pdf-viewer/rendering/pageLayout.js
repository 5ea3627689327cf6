import { STAGE_PADDING } from '../../src/domain/viewerProtocol';
import { getRotatedSize } from './canvas';

/** Returns the rectangle and scale at which `page` fits, centred, in `stageSize`. */
export function getFittedLayout(page, rotation, stageSize) {
  const pageSize = getRotatedSize(page, rotation);
  const scale = Math.min(
    Math.max(1, stageSize.width - 2 * STAGE_PADDING) / pageSize.width,
    Math.max(1, stageSize.height - 2 * STAGE_PADDING) / pageSize.height,
  );
  const width = pageSize.width * scale;
  const height = pageSize.height * scale;
  return {
    left: (stageSize.width - width) / 2,
    top: (stageSize.height - height) / 2,
    width,
    height,
    scale,
  };
}

/**
 * Returns the part of the page that is visible under the zoom `transform`, in device pixels: its
 * rectangle on the stage, and the scale and offset at which to draw the page into it.
 */
export function getVisibleRegion(layout, transform, stageSize, pixelRatio) {
  const toPixels = (length) => Math.round(length * pixelRatio);
  const pageLeft = toPixels(layout.left * transform.k + transform.x);
  const pageTop = toPixels(layout.top * transform.k + transform.y);
  const left = Math.max(0, pageLeft);
  const top = Math.max(0, pageTop);
  const right = Math.min(
    toPixels(stageSize.width),
    pageLeft + toPixels(layout.width * transform.k),
  );
  const bottom = Math.min(
    toPixels(stageSize.height),
    pageTop + toPixels(layout.height * transform.k),
  );
  return {
    left,
    top,
    width: right - left,
    height: bottom - top,
    scale: layout.scale * transform.k * pixelRatio,
    offsetX: pageLeft - left,
    offsetY: pageTop - top,
  };
}
