import { readFileSync } from 'node:fs';
import { launchBrowser } from '../../scripts/chromium';
import { createAccountIdentity } from '../support/accounts';
import { createSidewaysJpeg } from '../support/browser/imageFixtures';
import { openApp } from '../support/browser/openApp';
import { capturePixels, getColor, isUpright } from '../support/browser/pixels';
import {
  submitDocumentForm,
  waitForUpload,
  waitForViewerPage,
} from '../support/browser/viewerSteps';
import { COLORS, createPdf, fillPage } from '../support/pdfFixtures';

const TITLE = 'My passport';
const PASSPORT_FILE = {
  name: 'passport.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(
    createPdf([fillPage(COLORS.red), fillPage(COLORS.blue)], { paddingBytes: 600_000 }),
  ),
};

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

async function addDocument(app, file) {
  await app.page.getByRole('button', { name: 'Add document' }).first().click();
  await submitDocumentForm(app, TITLE, file);
  await waitForUpload(app, TITLE);
}

async function openViewerFromList({ page }) {
  await page.getByRole('button', { name: new RegExp(`^${TITLE},`) }).click();
  await page.getByRole('button', { name: `Open ${TITLE}` }).click();
}

/** Returns the colour at the centre of both pages. Page 2 has no preview to fall back on. */
async function readPageColors(app) {
  const firstPage = await capturePixels(await waitForViewerPage(app, 1));
  await app.page.getByRole('button', { name: 'Next page' }).click();
  const secondPage = await capturePixels(await waitForViewerPage(app, 2));
  return [getColor(firstPage), getColor(secondPage)];
}

test('an uploaded passport opens after an offline restart, and on a second device', async () => {
  const account = createAccountIdentity();
  const app = await openApp(browser, { account });
  await addDocument(app, PASSPORT_FILE);

  await app.setOnline(false);
  await app.restart('/');
  await openViewerFromList(app);
  expect(await readPageColors(app)).toEqual([COLORS.red, COLORS.blue]);

  const secondApp = await openApp(browser, { account });
  await openViewerFromList(secondApp);
  expect(await readPageColors(secondApp)).toEqual([COLORS.red, COLORS.blue]);
  expect([...app.errors, ...secondApp.errors]).toEqual([]);
});

test.each([
  ['a JPEG with EXIF orientation 6', createSidewaysJpeg],
  ['HEIC content', () => readFileSync('tests/fixtures/red-above-blue.heic')],
])('%s named card.jpg is upright in the viewer (D6)', async (_description, createBuffer) => {
  const app = await openApp(browser, { account: createAccountIdentity() });
  await addDocument(app, { name: 'card.jpg', mimeType: 'image/jpeg', buffer: createBuffer() });
  await app.page.getByRole('button', { name: `Open ${TITLE}` }).click();

  expect(isUpright(await capturePixels(await waitForViewerPage(app)))).toBe(true);
});
