import fc from 'fast-check';
import { imageDimensionsFromData } from 'image-dimensions';
import { PDFDocument } from 'pdf-lib';
import {
  LOCATION_MARKER,
  createHeicBytes,
  createJpegBytes,
  createPdfBytes,
  createPngBytes,
} from '../../../dev/fakes/files/specimens';
import { createFileAccount } from '../../../tests/support/files/createFileAccount';
import { computeSha256, readFile } from '../../../tests/support/files/readFile';
import { detectMimeType } from '../../domain/fileType';
import { LIMITS } from '../../domain/limits';
import { DAY_MS } from '../../domain/time';

let account;

beforeEach(async () => {
  account = await createFileAccount();
});

function importBytes(bytes, name) {
  return account.fileImporter.importFile(account.pickers.createPickedFile({ name, bytes }));
}

function buildUpload(parts) {
  return account.fileImporter.buildUpload(parts, { ownerId: account.user.id, documentId: 'new' });
}

const readUpload = (upload) => readFile(account, { id: 'new', local: { upload } });
const readPart = async (part) => readUpload(await buildUpload([part]));

async function readImageSize(imageKey) {
  const uri = await account.files.loadImageUri(imageKey);
  return imageDimensionsFromData(Buffer.from(uri.split(',')[1], 'base64'));
}

function createPngHeader(width, height) {
  const bytes = createPngBytes({ width: 1, height: 1 });
  const view = new DataView(bytes.buffer);
  view.setUint32(16, width);
  view.setUint32(20, height);
  return bytes;
}

describe('a PDF', () => {
  test('stays byte for byte, with its page count and a title from its name (D8)', async () => {
    const bytes = createPdfBytes({ pageCount: 3, sizeBytes: 600_000 });
    const part = await importBytes(bytes, 'Visa 03-2028 v1.2.PDF');
    expect(part).toMatchObject({ pageCount: 3, suggestedTitle: 'Visa 03-2028 v1.2' });
    expect(computeSha256(await readPart(part))).toBe(computeSha256(bytes));
  });

  test('with a password has no preview', async () => {
    const part = await importBytes(createPdfBytes({ text: '/Encrypt' }));
    expect(await buildUpload([part])).toMatchObject({ previewKey: null, thumbnailKey: null });
  });

  test('of exactly 20 MB is accepted', async () => {
    const part = await importBytes(createPdfBytes({ sizeBytes: LIMITS.fileBytes }));
    expect(part.sizeBytes).toBe(LIMITS.fileBytes);
  });

  test('is kept without a preview when the renderer fails for another reason than damage', async () => {
    const error = new Error('The web view was terminated');
    account.pdfRenderer.inspectPdf = () => Promise.reject(error);
    expect(await importBytes(createPdfBytes())).toMatchObject({ previewKey: null });
    expect(account.errorReporter.errors).toEqual([error]);
  });
});

describe('a photo', () => {
  test('with EXIF orientation 6 is upright in file, preview and thumbnail (D6)', async () => {
    const part = await importBytes(createJpegBytes({ width: 400, height: 300, orientation: 6 }));
    expect(imageDimensionsFromData(await readPart(part))).toMatchObject({
      width: 300,
      height: 400,
    });
    expect(await readImageSize(part.previewKey)).toMatchObject({ width: 300, height: 400 });
    expect(await readImageSize(part.thumbnailKey)).toMatchObject({ width: 192, height: 256 });
  });

  test('in HEIC becomes a JPEG whatever its name (D6)', async () => {
    const part = await importBytes(createHeicBytes(), 'card.jpg');
    expect(part.mimeType).toBe('image/jpeg');
    expect(detectMimeType(await readPart(part))).toBe('image/jpeg');
  });

  test('in PNG stays lossless', async () => {
    expect((await importBytes(createPngBytes())).mimeType).toBe('image/png');
  });

  test('loses its location', async () => {
    const part = await importBytes(createJpegBytes({ hasLocation: true }));
    expect(Buffer.from(await readPart(part)).includes(LOCATION_MARKER)).toBe(false);
  });

  test('whose conversion exceeds 20 MB is scaled to fit', async () => {
    account.imageProcessor.setBytesPerPixel(0.5);
    const part = await importBytes(createHeicBytes({ width: 8000, height: 6000 }));
    expect(part.sizeBytes).toBeLessThanOrEqual(LIMITS.fileBytes);
    expect(part.width).toBeGreaterThan(6000);
  });

  test('of exactly 64 megapixels is accepted', async () => {
    expect((await importBytes(createJpegBytes({ width: 8000, height: 8000 }))).width).toBe(8000);
  });
});

describe('several photos', () => {
  test('become one PDF with their order and proportions', async () => {
    const landscape = await importBytes(createJpegBytes({ width: 400, height: 200 }));
    const portrait = await importBytes(createPngBytes({ width: 100, height: 200 }));
    const upload = await buildUpload([portrait, landscape]);
    const pdfDocument = await PDFDocument.load(await readUpload(upload));
    expect(upload).toMatchObject({ mimeType: 'application/pdf', pageCount: 2 });
    expect(pdfDocument.getPages().map((page) => page.getSize())).toEqual([
      { width: 421, height: 842 },
      { width: 842, height: 421 },
    ]);
  });

  test('are scaled until their PDF fits 20 MB', async () => {
    account.imageProcessor.setBytesPerPixel(1);
    const photo = createJpegBytes({ width: 4000, height: 3000 });
    const { sizeBytes } = await buildUpload([await importBytes(photo), await importBytes(photo)]);
    expect(sizeBytes).toBeLessThanOrEqual(LIMITS.fileBytes);
    expect(sizeBytes).toBeGreaterThan(LIMITS.fileBytes * 0.8);
  });

  test('are imported although one of them is refused', async () => {
    account.pickers.enqueueFiles([{ bytes: Buffer.from('GIF89a') }, { bytes: createJpegBytes() }]);
    const { parts, error } = await account.fileImporter.pickParts('library');
    expect(parts).toHaveLength(1);
    expect(error.code).toBe('unsupported-file');
  });
});

