import { createHash } from 'node:crypto';

export function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns the whole content of the file of `document`. */
export async function readFile({ files }, document) {
  const { sizeBytes, readRange } = await files.openFile(document);
  return readRange(0, sizeBytes);
}

/** Comparing hashes keeps Jest from diffing megabytes. */
export async function readFileSha256(services, document) {
  return computeSha256(await readFile(services, document));
}
