import { AppError } from '../../domain/errors';

/** One mebibyte arrives within this time on a 200 kbit/s connection. */
export const RANGE_TIMEOUT_MS = 45_000;
const HTTP_PARTIAL_CONTENT = 206;
// The server answers expired, revoked and unknown URLs alike.
const REFUSAL_STATUSES = [401, 403, 404, 410];

/** Fetches byte ranges of the URLs that `MediaStore.getUrl` resolves. */
export function createRangeClient({ fetch }) {
  async function requestRange(url, start, end, signal) {
    const response = await fetch(url, { headers: { Range: `bytes=${start}-${end - 1}` }, signal });
    if (response.status !== HTTP_PARTIAL_CONTENT) {
      const code = REFUSAL_STATUSES.includes(response.status) ? 'permission-denied' : 'unavailable';
      throw new AppError(code, `Range request returned HTTP ${response.status}`);
    }
    return {
      bytes: new Uint8Array(await response.arrayBuffer()),
      sha256: response.headers.get('X-Content-Sha256'),
    };
  }

  /** Returns { bytes, sha256 }: the bytes from `start` up to `end`, and the whole file's hash. */
  async function fetchRange(url, start, end) {
    const controller = new AbortController();
    let timer;
    // On Android, Expo's `arrayBuffer` never settles once the body has failed or been aborted.
    const timeout = new Promise((_resolve, reject) => {
      timer = setTimeout(() => {
        reject(new AppError('timeout', `Range request exceeded ${RANGE_TIMEOUT_MS} ms`));
        controller.abort();
      }, RANGE_TIMEOUT_MS);
    });
    try {
      return await Promise.race([requestRange(url, start, end, controller.signal), timeout]);
    } catch (cause) {
      throw cause instanceof AppError
        ? cause
        : new AppError('unavailable', `Range request ${start}-${end} failed`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return { fetchRange };
}
