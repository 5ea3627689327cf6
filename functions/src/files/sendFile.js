import range from 'lodash/range';
import { FILE_CHUNK_BYTES } from '../../../src/domain/limits';
import { readChunks } from './chunkStore';

const FILE_HEADERS = {
  'Accept-Ranges': 'bytes',
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

// The result of Express's `request.range` for a range outside the file.
const UNSATISFIABLE_RANGE = -1;

/** Returns bytes `start` to `end` inclusive, or null if the file has been removed. */
async function readByteRange(firestore, fileKey, { start, end }) {
  const firstIndex = Math.floor(start / FILE_CHUNK_BYTES);
  const lastIndex = Math.floor(end / FILE_CHUNK_BYTES);
  const chunks = await readChunks(firestore, fileKey, range(firstIndex, lastIndex + 1));
  const offset = firstIndex * FILE_CHUNK_BYTES;
  return chunks && Buffer.concat(chunks).subarray(start - offset, end - offset + 1);
}

/**
 * Answers a GET or HEAD `request` with `file` or the one byte range that it asks for. The caller
 * has checked access; `headers` extend and override the defaults. The body is not streamed, because
 * Cloud Functions limits streamed responses to 10 MB and others to 32 MB.
 */
export async function sendFile(request, response, { firestore }, { file, headers = {} }) {
  const { fileKey, mimeType, sizeBytes, sha256 } = file;
  response.set(FILE_HEADERS);
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set('Content-Range', `bytes */${sizeBytes}`).end();
    return;
  }
  // A range of a file that has been replaced since `If-Range` must not be appended to the old one.
  const etag = `"${sha256}"`;
  const isPartial =
    ranges?.type === 'bytes' && ranges.length === 1 && (request.get('If-Range') ?? etag) === etag;
  const { start, end } = isPartial ? ranges[0] : { start: 0, end: sizeBytes - 1 };

  const body =
    request.method === 'HEAD' ? undefined : await readByteRange(firestore, fileKey, { start, end });
  if (body === null) {
    response.status(404).end();
    return;
  }
  response.status(isPartial ? 206 : 200).set({
    'Content-Type': mimeType,
    'Content-Length': end - start + 1,
    ...(isPartial && { 'Content-Range': `bytes ${start}-${end}/${sizeBytes}` }),
    ETag: etag,
    'X-Content-Sha256': sha256,
    ...headers,
  });
  response.end(body);
}
