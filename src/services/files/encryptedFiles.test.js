import fc from 'fast-check';
import { createFakeFileSystem } from '../../../dev/fakes/files/fileSystem';
import { createNodeCrypto } from '../../../dev/fakes/nodeCrypto';
import fixture from '../../../tests/fixtures/cached-file-v1.json';
import { getSegmentRange } from './encryptedFileFormat';
import { createEncryptedFiles } from './encryptedFiles';

const PATH = 'user/file';
const decodeBase64 = (text) => new Uint8Array(Buffer.from(text, 'base64'));

/** Returns a file system that holds the version 1 fixture, which has three segments of 16 bytes. */
function createContext() {
  const fileSystem = createFakeFileSystem();
  const crypto = createNodeCrypto();
  const recordStore = { getDeviceKey: async () => decodeBase64(fixture.deviceKeyBase64) };
  const storedBytes = decodeBase64(fixture.fileBase64);
  fileSystem.files.set(PATH, storedBytes);
  const encryptedFiles = createEncryptedFiles({ fileSystem, crypto, recordStore });
  return { fileSystem, crypto, storedBytes, ...encryptedFiles };
}

test('opens a file of format version 1', async () => {
  const bytes = await createContext().readBytes(PATH);
  expect(Buffer.from(bytes).toString()).toBe(fixture.content);
});

test('refuses a newer format version', async () => {
  const { storedBytes, readBytes } = createContext();
  storedBytes[4] = 2;
  await expect(readBytes(PATH)).rejects.toMatchObject({ code: 'newer-format' });
});

test('returns any range of what was written', async () => {
  const { writeBytes, openReader } = createContext();
  const offset = fc.nat(120);
  const content = fc.uint8Array({ minLength: 1, maxLength: 100, size: 'max' });
  const segmentSize = fc.integer({ min: 1, max: 40 });
  await fc.assert(
    fc.asyncProperty(content, segmentSize, offset, offset, async (bytes, size, start, end) => {
      await writeBytes(PATH, bytes, size);
      expect(await (await openReader(PATH)).readRange(start, end)).toEqual(bytes.slice(start, end));
    }),
    { seed: 1 },
  );
});

test('decrypts only the segments of a range', async () => {
  const { openReader, crypto } = createContext();
  await (await openReader(PATH)).readRange(17, 30);
  expect(crypto.callCounts.decrypt).toBe(1);
});

test('detects a change of any byte after the version', async () => {
  const { storedBytes, readBytes } = createContext();
  for (let offset = 5; offset < storedBytes.length; offset += 1) {
    storedBytes[offset] ^= 1;
    await expect(readBytes(PATH)).rejects.toMatchObject({ code: 'file-corrupt' });
    storedBytes[offset] ^= 1;
  }
});

test('detects swapped segments', async () => {
  const { storedBytes, readBytes } = createContext();
  const layout = { segmentBytes: 16, sizeBytes: fixture.content.length };
  const { start, end } = getSegmentRange(layout, 0);
  storedBytes.copyWithin(end, start, end);
  await expect(readBytes(PATH)).rejects.toMatchObject({ code: 'file-corrupt' });
});

test('detects truncation when it opens the file', async () => {
  const { fileSystem, storedBytes, openReader } = createContext();
  fileSystem.files.set(PATH, storedBytes.slice(0, -1));
  await expect(openReader(PATH)).rejects.toMatchObject({ code: 'file-corrupt' });
});

test('resumes writing after the last intact segment', async () => {
  const { fileSystem, storedBytes, openWriter, readBytes } = createContext();
  const content = Buffer.from(fixture.content);
  fileSystem.files.set(PATH, storedBytes.slice(0, 80));
  const writer = await openWriter(PATH, { segmentBytes: 16, sizeBytes: content.length });
  await writer.resume(jest.fn());
  expect(writer.getOffset()).toBe(16);
  await writer.append(content.subarray(16));
  expect(Buffer.from(await readBytes(PATH))).toEqual(content);
});
