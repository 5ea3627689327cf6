import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MIME_TYPES, createUnsupportedFileError } from '../../domain/fileType';
import { fitImageSize } from '../../domain/imageSize';
import { createWriteError } from './fileErrors';
import { decodePng, flattenToBmp, hasTransparency } from './transparency';

const TRANSPARENCY_PROBE_SIDE = 128;
/** Bounds the time and memory of compositing in JavaScript. */
const MAX_FLATTENED_SIDE = 2048;

/** Returns a native bitmap of `source`, a URI or another bitmap. Decoding applies the orientation. */
async function renderBitmap(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

export function createImageProcessor({ fileSystem, crypto }) {
  async function saveBitmap(bitmap, { mimeType, quality }) {
    const format = mimeType === MIME_TYPES.png ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri, width, height } = await bitmap
      .saveAsync({ format, compress: quality })
      .catch((cause) => Promise.reject(createWriteError('saveAsync', cause)));
    try {
      const bytes = await fileSystem.readRange(uri, 0, await fileSystem.getSize(uri));
      return { bytes, width, height };
    } finally {
      await fileSystem.removeFile(uri);
    }
  }

  async function encodeBitmap(bitmap, options) {
    if (Math.max(bitmap.width, bitmap.height) <= options.maxSide) {
      return saveBitmap(bitmap, options);
    }
    const resizedBitmap = await renderBitmap(bitmap, fitImageSize(bitmap, options.maxSide));
    try {
      return await saveBitmap(resizedBitmap, options);
    } finally {
      resizedBitmap.release();
    }
  }

  async function readPixels(bitmap, maxSide) {
    const { bytes } = await encodeBitmap(bitmap, { mimeType: MIME_TYPES.png, maxSide, quality: 1 });
    return decodePng(bytes);
  }

  /** Returns `bitmap` itself when it is opaque, as screenshots are, or else a copy over white. */
  async function flattenBitmap(bitmap) {
    if (!hasTransparency(await readPixels(bitmap, TRANSPARENCY_PROBE_SIDE))) {
      return bitmap;
    }
    const bmpBytes = flattenToBmp(await readPixels(bitmap, MAX_FLATTENED_SIDE));
    const uri = fileSystem.getTemporaryUri(`${crypto.createId()}.bmp`);
    try {
      await fileSystem.writeRange(uri, 0, bmpBytes);
      return await renderBitmap(uri);
    } finally {
      await fileSystem.removeFile(uri);
    }
  }

  /**
   * Decodes the image at a file or data `uri`, upright and opaque. Returns { width, height,
   * encode({ mimeType, maxSide, quality }), release() }.
   */
  async function openImage(uri, mimeType) {
    const decodedBitmap = await renderBitmap(uri).catch((cause) =>
      Promise.reject(createUnsupportedFileError('damaged', `Decoding failed with ${cause.code}`)),
    );
    let bitmap = null;
    try {
      bitmap = mimeType === MIME_TYPES.jpeg ? decodedBitmap : await flattenBitmap(decodedBitmap);
    } finally {
      if (bitmap !== decodedBitmap) {
        decodedBitmap.release();
      }
    }
    return {
      width: bitmap.width,
      height: bitmap.height,
      encode: (options) => encodeBitmap(bitmap, options),
      release: () => bitmap.release(),
    };
  }

  return { openImage };
}
