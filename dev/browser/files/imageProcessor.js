import { createUnsupportedFileError } from '../../../src/domain/fileType';
import { fitImageSize } from '../../../src/domain/imageSize';

async function encodeBitmap(bitmap, { mimeType, maxSide, quality }) {
  const { width, height } = fitImageSize(bitmap, maxSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: mimeType, quality });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}

/** The image processor on a canvas. Chromium cannot decode HEIC, so it refuses that as damaged. */
export function createBrowserImageProcessor({ fileSystem }) {
  async function openImage(uri) {
    const blob = await (uri.startsWith('data:')
      ? (await fetch(uri)).blob()
      : fileSystem.getBlob(uri));
    const bitmap = await createImageBitmap(blob).catch((cause) =>
      Promise.reject(createUnsupportedFileError('damaged', 'createImageBitmap failed', cause)),
    );
    return {
      width: bitmap.width,
      height: bitmap.height,
      encode: (options) => encodeBitmap(bitmap, options),
      release: () => bitmap.close(),
    };
  }

  return { openImage };
}
