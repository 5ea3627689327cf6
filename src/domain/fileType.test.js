import fc from 'fast-check';
import {
  createHeicBytes,
  createJpegBytes,
  createPdfBytes,
  createPngBytes,
} from '../../dev/fakes/files/specimens';
import { MIME_TYPES, detectMimeType } from './fileType';

const toBytes = (text) => new Uint8Array(Buffer.from(text, 'latin1'));

test.each([
  ['image/jpeg', createJpegBytes()],
  ['image/png', createPngBytes()],
  ['image/heic', createHeicBytes()],
  ['application/pdf', createPdfBytes()],
])('detects %s', (mimeType, bytes) => {
  expect(detectMimeType(bytes)).toBe(mimeType);
});

test('detects HEIC that is only a compatible brand', () => {
  expect(detectMimeType(toBytes('\0\0\0\x18ftypmif1\0\0\0\0mif1heic'))).toBe('image/heic');
});

test('accepts a PDF header after at most 1024 leading bytes', () => {
  expect(detectMimeType(toBytes(`${' '.repeat(1024)}%PDF-1.7`))).toBe('application/pdf');
  expect(detectMimeType(toBytes(`${' '.repeat(1025)}%PDF-1.7`))).toBeNull();
});

test.each([
  ['no bytes', ''],
  ['GIF', 'GIF89a'],
  ['WebP', 'RIFF\0\0\0\0WEBPVP8 '],
  ['AVIF', '\0\0\0\x18ftypavif\0\0\0\0avifmif1'],
  ['MP4 with a HEIC brand outside its ftyp box', '\0\0\0\x14ftypisom\0\0\0\0mp42heic'],
  ['a ZIP archive that stores a PDF', 'PK\x03\x04\n\0\0\0visa.pdf%PDF-1.7'],
  ['HTML that quotes a PDF header', '<!doctype html><p>%PDF-1.7'],
  ['a truncated PNG signature', '\x89PNG'],
])('returns null for %s', (_name, text) => {
  expect(detectMimeType(toBytes(text))).toBeNull();
});

test('returns a supported type or null for any bytes', () => {
  const results = [...Object.values(MIME_TYPES), null];
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => results.includes(detectMimeType(bytes))),
    { seed: 1 },
  );
});
