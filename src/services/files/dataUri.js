/** Returns the content of a `createDataUri` result, in the shape that `files.openFile` returns. */
export function openDataUri(crypto, uri) {
  const [header, base64] = uri.split(';base64,');
  const bytes = crypto.decodeBase64(base64);
  return {
    mimeType: header.slice('data:'.length),
    sizeBytes: bytes.length,
    readRange: async (start, end) => bytes.subarray(start, end),
  };
}

export function createDataUri(crypto, bytes, mimeType) {
  return `data:${mimeType};base64,${crypto.encodeBase64(bytes)}`;
}
