import { launchBrowser } from '../../scripts/chromium';
import { createAccountIdentity } from '../support/accounts';
import { createImage, createSidewaysJpeg } from '../support/browser/imageFixtures';
import { openApp } from '../support/browser/openApp';
import { decodeImage, getColor, isUpright, measureColorShare } from '../support/browser/pixels';
import { COLORS } from '../support/pdfFixtures';

let browser;
let app;

beforeAll(async () => {
  browser = await launchBrowser();
  app = await openApp(browser, { account: createAccountIdentity() });
});

afterAll(() => browser.close());

/** Imports `photos` with real codecs and returns the bytes of the file, preview and thumbnail. */
async function importPhotos(photos) {
  const results = await app.evaluate(
    async ({ fileImporter, files, pickers, crypto, user }, base64Photos) => {
      await fileImporter.takeRecoveredParts();
      const parts = [];
      for (const base64 of base64Photos) {
        const pickedFile = await pickers.createPickedFile({ bytes: crypto.decodeBase64(base64) });
        parts.push(await fileImporter.importFile(pickedFile));
      }
      const upload = await fileImporter.buildUpload(parts, { ownerId: user.id, documentId: 'new' });
      const { readRange, sizeBytes } = await files.openFile({ id: 'new', local: { upload } });
      const uris = await Promise.all([
        files.loadImageUri(upload.previewKey),
        files.loadImageUri(upload.thumbnailKey),
      ]);
      const content = crypto.encodeBase64(await readRange(0, sizeBytes));
      return [content, ...uris.map((uri) => uri.split(',')[1])];
    },
    photos.map((photo) => photo.toString('base64')),
  );
  return results.map((base64) => Buffer.from(base64, 'base64'));
}

test('a photo with EXIF orientation 6 has upright pixels and no EXIF after import (D6)', async () => {
  const outputs = await importPhotos([createSidewaysJpeg()]);
  const images = await Promise.all(outputs.map(decodeImage));
  expect(images.map(isUpright)).toEqual([true, true, true]);
  expect(outputs.map((bytes) => bytes.includes('Exif'))).toEqual([false, false, false]);
});

test('transparent pixels become white in the file, preview and thumbnail', async () => {
  const png = createImage({ mimeType: 'image/png', rectangles: [[COLORS.red, 0, 0, 100, 300]] });
  const images = await Promise.all((await importPhotos([png])).map(decodeImage));
  expect(images.flatMap((image) => getColor(image, 0.75))).toEqual(new Array(9).fill(255));
});

test('pdf.js renders a PDF made from photos with the first photo as page one', async () => {
  const photos = [COLORS.green, COLORS.blue].map((color) =>
    createImage({ mimeType: 'image/png', rectangles: [[color, 0, 0, 400, 300]] }),
  );
  const [pdfBytes] = await importPhotos(photos);
  const { pageCount, preview } = await app.evaluate(async ({ pdfRenderer, crypto }, base64) => {
    const result = await pdfRenderer.inspectPdf(crypto.decodeBase64(base64));
    return { pageCount: result.pageCount, preview: crypto.encodeBase64(result.previewBytes) };
  }, pdfBytes.toString('base64'));
  const pixels = await decodeImage(Buffer.from(preview, 'base64'));
  expect(pageCount).toBe(2);
  expect(measureColorShare(pixels, COLORS.green)).toBeGreaterThan(0.95);
});
