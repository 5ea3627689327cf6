import { deleteResults } from '../common/paging';
import { getFileRef } from '../common/references';
import { FORMAT_VERSION, readAll } from '../common/storedFormat';

// The only module that knows where the bytes of files are stored.

/** Chunks per read or commit: 4 MiB, well within Firestore's 10 MiB commit limit. */
export const CHUNK_BATCH_SIZE = 16;

function getChunksRef(firestore, fileKey) {
  return getFileRef(firestore, fileKey).collection('chunks');
}

function getChunkRef(firestore, fileKey, chunkIndex) {
  return getChunksRef(firestore, fileKey).doc(String(chunkIndex));
}

export function writeChunk(transaction, firestore, { fileKey, chunkIndex, bytes }) {
  const chunkRef = getChunkRef(firestore, fileKey, chunkIndex);
  transaction.set(chunkRef, { formatVersion: FORMAT_VERSION, bytes });
}

/** Returns the bytes of each of `chunkIndexes`, or null if any of them is absent. */
export async function readChunks(firestore, fileKey, chunkIndexes) {
  const refs = chunkIndexes.map((chunkIndex) => getChunkRef(firestore, fileKey, chunkIndex));
  const chunks = await readAll(firestore, refs);
  return chunks.includes(null) ? null : chunks.map((chunk) => chunk.bytes);
}

export function deleteChunks(transaction, firestore, fileKey, chunkIndexes) {
  for (const chunkIndex of chunkIndexes) {
    transaction.delete(getChunkRef(firestore, fileKey, chunkIndex));
  }
}

export function deleteAllChunks(firestore, fileKey) {
  return deleteResults(firestore, getChunksRef(firestore, fileKey), CHUNK_BATCH_SIZE);
}
