import { createJpegBytes, createPdfBytes } from '../../../dev/fakes/files/specimens';
import { createFileAccount } from '../../../tests/support/files/createFileAccount';
import { readFileSha256 } from '../../../tests/support/files/readFile';
import { ANDROID_SHARE_LIFETIME_MS } from './fileSharing';

const PINNED_AT = '2027-06-01T00:00:00.000Z';
const LARGE_PDF = createPdfBytes({ sizeBytes: 3_000_000 });

let account;

beforeEach(async () => {
  account = await createFileAccount();
});

afterEach(() => {
  jest.useRealTimers();
});

function corruptFile(fileKey, offset) {
  account.fileSystem.files.get(account.getPath(fileKey))[offset] ^= 0xff;
}

describe('opening a file', () => {
  test('downloads it once and then works offline after a restart', async () => {
    const document = await account.receiveDocument({ bytes: LARGE_PDF });
    await Promise.all([account.files.openFile(document), account.files.openFile(document)]);
    account.network.setOnline(false);
    account = await account.restart();
    expect(await readFileSha256(account, document)).toBe(document.sha256);
    expect(account.mediaStore.byteCounts.downloaded).toBe(LARGE_PDF.length);
  });

  test('that is not cached explains that the device is offline', async () => {
    const document = await account.receiveDocument();
    account.network.setOnline(false);
    await expect(account.files.openFile(document)).rejects.toMatchObject({
      code: 'offline',
      details: { reason: 'download' },
    });
  });

  test('resumes an interrupted download after a restart', async () => {
    const document = await account.receiveDocument({ bytes: LARGE_PDF });
    account.mediaStore.injectFault('fetchRange', { skipCount: 2 });
    await expect(account.files.openFile(document)).rejects.toMatchObject({ code: 'unavailable' });
    account = await account.restart();
    await account.files.runMaintenance();
    expect(await readFileSha256(account, document)).toBe(document.sha256);
    expect(account.mediaStore.byteCounts.downloaded).toBe(LARGE_PDF.length);
  });

  test('renews a URL that expires during the download', async () => {
    const document = await account.receiveDocument({ bytes: LARGE_PDF });
    const onFault = account.mediaStore.expireUrls;
    account.mediaStore.injectFault('fetchRange', {
      skipCount: 1,
      code: 'permission-denied',
      onFault,
    });
    expect(await readFileSha256(account, document)).toBe(document.sha256);
  });

  test('is unaffected by an eviction during the download', async () => {
    const document = await account.receiveDocument({ bytes: LARGE_PDF });
    const onFault = account.files.clearCache;
    account.mediaStore.injectFault('fetchRange', {
      skipCount: 1,
      code: 'permission-denied',
      onFault,
    });
    expect(await readFileSha256(account, document)).toBe(document.sha256);
    expect(account.mediaStore.byteCounts.downloaded).toBe(LARGE_PDF.length);
  });

  test('keeps nothing of a download with the wrong SHA-256', async () => {
    const document = await account.receiveDocument();
    account.mediaStore.files.get(document.fileKey).bytes[50] ^= 1;
    await expect(account.files.openFile(document)).rejects.toMatchObject({
      code: 'download-corrupt',
    });
    expect(account.fileSystem.getUsedBytes()).toBe(0);
  });

  test.each([
    ['header', 0],
    ['last segment', LARGE_PDF.length],
  ])('downloads it again when its %s is corrupt', async (_name, offset) => {
    const document = await account.receiveDocument({ bytes: LARGE_PDF });
    await account.files.openFile(document);
    corruptFile(document.fileKey, offset);
    expect(await readFileSha256(account, document)).toBe(document.sha256);
  });

  test('of a newer format refuses and leaves it unchanged', async () => {
    const document = await account.receiveDocument();
    await account.files.openFile(document);
    const storedBytes = account.fileSystem.files.get(account.getPath(document.fileKey));
    storedBytes[4] = 2;
    const expectedBytes = storedBytes.slice();
    await expect(account.files.openFile(document)).rejects.toMatchObject({ code: 'newer-format' });
    await account.files.runMaintenance();
    expect(account.fileSystem.files.get(account.getPath(document.fileKey))).toEqual(expectedBytes);
  });

  test('on a full disk evicts optional files to free space', async () => {
    const viewed = await account.receiveDocument({ bytes: LARGE_PDF });
    const document = await account.receiveDocument({ bytes: LARGE_PDF });
    await account.files.openFile(viewed);
    account.fileSystem.setCapacityBytes(4_000_000);
    expect(await readFileSha256(account, document)).toBe(document.sha256);
    expect(account.isCached(viewed.fileKey)).toBe(false);
  });

  test('on a disk that pinned files fill explains itself and keeps them', async () => {
    const pinned = await account.receiveDocument({ bytes: LARGE_PDF, pinnedAt: PINNED_AT });
    const document = await account.receiveDocument({ bytes: LARGE_PDF });
    await account.files.runMaintenance();
    account.fileSystem.setCapacityBytes(4_000_000);
    await expect(account.files.openFile(document)).rejects.toMatchObject({ code: 'storage-full' });
    expect(account.isCached(pinned.fileKey)).toBe(true);
  });

  test('falls back to the old file while its replacement cannot be downloaded', async () => {
    const original = await account.receiveDocument({ bytes: createJpegBytes() });
    await account.files.openFile(original);
    await account.files.runMaintenance();
    account.network.setOnline(false);
    const replaced = await account.receiveDocument({ documentId: original.id });
    account = await account.restart();
    await account.files.runMaintenance();
    expect(await account.files.openFile(replaced)).toMatchObject({
      mimeType: 'image/jpeg',
      isPreviousVersion: true,
    });
    expect(await readFileSha256(account, replaced)).toBe(original.sha256);
  });
});

