import { MIME_TYPES, createUnsupportedFileError } from '../../../src/domain/fileType';
import { fitImageSize } from '../../../src/domain/imageSize';
import { decodeHeic } from './decodeHeic';

async function decodeBitmap(blob, mimeType) {
  return createImageBitmap(mimeType === MIME_TYPES.heic ? await decodeHeic(blob) : blob);
}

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

/** The image processor on a canvas. */
export function createBrowserImageProcessor({ fileSystem }) {
  async function openImage(uri, mimeType) {
    const blob = await (uri.startsWith('data:')
      ? (await fetch(uri)).blob()
      : fileSystem.getBlob(uri));
    const bitmap = await decodeBitmap(blob, mimeType).catch((cause) =>
      Promise.reject(createUnsupportedFileError('damaged', `Cannot decode ${mimeType}`, cause)),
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
