import { imageDimensionsFromData } from 'image-dimensions';
import {
  FILE_SIGNATURE_BYTES,
  MIME_TYPES,
  createUnsupportedFileError,
  detectMimeType,
} from '../../domain/fileType';
import { LIMITS } from '../../domain/limits';

const IMAGE_HEADER_BYTES = 256 * 1024;

async function readDimensions(fileSystem, uri, sizeBytes) {
  const readFromPrefix = async (end) =>
    imageDimensionsFromData(await fileSystem.readRange(uri, 0, end));
  // Depth maps and colour profiles can push the frame header far into the file.
  return (await readFromPrefix(IMAGE_HEADER_BYTES)) ?? readFromPrefix(sizeBytes);
}

/**
 * Returns { mimeType, sizeBytes } of the file at `uri` from its size and header, or throws
 * `unsupported-file`. Nothing is decoded, so an oversized file or image is refused at once.
 */
export async function inspectPickedFile(fileSystem, uri) {
  const sizeBytes = await fileSystem.getSize(uri);
  if (!sizeBytes) {
    throw createUnsupportedFileError('empty', 'The picked file is empty or absent');
  }
  if (sizeBytes > LIMITS.fileBytes) {
    throw createUnsupportedFileError('size', `sizeBytes ${sizeBytes} > ${LIMITS.fileBytes}`);
  }
  const mimeType = detectMimeType(await fileSystem.readRange(uri, 0, FILE_SIGNATURE_BYTES));
  if (!mimeType) {
    throw createUnsupportedFileError('type', 'The content is not JPEG, PNG, HEIC or PDF');
  }
  if (mimeType !== MIME_TYPES.pdf) {
    const dimensions = await readDimensions(fileSystem, uri, sizeBytes);
    const pixelCount = dimensions ? dimensions.width * dimensions.height : 0;
    if (pixelCount === 0) {
      throw createUnsupportedFileError('damaged', `The ${mimeType} header has no dimensions`);
    }
    if (pixelCount > LIMITS.imagePixels) {
      throw createUnsupportedFileError(
        'pixels',
        `pixelCount ${pixelCount} > ${LIMITS.imagePixels}`,
      );
    }
  }
  return { mimeType, sizeBytes };
}
