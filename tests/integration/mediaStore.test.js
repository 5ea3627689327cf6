import { createFakeMediaAdapters } from '../../dev/fakes/files/mediaStore';
import { createPdfBytes } from '../../dev/fakes/files/specimens';
import { buildDocumentFields } from '../../dev/recordFields';
import { FILE_CHUNK_BYTES } from '../../src/domain/limits';
import { createTestDevice } from '../support/createTestDevice';
import { computeSha256 } from '../support/files/readFile';

const bytes = createPdfBytes({ sizeBytes: 2 * FILE_CHUNK_BYTES + 100 });

async function createRealStore() {
  const device = await createTestDevice();
  const { records, sync, user, mediaStore, rangeClient } = await device.signIn();
  await records.saveRecord('document', 'visa', buildDocumentFields());
  await sync.run();
  return { mediaStore, rangeClient, key: `${user.id}/visa/file` };
}

async function createFakeStore() {
  return { ...createFakeMediaAdapters(), key: 'owner/visa/file' };
}

function createFile() {
  return {
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
    sha256: computeSha256(bytes),
    readRange: jest.fn(async (start, end) => bytes.subarray(start, end)),
  };
}

describe.each([
  ['real', createRealStore],
  ['fake', createFakeStore],
])('the %s MediaStore', (_name, createStore) => {
  let mediaStore;
  let rangeClient;
  let key;

  beforeEach(async () => {
    ({ mediaStore, rangeClient, key } = await createStore());
  });

  test('serves a range of a stored file, clamped to its end, with its SHA-256', async () => {
    await mediaStore.put(createFile(), key);
    const start = FILE_CHUNK_BYTES - 10;
    const range = await rangeClient.fetchRange(await mediaStore.getUrl(key), start, 10_000_000);
    expect(computeSha256(range.bytes)).toBe(computeSha256(bytes.subarray(start)));
    expect(range.sha256).toBe(computeSha256(bytes));
  });

  test('reports progress that rises to 1', async () => {
    const fractions = [];
    await mediaStore.put(createFile(), key, (fraction) => fractions.push(fraction));
    expect(fractions.length).toBeGreaterThanOrEqual(3);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  test('resumes an interrupted upload, which has no URL meanwhile', async () => {
    const interruptedFile = createFile();
    interruptedFile.readRange
      .mockResolvedValueOnce(bytes.subarray(0, FILE_CHUNK_BYTES))
      .mockRejectedValueOnce(new Error('Interrupted'));
    await expect(mediaStore.put(interruptedFile, key)).rejects.toThrow('Interrupted');
    await expect(mediaStore.getUrl(key)).rejects.toMatchObject({ code: 'not-found' });
    const file = createFile();
    await mediaStore.put(file, key);
    expect(file.readRange.mock.calls.map(([start]) => start / FILE_CHUNK_BYTES)).toEqual([1, 2]);
  });

  test('stops serving a removed file', async () => {
    await mediaStore.put(createFile(), key);
    const url = await mediaStore.getUrl(key);
    await mediaStore.remove(key);
    await expect(mediaStore.getUrl(key)).rejects.toMatchObject({ code: 'not-found' });
    await expect(rangeClient.fetchRange(url, 0, 10)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
