const MAX_DOCUMENT_BYTES = 1024 * 1024;
const DOCUMENT_OVERHEAD_BYTES = 48;

/** Returns a deep copy of `value`. Throws for anything but JSON values and bytes. */
export function copyValue(value, fieldPath = '') {
  if (value === null || ['string', 'number', 'boolean'].includes(typeof value)) {
    return value;
  }
  if (ArrayBuffer.isView(value)) {
    return Buffer.from(value);
  }
  if (Array.isArray(value)) {
    if (value.some(Array.isArray)) {
      throw new Error(`Field "${fieldPath}" has a nested array`);
    }
    return value.map((element) => copyValue(element, fieldPath));
  }
  if (Object.prototype.toString.call(value) !== '[object Object]') {
    throw new Error(`Field "${fieldPath}" has the unsupported value ${value}`);
  }
  const copy = {};
  for (const name of Object.keys(value)) {
    copy[name] = copyValue(value[name], name);
  }
  return copy;
}

/** Follows https://firebase.google.com/docs/firestore/storage-size. */
function getValueBytes(value) {
  if (typeof value === 'string') {
    return Buffer.byteLength(value) + 1;
  }
  if (value === null || typeof value !== 'object') {
    return typeof value === 'number' ? 8 : 1;
  }
  if (ArrayBuffer.isView(value)) {
    return value.length;
  }
  const elements = Array.isArray(value) ? value : [...Object.keys(value), ...Object.values(value)];
  return elements.reduce((sum, element) => sum + getValueBytes(element), 0);
}

export function getDocumentBytes(path, data) {
  return getValueBytes(path) + getValueBytes(data) + DOCUMENT_OVERHEAD_BYTES;
}

export function assertDocumentSize(path, data) {
  const sizeBytes = getDocumentBytes(path, data);
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    throw new Error(`Document ${path} has ${sizeBytes} bytes, more than ${MAX_DOCUMENT_BYTES}`);
  }
}
