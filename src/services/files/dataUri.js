export function createDataUri(crypto, bytes, mimeType) {
  return `data:${mimeType};base64,${crypto.encodeBase64(bytes)}`;
}
