import { MIME_TYPES, createUnsupportedFileError } from '../../domain/fileType';
import { LIMITS } from '../../domain/limits';

const PHOTO_QUALITY = 0.9;
const PREVIEW_OPTIONS = { mimeType: MIME_TYPES.jpeg, maxSide: 1600, quality: 0.8 };
const THUMBNAIL_OPTIONS = { mimeType: MIME_TYPES.jpeg, maxSide: 256, quality: 0.7 };
const MIN_SIDE = 256;
const SCALE_MARGIN = 0.9;

/** Encodes `image` as the largest JPEG that has at most `maxBytes`. */
async function encodeJpegWithin(image, maxBytes) {
  let maxSide = Math.max(image.width, image.height);
  do {
    const jpeg = await image.encode({ mimeType: MIME_TYPES.jpeg, maxSide, quality: PHOTO_QUALITY });
    if (jpeg.bytes.length <= maxBytes) {
      return { ...jpeg, mimeType: MIME_TYPES.jpeg };
    }
    // The size of a JPEG is roughly proportional to its area.
    maxSide = Math.floor(maxSide * Math.sqrt(maxBytes / jpeg.bytes.length) * SCALE_MARGIN);
  } while (maxSide >= MIN_SIDE);
  throw createUnsupportedFileError('size', `No legible JPEG fits maxBytes ${maxBytes}`);
}

/** Returns `image` as a lossless PNG, which keeps barcodes sharp, or null when that is too large. */
async function encodePng(image) {
  const png = await image.encode({ mimeType: MIME_TYPES.png, maxSide: Infinity, quality: 1 });
  return png.bytes.length <= LIMITS.fileBytes ? { ...png, mimeType: MIME_TYPES.png } : null;
}

async function withImage(imageProcessor, uri, mimeType, convert) {
  const image = await imageProcessor.openImage(uri, mimeType);
  try {
    return await convert(image);
  } finally {
    image.release();
  }
}

/**
 * Returns { bytes, mimeType, width, height, previewBytes, thumbnailBytes } for the photo at `uri`.
 * Every photo is encoded again from its pixels, which applies its orientation and drops its metadata.
 */
export function convertPhoto(imageProcessor, uri, mimeType) {
  return withImage(imageProcessor, uri, mimeType, async (image) => {
    const png = mimeType === MIME_TYPES.png ? await encodePng(image) : null;
    return {
      ...(png ?? (await encodeJpegWithin(image, LIMITS.fileBytes))),
      previewBytes: (await image.encode(PREVIEW_OPTIONS)).bytes,
      thumbnailBytes: (await image.encode(THUMBNAIL_OPTIONS)).bytes,
    };
  });
}

/** Returns { bytes, width, height } of the photo at `uri` as a JPEG of at most `maxBytes`. */
export function shrinkPhoto(imageProcessor, uri, mimeType, maxBytes) {
  return withImage(imageProcessor, uri, mimeType, (image) => encodeJpegWithin(image, maxBytes));
}
