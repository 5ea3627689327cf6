import { countCalls } from './countCalls';

/** Android's CursorWindow: a larger row can be written but never read. */
export const ROW_LIMIT_BYTES = 2 * 1024 * 1024;

function isRowTooLarge(value) {
  const maxUtf8Bytes = value.length * 3;
  return maxUtf8Bytes > ROW_LIMIT_BYTES && new TextEncoder().encode(value).length > ROW_LIMIT_BYTES;
}

/** AsyncStorage in memory. As on iOS, `multiSet` is not atomic: every row is a separate write. */
export function createFakeStorage() {
  const rows = new Map();
  let isFull = false;
  let failingWriteCount = 0;
  let readInterceptor = null;
  let writeInterceptor = null;
  let readBatch = null;

  async function readRow(key) {
    await readInterceptor?.(key);
    const value = rows.get(key) ?? null;
    if (value !== null && isRowTooLarge(value)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  /** The library merges the calls of one tick into one native read, which fails as a whole. */
  async function multiGet(keys) {
    readBatch ??= {
      keys: [],
      values: Promise.resolve().then(async () => {
        const batchKeys = readBatch.keys;
        readBatch = null;
        return new Map(await Promise.all(batchKeys.map(async (key) => [key, await readRow(key)])));
      }),
    };
    readBatch.keys.push(...keys);
    const values = await readBatch.values;
    return keys.map((key) => [key, values.get(key)]);
  }

  async function writeRow(key, value) {
    if (typeof value !== 'string') {
      throw new TypeError(`The value for key "${key}" is not a string`);
    }
    await writeInterceptor?.(key, value);
    if (isFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    if (failingWriteCount > 0) {
      failingWriteCount -= 1;
      throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
    }
    rows.set(key, value);
  }

  return {
    ...countCalls({
      getItem: readRow,
      multiGet,
      setItem: writeRow,
      async multiSet(entries) {
        for (const [key, value] of entries) {
          await writeRow(key, value);
        }
      },
      async multiRemove(keys) {
        for (const key of keys) {
          await writeInterceptor?.(key, null);
          rows.delete(key);
        }
      },
      getAllKeys: async () => [...rows.keys()],
    }),
    rows,
    setFull(value) {
      isFull = value;
    },
    failNextWrites(count = 1) {
      failingWriteCount = count;
    },
    /** `interceptor(key)` is awaited before each row is read; it can throw or never settle. */
    interceptReads(interceptor) {
      readInterceptor = interceptor;
    },
    /** `interceptor(key, value)` is awaited before each row is written or, with null, removed. */
    interceptWrites(interceptor) {
      writeInterceptor = interceptor;
    },
  };
}
