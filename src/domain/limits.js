import { AppError } from './errors';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Limits that the app and the server both enforce. */
export const LIMITS = {
  folderNameLength: 40,
  documentTitleLength: 80,
  documentNumberLength: 64,
  titleLength: 200,
  descriptionLength: 5000,
  noteBodyLength: 100_000,
  commentLength: 500,
  tagCount: 10,
  tagLength: 20,
  reminderOffsetCount: 3,
  reminderOffsetMinutes: 365 * 24 * 60,
  fileBytes: 20 * MEBIBYTE,
  imagePixels: 64_000_000,
  accountRecordCount: 50_000,
  accountFileBytes: 2048 * MEBIBYTE,
  documentGrantCount: 100,
  documentLinkCount: 100,
  documentCommentCount: 1000,
  hourlyEmailLookupCount: 30,
  hourlyCommentCount: 120,
};

/** One chunk uploads within `CALL_TIMEOUT_MS` on a 200 kbit/s connection. */
export const FILE_CHUNK_BYTES = 256 * KIBIBYTE;
export const FILE_CACHE_BUDGET_BYTES = 500 * MEBIBYTE;
export const CALL_TIMEOUT_MS = 15_000;
export const UNDO_TIMEOUT_MS = 6000;
export const SEARCH_DEBOUNCE_MS = 300;

/** Throws `limit-exceeded` if `value` is greater than `LIMITS[limit]`. */
export function assertWithinLimit(limit, value) {
  if (value > LIMITS[limit]) {
    throw new AppError('limit-exceeded', `${limit} would be ${value}, above ${LIMITS[limit]}`, {
      details: { limit },
    });
  }
}
