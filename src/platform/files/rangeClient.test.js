import { RANGE_TIMEOUT_MS, createRangeClient } from './rangeClient';

const URL = 'https://functions.invalid/file';

afterEach(() => {
  jest.useRealTimers();
});

test('requests an inclusive byte range', async () => {
  const response = {
    status: 206,
    arrayBuffer: async () => new ArrayBuffer(10),
    headers: new Map(),
  };
  const fetch = jest.fn(async () => response);
  await createRangeClient({ fetch }).fetchRange(URL, 10, 20);
  expect(fetch.mock.calls[0][1].headers).toEqual({ Range: 'bytes=10-19' });
});

test.each([
  [200, 'unavailable'],
  [410, 'permission-denied'],
  [503, 'unavailable'],
])('maps HTTP %d to %s', async (status, code) => {
  const { fetchRange } = createRangeClient({ fetch: async () => ({ status }) });
  await expect(fetchRange(URL, 0, 1)).rejects.toMatchObject({ code });
});

test('times out when the server never answers', async () => {
  jest.useFakeTimers();
  const fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const result = createRangeClient({ fetch })
    .fetchRange(URL, 0, 1)
    .catch((error) => error.code);
  jest.advanceTimersByTime(RANGE_TIMEOUT_MS);
  expect(await result).toBe('timeout');
});

test('times out when reading the body ignores the abort, as on Android', async () => {
  jest.useFakeTimers();
  const fetch = async () => ({ status: 206, arrayBuffer: () => new Promise(() => {}) });
  const result = createRangeClient({ fetch })
    .fetchRange(URL, 0, 1)
    .catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(RANGE_TIMEOUT_MS);
  expect(await result).toBe('timeout');
});
