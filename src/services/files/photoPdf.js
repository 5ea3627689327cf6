import sortBy from 'lodash/sortBy';
import { MIME_TYPES } from '../../domain/fileType';
import { LIMITS } from '../../domain/limits';
import { createDataUri } from './dataUri';
import { shrinkPhoto } from './photoConversion';

/** The long side of A4, in PDF points. */
const PAGE_LONG_SIDE = 842;
const PDF_OVERHEAD_BYTES_PER_PAGE = 2048;

/** Returns the bytes of a PDF that has one page per staged photo of `parts` and fits the limit. */
export async function buildPhotoPdf({ fileCache, imageProcessor, crypto }, parts) {
  async function readUri({ fileKey, mimeType }) {
    return createDataUri(crypto, await fileCache.readBytes(fileKey), mimeType);
  }

  async function readPage(part, maxBytes) {
    if (part.mimeType === MIME_TYPES.jpeg && part.sizeBytes <= maxBytes) {
      return { ...part, bytes: await fileCache.readBytes(part.fileKey) };
    }
    return shrinkPhoto(imageProcessor, await readUri(part), part.mimeType, maxBytes);
  }

  // Small photos go first and leave the unused part of their share to the large ones.
  const pages = new Map();
  let remainingBytes = LIMITS.fileBytes - parts.length * PDF_OVERHEAD_BYTES_PER_PAGE;
  for (const part of sortBy(parts, 'sizeBytes')) {
    const page = await readPage(part, remainingBytes / (parts.length - pages.size));
    pages.set(part, page);
    remainingBytes -= page.bytes.length;
  }

  // Required here so that start-up does not evaluate the library.
  const pdfDocument = require('tinypdf').pdf();
  for (const part of parts) {
    const { bytes, width, height } = pages.get(part);
    const scale = PAGE_LONG_SIDE / Math.max(width, height);
    pdfDocument.page(width * scale, height * scale, (page) =>
      page.image(bytes, 0, 0, width * scale, height * scale),
    );
  }
  return pdfDocument.build();
}