describe('reading a preview', () => {
  test('of a pinned document takes one decryption, no full-file read and no network', async () => {
    const document = await account.receiveDocument({ bytes: LARGE_PDF, pinnedAt: PINNED_AT });
    await account.files.runMaintenance();
    account = await account.restart();
    const { crypto, fileSystem, mediaStore, files } = account;
    const getCounts = () => [crypto.callCounts.decrypt, mediaStore.callCounts.getUrl];
    const [decryptCount, urlCount] = getCounts();
    fileSystem.byteCounts.read = 0;
    const uris = await Promise.all([
      files.readPreviewUri(document),
      files.readPreviewUri(document),
    ]);
    expect(uris[0]).toMatch(/^data:image\/jpeg;base64,/);
    expect(getCounts()).toEqual([decryptCount + 1, urlCount]);
    expect(fileSystem.byteCounts.read).toBeLessThan(LARGE_PDF.length / 5);
  });

  test('downloads it again when it is corrupt', async () => {
    const document = await account.receiveDocument();
    const uri = await account.files.readPreviewUri(document);
    corruptFile(document.previewKey, 100);
    account = await account.restart();
    expect(await account.files.readPreviewUri(document)).toBe(uri);
  });

  test('that is not cached gives null offline', async () => {
    const document = await account.receiveDocument();
    account.network.setOnline(false);
    expect(await account.files.readPreviewUri(document)).toBeNull();
  });

  test('drops the least recently used previews from memory', async () => {
    const previewKeys = [];
    for (let index = 0; index < 20; index += 1) {
      const document = await account.receiveDocument();
      await account.files.readPreviewUri(document);
      previewKeys.push(document.previewKey);
    }
    expect(account.files.getLoadedImageUri(previewKeys[0])).toBeNull();
    expect(account.files.getLoadedImageUri(previewKeys.at(-1))).not.toBeNull();
  });
});

test('thumbnails of rows that scrolled away while queued are not downloaded', async () => {
  const documents = await Promise.all(Array.from({ length: 10 }, () => account.receiveDocument()));
  const controller = new AbortController();
  account.mediaStore.injectFault('fetchRange', { onFault: () => controller.abort() });
  await Promise.allSettled(
    documents.map(({ thumbnailKey }) =>
      account.files.loadImageUri(thumbnailKey, controller.signal),
    ),
  );
  expect(account.mediaStore.callCounts.getUrl).toBe(3);
});

describe('sharing a file', () => {
  test('shares its plaintext under its title and then removes it on iOS', async () => {
    const bytes = createPdfBytes();
    const document = await account.receiveDocument({ bytes, title: '護照 Zoë/1' });
    const sharedFiles = [];
    account.systemShare.shareFile = async (uri) => {
      sharedFiles.push([uri.split('/').at(-1), account.fileSystem.files.get(uri)]);
    };
    await account.files.shareFile(document);
    expect(sharedFiles).toEqual([['護照 Zoë 1.pdf', bytes]]);
    expect(account.fileSystem.listTemporaryUris()).toEqual([]);
  });

  test('leaves the receiving app time to read it on Android', async () => {
    account = await createFileAccount({ platformName: 'android' });
    const document = await account.receiveDocument();
    jest.useFakeTimers();
    await account.files.shareFile(document);
    expect(account.fileSystem.listTemporaryUris()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(ANDROID_SHARE_LIFETIME_MS);
    expect(account.fileSystem.listTemporaryUris()).toEqual([]);
  });
});
