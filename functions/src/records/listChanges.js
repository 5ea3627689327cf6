import clamp from 'lodash/clamp';
import { FILE_CHUNK_BYTES } from '../../../src/domain/limits';
import { getRecordsRef } from '../common/references';
import { parseSnapshot } from '../common/storedFormat';
import { readSharedVersion } from '../sharing/sharedVersions';

export const MAX_PAGE_CHANGE_COUNT = 500;
// A page must download within the call timeout, as a file chunk must.
export const MAX_PAGE_BYTES = FILE_CHUNK_BYTES;

const MIN_QUERY_SIZE = 10;
const MAX_QUERY_SIZE = 100;

// Records range from 100 bytes to 500 KB, so each query is sized by the average record so far.
function getQuerySize(changeCount, pageBytes) {
  const fittingCount = pageBytes && ((MAX_PAGE_BYTES - pageBytes) * changeCount) / pageBytes;
  return clamp(Math.ceil(fittingCount), MIN_QUERY_SIZE, MAX_QUERY_SIZE);
}

async function readPage(input, { firestore, userId }) {
  const changes = [];
  let { cursor } = input;
  let pageBytes = 0;

  while (true) {
    const querySize = getQuerySize(changes.length, pageBytes);
    const { docs } = await getRecordsRef(firestore, userId)
      .where('sequence', '>', cursor)
      .orderBy('sequence')
      .limit(querySize)
      .get();

    for (const { type, record, sequence } of docs.map(parseSnapshot)) {
      pageBytes += Buffer.byteLength(JSON.stringify(record));
      const isPageFull = changes.length === MAX_PAGE_CHANGE_COUNT || pageBytes > MAX_PAGE_BYTES;
      if (isPageFull && changes.length > 0) {
        return { changes, cursor, hasMore: true };
      }
      changes.push({ type, record });
      cursor = sequence;
    }
    if (docs.length < querySize) {
      return { changes, cursor, hasMore: false };
    }
  }
}

/**
 * Returns the caller's records and tombstones written after `cursor`, oldest first, and the
 * `sharedVersion` that tells the device whether it has to call `listShared`.
 */
export async function listChanges(input, context) {
  const [page, sharedVersion] = await Promise.all([
    readPage(input, context),
    readSharedVersion(context.firestore, context.userId),
  ]);
  return { ...page, sharedVersion };
}
