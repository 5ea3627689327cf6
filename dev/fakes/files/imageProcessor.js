import { Buffer } from 'node:buffer';
import { imageDimensionsFromData } from 'image-dimensions';
import { MIME_TYPES, createUnsupportedFileError } from '../../../src/domain/fileType';
import { fitImageSize } from '../../../src/domain/imageSize';
import { countCalls } from '../countCalls';
import { createJpegBytes, createPngBytes } from './specimens';

const END_MARKERS = { jpeg: '\xff\xd9', png: 'IEND', heic: 'mdat' };
const ORIENTATION_TAG = Buffer.from([1, 0x12, 0, 3, 0, 0, 0, 1, 0]);
const FIRST_TRANSPOSED_ORIENTATION = 5;

/**
 * Models a codec without decoding pixels: the output has the upright, scaled dimensions, no
 * metadata, and a size proportional to its area. An image without its end marker is damaged.
 */
export function createFakeImageProcessor({ fileSystem }) {
  let openImageCount = 0;
  let bytesPerPixel = 0;

  async function readSource(uri) {
    return uri.startsWith('data:')
      ? Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')
      : Buffer.from(await fileSystem.readRange(uri, 0, await fileSystem.getSize(uri)));
  }

  function encodeImage(size, { mimeType, maxSide }) {
    const { width, height } = fitImageSize(size, maxSide);
    const bytes =
      mimeType === MIME_TYPES.png
        ? createPngBytes({ width, height })
        : createJpegBytes({
            width,
            height,
            paddingBytes: Math.floor(width * height * bytesPerPixel),
          });
    return { bytes, width, height };
  }

  async function openImage(uri) {
    const source = await readSource(uri);
    const { type, width, height } = imageDimensionsFromData(source) ?? {};
    if (!END_MARKERS[type] || !source.includes(END_MARKERS[type], 0, 'latin1')) {
      throw createUnsupportedFileError('damaged', 'The image has no header or no end marker');
    }
    const tagOffset = source.indexOf(ORIENTATION_TAG);
    const isTransposed =
      tagOffset >= 0 && source[tagOffset + ORIENTATION_TAG.length] >= FIRST_TRANSPOSED_ORIENTATION;
    const size = isTransposed ? { width: height, height: width } : { width, height };
    openImageCount += 1;
    return {
      ...size,
      encode: async (options) => encodeImage(size, options),
      release() {
        openImageCount -= 1;
      },
    };
  }

  return {
    ...countCalls({ openImage }),
    getOpenImageCount: () => openImageCount,
    /** Sets how poorly JPEG output compresses. */
    setBytesPerPixel(value) {
      bytesPerPixel = value;
    },
  };
}
