import { Buffer } from 'node:buffer';
import { crc32, deflateSync } from 'node:zlib';
import range from 'lodash/range';

// Generated files for tests. All but the HEIC are valid for real decoders.

export const LOCATION_MARKER = 'GPS 38.7223N 9.1393W';
const MAX_JPEG_SEGMENT_BYTES = 65_000;

function concatBytes(...parts) {
  return new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1'))));
}

const encodeUint16 = (value) => [value >> 8, value & 0xff];
const encodeUint32 = (value) => [...encodeUint16(value >>> 16), ...encodeUint16(value & 0xffff)];

function createJpegSegment(marker, ...parts) {
  const payload = concatBytes(...parts);
  return concatBytes([0xff, marker], encodeUint16(payload.length + 2), payload);
}

/** Returns the APP1 segment that has an EXIF `orientation` and, optionally, `LOCATION_MARKER`. */
export function createExifSegment({ orientation = 1, hasLocation = false }) {
  const orientationEntry = [1, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const directory = [0, 1, ...orientationEntry, 0, 0, 0, 0];
  const location = hasLocation ? LOCATION_MARKER : '';
  return createJpegSegment(0xe1, 'Exif\0\0MM\0*', encodeUint32(8), directory, location);
}

/** Returns a uniformly grey JPEG, padded with about `paddingBytes` of comments. */
export function createJpegBytes({ width = 400, height = 300, paddingBytes = 0, ...exif } = {}) {
  const huffmanTable = [1, ...new Array(15).fill(0), 0];
  const blockCount = Math.ceil(width / 8) * Math.ceil(height / 8);
  return concatBytes(
    [0xff, 0xd8],
    exif.orientation || exif.hasLocation ? createExifSegment(exif) : [],
    createJpegSegment(0xdb, [0], new Array(64).fill(1)),
    createJpegSegment(0xc0, [8], encodeUint16(height), encodeUint16(width), [1, 1, 0x11, 0]),
    createJpegSegment(0xc4, [0x00], huffmanTable, [0x10], huffmanTable),
    ...range(0, paddingBytes, MAX_JPEG_SEGMENT_BYTES).map((offset) =>
      createJpegSegment(
        0xfe,
        Buffer.alloc(Math.min(MAX_JPEG_SEGMENT_BYTES, paddingBytes - offset)),
      ),
    ),
    createJpegSegment(0xda, [1, 1, 0, 0, 63, 0]),
    // Each block is two zero bits: no DC difference, then end of block.
    Buffer.alloc(Math.ceil(blockCount / 4)),
    [0xff, 0xd9],
  );
}

function createPngChunk(type, data) {
  const body = concatBytes(type, data);
  return concatBytes(encodeUint32(data.length), body, encodeUint32(crc32(body)));
}

/** Returns a PNG in which every pixel is `rgba`. */
export function createPngBytes({ width = 400, height = 300, rgba = [138, 74, 110, 255] } = {}) {
  const row = concatBytes([0], Buffer.alloc(width * 4, Buffer.from(rgba)));
  return concatBytes(
    '\x89PNG\r\n\x1a\n',
    createPngChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), 8, 6, 0, 0, 0]),
    createPngChunk('IDAT', deflateSync(Buffer.alloc(row.length * height, row))),
    createPngChunk('IEND', []),
  );
}

function createBox(type, ...parts) {
  const payload = concatBytes(...parts);
  return concatBytes(encodeUint32(payload.length + 8), type, payload);
}

/** Returns a HEIC container with dimensions but no coded image. Only the fake decoder opens it. */
export function createHeicBytes({ width = 400, height = 300 } = {}) {
  const versionAndFlags = encodeUint32(0);
  const size = createBox('ispe', versionAndFlags, encodeUint32(width), encodeUint32(height));
  const association = createBox('ipma', versionAndFlags, encodeUint32(1), [0, 1, 1, 1]);
  return concatBytes(
    createBox('ftyp', 'heic', encodeUint32(0), 'mif1heic'),
    createBox(
      'meta',
      versionAndFlags,
      createBox('pitm', versionAndFlags, [0, 1]),
      createBox('iprp', createBox('ipco', size), association),
    ),
    createBox('mdat', LOCATION_MARKER),
  );
}

/** Returns a PDF as a Latin-1 string. The first of `objects` is its catalog. */
export function serializePdf(objects, trailerEntries = '') {
  let content = '%PDF-1.4\n';
  const offsets = objects.map((object, index) => {
    const offset = content.length;
    content += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const size = objects.length + 1;
  const start = String(content.length).padStart(10, '0');
  return (
    `${content}xref\n0 ${size}\n0000000000 65535 f \n${offsets.join('')}` +
    `trailer\n<< /Size ${size} /Root 1 0 R ${trailerEntries}>>\nstartxref\n${start}\n%%EOF\n`
  );
}

const createPdfStream = (data) =>
  `<< /Length ${String(data.length).padStart(10, '0')} >>\nstream\n${data}\nendstream`;

/** Returns a PDF whose pages show `text`, of exactly `sizeBytes` when that is given. */
export function createPdfBytes({ pageCount = 1, text = 'SPECIMEN', sizeBytes } = {}) {
  const pageReferences = range(pageCount).map((index) => `${index + 6} 0 R`);
  const buildPdf = (padding) =>
    serializePdf([
      '<< /Type /Catalog /Pages 2 0 R >>',
      `<< /Type /Pages /Count ${pageCount} /Kids [${pageReferences.join(' ')}] >>`,
      '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
      createPdfStream(`0.54 0.29 0.43 rg 0 240 420 57 re f BT /F1 32 Tf 30 130 Td (${text}) Tj ET`),
      createPdfStream(padding),
      ...pageReferences.map(
        () =>
          '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 297] /Contents 4 0 R ' +
          '/Resources << /Font << /F1 3 0 R >> >> >>',
      ),
    ]);
  const paddingLength = sizeBytes ? sizeBytes - buildPdf('').length : 0;
  // The period is prime, so no two chunks of a file are equal.
  const pattern = String.fromCharCode(...range(251));
  return concatBytes(buildPdf(''.padEnd(paddingLength, pattern)));
}
