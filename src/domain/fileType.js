import { AppError } from './errors';

export const MIME_TYPES = {
  jpeg: 'image/jpeg',
  png: 'image/png',
  heic: 'image/heic',
  pdf: 'application/pdf',
};

const FILE_EXTENSIONS = {
  [MIME_TYPES.jpeg]: 'jpg',
  [MIME_TYPES.png]: 'png',
  [MIME_TYPES.heic]: 'heic',
  [MIME_TYPES.pdf]: 'pdf',
};

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PDF_SIGNATURE = '%PDF-';
const MAX_PDF_SIGNATURE_OFFSET = 1024;
// ZIP, GIF, RIFF and markup, which can contain or quote a PDF near their start.
const FOREIGN_SIGNATURE_PATTERN = /^(PK\x03\x04|GIF8|RIFF|(\xef\xbb\xbf)?\s*<)/;
const HEVC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];

/** The number of leading bytes that `detectMimeType` inspects. */
export const FILE_SIGNATURE_BYTES = MAX_PDF_SIGNATURE_OFFSET + PDF_SIGNATURE.length;

/** Returns the major and compatible brands of an ISO base media file, or none for other content. */
function listBrands(header) {
  if (header.slice(4, 8) !== 'ftyp') {
    return [];
  }
  const boxSize = header.charCodeAt(2) * 256 + header.charCodeAt(3);
  return [header.slice(8, 12), ...(header.slice(16, boxSize).match(/.{4}/gs) ?? [])];
}

/** Returns the supported MIME type that the content of `bytes` has, or null. */
export function detectMimeType(bytes) {
  const header = String.fromCharCode(...bytes.slice(0, FILE_SIGNATURE_BYTES));
  if (header.startsWith(JPEG_SIGNATURE)) {
    return MIME_TYPES.jpeg;
  }
  if (header.startsWith(PNG_SIGNATURE)) {
    return MIME_TYPES.png;
  }
  // The generic `mif1` brand is not sufficient: AVIF declares it too.
  if (listBrands(header).some((brand) => HEVC_BRANDS.includes(brand))) {
    return MIME_TYPES.heic;
  }
  // PDF readers accept a header that follows other bytes, such as a byte order mark.
  const isPdf = header.includes(PDF_SIGNATURE) && !FOREIGN_SIGNATURE_PATTERN.test(header);
  return isPdf ? MIME_TYPES.pdf : null;
}

/** Returns the file name extension of a supported `mimeType`, without the dot. */
export function getFileExtension(mimeType) {
  return FILE_EXTENSIONS[mimeType];
}

/** Returns the error for a refused file. `reason`: type, size, empty, damaged or pixels. */
export function createUnsupportedFileError(reason, message, cause) {
  return new AppError('unsupported-file', message, { details: { reason }, cause });
}
