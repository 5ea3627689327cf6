import { AppError } from '../../domain/errors';

// Layout, with big-endian integers:
//   header   "VALF" | version (1 byte) | segmentBytes (4) | sizeBytes (4)
//   segment  nonce (12) | AES-256-GCM of [segmentIndex (4) | sizeBytes (4) | content] | tag (16)
// The encrypted prefix makes reordered segments and a modified size detectable.

const MAGIC = 0x56414c46;
const FORMAT_VERSION = 1;
const SEGMENT_PREFIX_BYTES = 8;
const SEGMENT_OVERHEAD_BYTES = 12 + SEGMENT_PREFIX_BYTES + 16;

export const HEADER_BYTES = 13;

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeHeader({ segmentBytes, sizeBytes }) {
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = createView(bytes);
  view.setUint32(0, MAGIC);
  view.setUint8(4, FORMAT_VERSION);
  view.setUint32(5, segmentBytes);
  view.setUint32(9, sizeBytes);
  return bytes;
}

/** Returns the layout ({ segmentBytes, sizeBytes }), or throws `file-corrupt` or `newer-format`. */
export function decodeHeader(bytes) {
  const view = createView(bytes);
  if (bytes.length < HEADER_BYTES || view.getUint32(0) !== MAGIC) {
    throw new AppError('file-corrupt', 'Encrypted file header is missing');
  }
  const version = view.getUint8(4);
  if (version > FORMAT_VERSION) {
    throw new AppError('newer-format', `Encrypted file version ${version} > ${FORMAT_VERSION}`);
  }
  const layout = { segmentBytes: view.getUint32(5), sizeBytes: view.getUint32(9) };
  if (layout.segmentBytes === 0 || layout.sizeBytes === 0) {
    throw new AppError('file-corrupt', 'Encrypted file header has segmentBytes or sizeBytes 0');
  }
  return layout;
}

export function countSegments({ segmentBytes, sizeBytes }) {
  return Math.ceil(sizeBytes / segmentBytes);
}

/** Returns the length of the whole encrypted file. */
export function getStoredSize(layout) {
  return HEADER_BYTES + layout.sizeBytes + countSegments(layout) * SEGMENT_OVERHEAD_BYTES;
}

/** Returns the byte range of a segment in the encrypted file. */
export function getSegmentRange(layout, segmentIndex) {
  const storedSegmentBytes = layout.segmentBytes + SEGMENT_OVERHEAD_BYTES;
  const start = HEADER_BYTES + segmentIndex * storedSegmentBytes;
  return { start, end: Math.min(start + storedSegmentBytes, getStoredSize(layout)) };
}

/** Returns the functions that encrypt and decrypt the segments of a file with `layout`. */
export function createSegmentCipher({ crypto, deviceKey, layout }) {
  function encryptSegment(segmentIndex, content) {
    const plaintext = new Uint8Array(SEGMENT_PREFIX_BYTES + content.length);
    const view = createView(plaintext);
    view.setUint32(0, segmentIndex);
    view.setUint32(4, layout.sizeBytes);
    plaintext.set(content, SEGMENT_PREFIX_BYTES);
    return crypto.encrypt(deviceKey, plaintext);
  }

  function decryptSegment(segmentIndex, ciphertext) {
    let plaintext;
    try {
      plaintext = crypto.decrypt(deviceKey, ciphertext);
    } catch (cause) {
      throw new AppError('file-corrupt', `Segment ${segmentIndex} is not authentic`, { cause });
    }
    const view = createView(plaintext);
    if (view.getUint32(0) !== segmentIndex || view.getUint32(4) !== layout.sizeBytes) {
      throw new AppError('file-corrupt', `Segment ${segmentIndex} has a foreign index or size`);
    }
    return plaintext.subarray(SEGMENT_PREFIX_BYTES);
  }

  return { encryptSegment, decryptSegment };
}
