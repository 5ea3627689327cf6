import { Directory, File, Paths } from 'expo-file-system';
import { createFileSystem } from './fileSystem';

const mockHandle = { readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };
const mockExistingUris = new Set();

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockExistingUris.has(this.uri);
    }
    get size() {
      return this.exists ? 7 : 0;
    }
    get parentDirectory() {
      return new MockDirectory(this.uri.replace(/\/[^/]+$/, ''));
    }
  }
  class MockFile extends Entry {}
  class MockDirectory extends Entry {}
  Object.assign(MockFile.prototype, {
    create: jest.fn(),
    delete: jest.fn(),
    move: jest.fn(),
    open: jest.fn(() => mockHandle),
  });
  Object.assign(MockDirectory.prototype, { create: jest.fn(), delete: jest.fn() });
  return {
    File: MockFile,
    Directory: MockDirectory,
    FileMode: { ReadOnly: 'r', ReadWrite: 'rw' },
    Paths: {
      document: 'file:///documents',
      cache: 'file:///cache',
      join: (...segments) => segments.join('/'),
    },
  };
});

const FILE_URI = 'file:///documents/accounts/user/file';
const fileSystem = createFileSystem();
const listTargetUris = (method) => method.mock.contexts.map((entry) => entry.uri);

beforeEach(() => {
  jest.clearAllMocks();
  mockExistingUris.clear();
  Paths.availableDiskSpace = 10 ** 10;
});

test('writes at an offset below the documents directory, creating the file', async () => {
  const bytes = new Uint8Array(3);
  await fileSystem.writeRange('user/file', 13, bytes);
  expect(Directory.prototype.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
  expect(listTargetUris(File.prototype.create)).toEqual([FILE_URI]);
  expect(File.prototype.open).toHaveBeenCalledWith('rw');
  expect(mockHandle.offset).toBe(13);
  expect(mockHandle.writeBytes).toHaveBeenCalledWith(bytes);
});

test('reads only the requested range and closes the handle', async () => {
  mockExistingUris.add(FILE_URI);
  await fileSystem.readRange('user/file', 10, 30);
  expect(File.prototype.open).toHaveBeenCalledWith('r');
  expect(mockHandle.offset).toBe(10);
  expect(mockHandle.readBytes).toHaveBeenCalledWith(20);
  expect(mockHandle.close).toHaveBeenCalledTimes(1);
});

test('distinguishes an absent file from an empty one', async () => {
  expect(await fileSystem.getSize('user/file')).toBeNull();
  await expect(fileSystem.readRange('user/file', 0, 1)).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('moves over an existing target', async () => {
  mockExistingUris.add(`${FILE_URI}.partial`);
  await fileSystem.moveFile('user/file.partial', 'user/file');
  expect(File.prototype.move).toHaveBeenCalledWith({ uri: FILE_URI }, { overwrite: true });
});

test.each([
  ['write failed: ENOSPC (No space left on device)', 10 ** 10, 'storage-full'],
  ['Die Datei konnte nicht gesichert werden', 4096, 'storage-full'],
  ['Permission denied', 10 ** 10, 'storage-failed'],
])('maps "%s" with %d free bytes to %s', async (message, freeBytes, code) => {
  Paths.availableDiskSpace = freeBytes;
  mockHandle.writeBytes.mockImplementationOnce(() => {
    throw new Error(message);
  });
  await expect(fileSystem.writeRange('user/file', 0, new Uint8Array(1))).rejects.toMatchObject({
    code,
  });
  expect(mockHandle.close).toHaveBeenCalledTimes(1);
});

test('removes every cache directory that holds plaintext', async () => {
  const uris = ['Temporary', 'ImagePicker', 'DocumentPicker', 'ImageManipulator'].map(
    (name) => `file:///cache/${name}`,
  );
  uris.forEach((uri) => mockExistingUris.add(uri));
  await fileSystem.removeTemporaryFiles();
  expect(listTargetUris(Directory.prototype.delete)).toEqual(uris);
});

test('escapes brackets in the URI of a temporary file', () => {
  expect(fileSystem.getTemporaryUri('id', 'Visa[2].pdf')).toBe(
    'file:///cache/Temporary/id/Visa%5B2%5D.pdf',
  );
});
