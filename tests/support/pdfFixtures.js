import { createHash } from 'node:crypto';
import { serializePdf } from '../../dev/fakes/files/specimens';

const PAGE_SIZE = { width: 400, height: 300 };
export const COLORS = {
  red: [220, 40, 40],
  green: [40, 160, 80],
  blue: [40, 80, 220],
  black: [0, 0, 0],
  white: [255, 255, 255],
};

const FONTS = `/F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>
/F2 << /Type /Font /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /UniJIS-UCS2-H
  /DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3
    /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
    /FontDescriptor << /Type /FontDescriptor /FontName /HeiseiMin-W3 /Flags 6 >> >>] >>`;
// Constants of the standard security handler, revision 2 (ISO 32000-1, 7.6.3).
const PASSWORD_PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);
const ALL_PERMISSIONS = Buffer.from([0xfc, 0xff, 0xff, 0xff]);
const FILE_ID = Buffer.alloc(16, 7);

const computeMd5 = (...parts) => createHash('md5').update(Buffer.concat(parts)).digest();

// OpenSSL 3 no longer offers RC4 by default.
function applyRc4(key, bytes) {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swapEntries = (a, b) => ([state[a], state[b]] = [state[b], state[a]]);
  for (let i = 0, j = 0; i < 256; i += 1) {
    j = (j + state[i] + key[i % key.length]) % 256;
    swapEntries(i, j);
  }
  let j = 0;
  return bytes.map((byte, index) => {
    const i = (index + 1) % 256;
    j = (j + state[i]) % 256;
    swapEntries(i, j);
    return byte ^ state[(state[i] + state[j]) % 256];
  });
}

function createEncryption(password) {
  const paddedPassword = Buffer.concat([Buffer.from(password), PASSWORD_PADDING], 32);
  const ownerEntry = applyRc4(computeMd5(paddedPassword).subarray(0, 5), paddedPassword);
  const key = computeMd5(paddedPassword, ownerEntry, ALL_PERMISSIONS, FILE_ID).subarray(0, 5);
  const userEntry = applyRc4(key, PASSWORD_PADDING);
  const fileId = `<${FILE_ID.toString('hex')}>`;
  return {
    trailer: `/ID [${fileId} ${fileId}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4
      /O <${ownerEntry.toString('hex')}> /U <${userEntry.toString('hex')}> >>`,
    encryptStream(objectNumber, bytes) {
      const objectKey = computeMd5(key, Buffer.from([objectNumber, 0, 0, 0, 0])).subarray(0, 10);
      return applyRc4(objectKey, bytes);
    },
  };
}

/**
 * Returns a PDF with one page per content stream in `pageContents`. `paddingBytes` adds an object
 * of that size that no page refers to.
 */
export function createPdf(pageContents, { password, paddingBytes = 0 } = {}) {
  const encryption = password && createEncryption(password);
  const getPageObjectNumber = (index) => 3 + index;
  const getContentObjectNumber = (index) => 3 + pageContents.length + index;

  function formatStream(content, index) {
    const bytes = Buffer.from(content);
    const data = encryption?.encryptStream(getContentObjectNumber(index), bytes) ?? bytes;
    return `<< /Length ${data.length} >>\nstream\n${data.toString('latin1')}\nendstream`;
  }

  const pageReferences = pageContents.map((_, index) => `${getPageObjectNumber(index)} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageContents.length} /Kids [${pageReferences.join(' ')}]
      /MediaBox [0 0 ${PAGE_SIZE.width} ${PAGE_SIZE.height}] /Resources << /Font << ${FONTS} >> >> >>`,
    ...pageContents.map(
      (_, index) =>
        `<< /Type /Page /Parent 2 0 R /Contents ${getContentObjectNumber(index)} 0 R >>`,
    ),
    ...[...pageContents, ' '.repeat(paddingBytes)].map(formatStream),
  ];

  return new Uint8Array(Buffer.from(serializePdf(objects, encryption?.trailer), 'latin1'));
}

/** Returns a content stream that fills the page, or its left `width` points, with `color`. */
export function fillPage(color, width = PAGE_SIZE.width) {
  const components = color.map((component) => (component / 255).toFixed(4)).join(' ');
  return `${components} rg 0 0 ${width} ${PAGE_SIZE.height} re f\n`;
}

/** Returns a content stream of alternating black and white vertical bars. */
export function drawBars(barWidth) {
  const barCount = PAGE_SIZE.width / (2 * barWidth);
  const drawBar = (_, index) => `${2 * barWidth * index} 0 ${barWidth} ${PAGE_SIZE.height} re f\n`;
  return Array.from({ length: barCount }, drawBar).join('');
}

/** Returns a content stream with `text` in Helvetica, which the PDF does not embed. */
export function drawLatinText(text) {
  return `0 g BT /F1 40 Tf 20 140 Td (${text}) Tj ET\n`;
}

/** Returns a content stream with `text` in a Japanese font that the PDF does not embed. */
export function drawJapaneseText(text) {
  const characterCodes = Buffer.from(text, 'utf16le').swap16().toString('hex');
  return `0 g BT /F2 160 Tf 40 90 Td <${characterCodes}> Tj ET\n`;
}
