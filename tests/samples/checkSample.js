import assert from 'node:assert/strict';
import { getDisplayedFile } from '../../src/domain/documentFile';
import { capturePixels, decodeImage, getColor, measureColorShare } from '../support/browser/pixels';
import {
  submitDocumentForm,
  submitPdfPassword,
  waitForViewerPage,
} from '../support/browser/viewerSteps';
import { waitUntil } from '../support/waitUntil';

// Less than one short word covers.
const MIN_INK_SHARE = 0.0002;
// Excludes the rounded corners.
const EDGE_INSET = 4;
const TEXT_TIMEOUT_MS = 10_000;

async function readStoredFile(app, documentId) {
  const base64 = await app.evaluate(async ({ recordStore, files, crypto }, id) => {
    const file = await files.openFile(recordStore.getRecord('document', id));
    return crypto.encodeBase64(await file.readRange(0, file.sizeBytes));
  }, documentId);
  return Buffer.from(base64, 'base64');
}

async function checkStoredImage(storedBytes, sample) {
  const { width, height } = await decodeImage(storedBytes);
  assert.deepEqual({ width, height }, { width: sample.width, height: sample.height });
  assert.ok(!storedBytes.includes('Exif\0\0'), 'The stored image has EXIF metadata');
}

async function checkPage(app, pageNumber) {
  const canvas = await waitForViewerPage(app, pageNumber);
  const pixels = await capturePixels(canvas, EDGE_INSET);
  const inkShare = 1 - measureColorShare(pixels, getColor(pixels, 0, 0));
  assert.ok(inkShare > MIN_INK_SHARE, `Page ${pageNumber} is blank: inkShare ${inkShare}`);
  return canvas;
}

async function checkWord(canvas, word) {
  // Vertical text has one line per character.
  const hasWord = async () => (await canvas.textContent()).replace(/\s/g, '').includes(word);
  await waitUntil(hasWord, { timeoutMs: TEXT_TIMEOUT_MS }).catch(() =>
    assert.fail(`Page 1 does not contain "${word}"`),
  );
}

/** Imports `buffer` through the form, displays every page, and throws where `sample` differs. */
export async function checkSample(app, sample, buffer) {
  const { file: name, mimeType, password, word } = sample;
  const pageCount = sample.pageCount ?? 1;
  await app.navigate('/document/form');
  const document = await submitDocumentForm(app, name, { name, mimeType, buffer });
  const storedFile = getDisplayedFile(document);
  const storedBytes = await readStoredFile(app, document.id);

  assert.equal(storedFile.mimeType, mimeType === 'image/heic' ? 'image/jpeg' : mimeType);
  assert.equal(Boolean(storedFile.previewKey), !password, 'Only a protected PDF has no preview');
  if (mimeType === 'application/pdf') {
    assert.ok(storedBytes.equals(buffer), 'The stored PDF differs from the original');
    assert.equal(storedFile.pageCount, password ? null : pageCount);
  } else {
    await checkStoredImage(storedBytes, sample);
  }

  await app.navigate(`/document/viewer?id=${document.id}`);
  if (password) await submitPdfPassword(app, password);
  const firstCanvas = await checkPage(app, 1);
  if (word) await checkWord(firstCanvas, word);
  for (let pageNumber = 2; pageNumber <= pageCount; pageNumber += 1) {
    await app.page.getByRole('button', { name: 'Next page' }).click();
    await checkPage(app, pageNumber);
  }
}
