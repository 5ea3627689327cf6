import { createHash } from 'node:crypto';
import { AppError } from '../../../src/domain/errors';
import { FILE_CHUNK_BYTES } from '../../../src/domain/limits';
import { countCalls } from '../countCalls';

/**
 * Returns an in-memory `mediaStore` and the `rangeClient` that reads its URLs. Devices that share
 * the result share its files. Faults are injected per operation: putChunk, getUrl, fetchRange.
 */
export function createFakeMediaAdapters() {
  /** Map of key to { bytes, receivedOffsets, isComplete }. */
  const files = new Map();
  const faults = [];
  const byteCounts = { uploaded: 0, downloaded: 0 };
  let urlVersion = 0;

  async function applyFault(operation) {
    const fault = faults.find((candidate) => candidate.operation === operation);
    if (fault && fault.skipCount-- === 0) {
      faults.splice(faults.indexOf(fault), 1);
      await fault.onFault?.();
      throw new AppError(fault.code, `Injected ${fault.code} in ${operation}`);
    }
  }

  function getCompleteFile(key) {
    if (!files.get(key)?.isComplete) {
      throw new AppError('not-found', `No complete file has the key ${key}`);
    }
    return files.get(key);
  }

  async function put({ sizeBytes, readRange }, key, onProgress) {
    const file = files.get(key) ?? { bytes: new Uint8Array(sizeBytes), receivedOffsets: new Set() };
    files.set(key, file);
    for (let start = 0; start < sizeBytes; start += FILE_CHUNK_BYTES) {
      const end = Math.min(start + FILE_CHUNK_BYTES, sizeBytes);
      if (!file.receivedOffsets.has(start)) {
        const bytes = await readRange(start, end);
        await applyFault('putChunk');
        file.bytes.set(bytes, start);
        file.receivedOffsets.add(start);
        byteCounts.uploaded += bytes.length;
      }
      onProgress?.(end / sizeBytes);
    }
    file.sha256 ??= createHash('sha256').update(file.bytes).digest('hex');
    file.isComplete = true;
  }

  async function getUrl(key) {
    await applyFault('getUrl');
    getCompleteFile(key);
    return `https://media.invalid/${key}?version=${urlVersion}`;
  }

  async function fetchRange(url, start, end) {
    await applyFault('fetchRange');
    const [, key, version] = url.match(/^https:\/\/media\.invalid\/(.+)\?version=(\d+)$/);
    if (Number(version) !== urlVersion || !files.has(key)) {
      throw new AppError('permission-denied', 'The URL has expired or its file is gone');
    }
    const file = getCompleteFile(key);
    const bytes = file.bytes.slice(start, end);
    byteCounts.downloaded += bytes.length;
    return { bytes, sha256: file.sha256 };
  }

  return {
    mediaStore: {
      ...countCalls({
        put,
        getUrl,
        async remove(key) {
          files.delete(key);
        },
      }),
      files,
      byteCounts,
      /** Fails one call of `operation` with `code`, after `skipCount` calls and after `onFault`. */
      injectFault(operation, { code = 'unavailable', skipCount = 0, onFault } = {}) {
        faults.push({ operation, code, skipCount, onFault });
      },
      expireUrls() {
        urlVersion += 1;
      },
    },
    rangeClient: countCalls({ fetchRange }),
  };
}