describe('a refusal', () => {
  test.each([
    ['empty', () => new Uint8Array()],
    ['type', () => Buffer.from('plain text')],
    ['damaged', () => createPdfBytes().slice(0, 100)],
    ['damaged', () => createJpegBytes().slice(0, 40)],
    ['damaged', () => createJpegBytes().slice(0, -2)],
  ])('has the reason %s (%#)', async (reason, createBytes) => {
    await expect(importBytes(createBytes(), 'visa.pdf')).rejects.toMatchObject({
      code: 'unsupported-file',
      details: { reason },
    });
  });

  test('of 20 MB and one byte reads nothing', async () => {
    const bytes = createPdfBytes({ sizeBytes: LIMITS.fileBytes + 1 });
    await expect(importBytes(bytes)).rejects.toMatchObject({ details: { reason: 'size' } });
    expect(account.fileSystem.byteCounts.read).toBe(0);
  });

  test('of more than 64 megapixels decodes nothing', async () => {
    await expect(importBytes(createPngHeader(8000, 8001))).rejects.toMatchObject({
      details: { reason: 'pixels' },
    });
    expect(account.imageProcessor.callCounts.openImage).toBe(0);
  });
});

describe('the disk', () => {
  test('holds no plaintext after an import', async () => {
    await buildUpload([await importBytes(createPdfBytes({ text: 'XS2047719' }))]);
    const contents = [...account.fileSystem.files.values()].map((bytes) => Buffer.from(bytes));
    expect(contents.filter((bytes) => bytes.includes('XS2047719'))).toEqual([]);
  });

  test('loses the plaintext of an interrupted import at the next start', async () => {
    account.pickers.createPickedFile({ bytes: createPdfBytes() });
    account = await account.restart();
    await account.fileImporter.takeRecoveredParts();
    expect(account.fileSystem.listTemporaryUris()).toEqual([]);
  });

  test('keeps nothing of an import that did not fit', async () => {
    account.fileSystem.setCapacityBytes(900_000);
    await expect(importBytes(createPdfBytes({ sizeBytes: 600_000 }))).rejects.toMatchObject({
      code: 'storage-full',
    });
    expect(account.fileSystem.getUsedBytes()).toBe(0);
  });

  test('keeps the part of a draft across a restart, for one day', async () => {
    const part = await importBytes(createPdfBytes());
    account = await account.restart();
    await account.files.runMaintenance();
    expect(account.isCached(part.fileKey)).toBe(true);
    account.clock.advance(DAY_MS + 1);
    await account.files.runMaintenance();
    await expect(buildUpload([part])).rejects.toMatchObject({ code: 'file-corrupt' });
  });

  test('keeps a built upload until its document is saved', async () => {
    const upload = await buildUpload([await importBytes(createPdfBytes())]);
    await account.files.clearCache();
    expect(account.isCached(upload.fileKey)).toBe(true);
  });
});

test('a photo taken while Android destroyed the app is returned once', async () => {
  account.pickers.setPendingFiles([{ bytes: createJpegBytes() }]);
  account = await account.restart();
  expect((await account.fileImporter.takeRecoveredParts()).parts).toHaveLength(1);
  expect(await account.fileImporter.takeRecoveredParts()).toBeNull();
});

test('any damaged file gives a verifiable part or a refusal, and leaves nothing behind', async () => {
  const size = { width: 16, height: 8 };
  const specimens = [
    createPdfBytes(),
    createJpegBytes(size),
    createPngBytes(size),
    createHeicBytes(size),
  ];
  const damagedFile = fc
    .tuple(
      fc.oneof(fc.constantFrom(...specimens), fc.uint8Array()),
      fc.array(fc.tuple(fc.nat(150), fc.nat(255)), { maxLength: 3 }),
      fc.option(fc.nat(300), { nil: undefined, freq: 2 }),
    )
    .map(([source, edits, length]) => {
      const bytes = source.slice(0, length);
      edits.forEach(([offset, value]) => bytes.fill(value, offset, offset + 1));
      return bytes;
    });

  async function getOutcome(bytes) {
    const part = await importBytes(bytes);
    const content = await readFile(account, { id: 'new', local: { upload: part } });
    await account.fileImporter.discardParts([part]);
    const isVerified =
      computeSha256(content) === part.sha256 && detectMimeType(content) === part.mimeType;
    return isVerified ? 'imported' : 'corrupt';
  }

  await fc.assert(
    fc.asyncProperty(damagedFile, async (bytes) => {
      const outcome = await getOutcome(bytes).catch((error) => error.code ?? error);
      expect(['imported', 'unsupported-file']).toContain(outcome);
      expect(
        [...account.fileSystem.files.keys()].filter((path) => !path.includes('history')),
      ).toEqual([]);
      expect(account.imageProcessor.getOpenImageCount()).toBe(0);
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('an upload past accountFileBytes is refused at once, and its part stays usable', async () => {
  const part = await importBytes(createPdfBytes());
  const document = await account.receiveDocument();
  const sizeBytes = LIMITS.accountFileBytes - part.sizeBytes + 1;
  await account.records.applyServerRecords('document', [{ ...document, sizeBytes }]);
  await expect(buildUpload([part])).rejects.toMatchObject({
    code: 'limit-exceeded',
    details: { limit: 'accountFileBytes' },
  });

  await account.records.deleteRecord('document', document.id);
  expect((await buildUpload([part])).sha256).toBe(part.sha256);
});
