import { readFile } from 'node:fs/promises';
import axe from 'axe-core';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { connectAccount } from '../../dev/sampleData/serverClient';
import { launchBrowser } from '../../scripts/chromium';
import { createAccountIdentity } from '../support/accounts';
import { createImage, createSidewaysJpeg } from '../support/browser/imageFixtures';
import { capturePixels, getColor, isUpright, measureColorShare } from '../support/browser/pixels';
import { COLORS, createPdf, drawJapaneseText, fillPage } from '../support/pdfFixtures';
import { publishFile } from '../support/publishFile';

const UNAVAILABLE_TEXT = 'Link no longer available';
const RESOURCE_SUFFIXES = ['', '/details', '/preview', '/file', '/download'];
const PDF_BYTES = createPdf([fillPage(COLORS.red), fillPage(COLORS.blue), drawJapaneseText('旅')]);
const PDF_PASSWORD = 'gate 14';
const PREVIEW_BYTES = createImage({ rectangles: [[COLORS.green, 0, 0, 400, 300]] });
const FIELDS = { title: '護照 Zoë', docNumber: 'XS2047719', notes: 'In the safe', tags: ['trip'] };

let browser;
let client;
let link;

const createProtectedPdf = () => createPdf([fillPage(COLORS.red)], { password: PDF_PASSWORD });
const publishPdf = (options) =>
  publishFile(client, { bytes: PDF_BYTES, previewBytes: PREVIEW_BYTES, ...options });

beforeAll(async () => {
  [browser, client] = await Promise.all([launchBrowser(), connectAccount(createAccountIdentity())]);
  link = await publishPdf({ fields: FIELDS });
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

function createPage(options) {
  return browser.newPage({ viewport: { width: 390, height: 844 }, ...options });
}

async function openLink(url, options) {
  const page = await createPage(options);
  await page.goto(url);
  return page;
}

async function capturePage(page, pageNumber = 1) {
  const canvas = page.locator(`canvas[data-page-number="${pageNumber}"]`);
  await canvas.waitFor();
  return capturePixels(canvas);
}

async function submitPassword(page, password) {
  const input = page.getByLabel('PDF password');
  await input.fill(password);
  await input.press('Enter');
}

/** Runs in the page, and records the height of the stage each time a canvas is added to it. */
function recordStageHeights() {
  window.stageHeights = [];
  const { append } = Element.prototype;
  Element.prototype.append = function appendAndRecord(...nodes) {
    if (this.id === 'stage') window.stageHeights.push(this.clientHeight);
    append.apply(this, nodes);
  };
}

async function readResponse(url) {
  const response = await fetch(url);
  return { status: response.status, body: await response.text() };
}

function readResponses(...linkUrls) {
  const urls = linkUrls.flatMap((base) => RESOURCE_SUFFIXES.map((suffix) => base + suffix));
  return Promise.all(urls.map(readResponse));
}

async function expireLink(token) {
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, token);
  const { docs } = await getFirestore(app)
    .collection('shareLinks')
    .where('token', '==', token)
    .get();
  await docs[0].ref.update({ expiresAt: new Date(Date.now() - 1).toISOString() });
  await deleteApp(app);
}

describe('in a browser', () => {
  test('shows every page, with requests to its own function only', async () => {
    const page = await createPage();
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url().replace(/^blob:.*/, link.url)));
    await page.goto(link.url);
    const pages = [await capturePage(page)];
    for (const pageNumber of [2, 3]) {
      await page.getByRole('button', { name: 'Next page' }).click();
      pages.push(await capturePage(page, pageNumber));
    }

    expect([getColor(pages[0]), getColor(pages[1])]).toEqual([COLORS.red, COLORS.blue]);
    expect(measureColorShare(pages[2], COLORS.black)).toBeGreaterThan(0.01);
    const functionUrl = link.url.replace(link.token, '');
    expect(requestUrls.filter((url) => !url.startsWith(functionUrl))).toEqual([]);
  });

  test('shows the preview while the file has not arrived', async () => {
    const page = await createPage();
    await page.route('**/file?*', () => {});
    await page.goto(link.url);
    const preview = page.getByAltText('Preview of the first page');
    await preview.waitFor();

    expect(measureColorShare(await capturePixels(preview), COLORS.green)).toBeGreaterThan(0.3);
  });

  test('downloads the file under its title (D8)', async () => {
    const page = await openLink(link.url);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', { name: /Download/ }).click(),
    ]);

    expect(download.suggestedFilename()).toBe('護照 Zoë.pdf');
    expect(new Uint8Array(await readFile(await download.path()))).toEqual(PDF_BYTES);
  });

  test('shows a JPEG with EXIF orientation 6 upright (D6)', async () => {
    const { url } = await publishFile(client, { bytes: createSidewaysJpeg() });

    expect(isUpright(await capturePage(await openLink(url)))).toBe(true);
  });

  test('asks for the password of a protected PDF until it is right', async () => {
    const page = await openLink((await publishFile(client, { bytes: createProtectedPdf() })).url);
    await submitPassword(page, 'gate 15');
    await page.getByText('Wrong password, try again').waitFor();
    await submitPassword(page, PDF_PASSWORD);

    expect(getColor(await capturePage(page))).toEqual(COLORS.red);
  });

  test.each([
    ['an image', () => createImage({ rectangles: [] }), async () => {}],
    ['a protected PDF', createProtectedPdf, (page) => submitPassword(page, PDF_PASSWORD)],
  ])('renders %s once, at the size of the fitted viewer', async (_, createFile, unlockFile) => {
    const page = await createPage();
    await page.addInitScript(recordStageHeights);
    await page.goto((await publishFile(client, { bytes: createFile() })).url);
    await unlockFile(page);
    await capturePage(page);
    const stageHeight = await page.locator('#stage').evaluate((stage) => stage.clientHeight);

    expect(await page.evaluate(() => window.stageHeights)).toEqual([stageHeight]);
  });

  test('keeps markup, quotes and line breaks in a title as text', async () => {
    const title = '<img src=x> "Visa"\r\nSet-Cookie: a=1';
    const { url } = await publishPdf({ fields: { title } });
    const page = await openLink(url);
    const heading = page.getByRole('heading', { name: /Visa/ });
    const { headers } = await fetch(`${url}/download`);

    expect(await heading.textContent()).toBe(title);
    expect(headers.get('Set-Cookie')).toBeNull();
    expect(headers.get('Content-Disposition')).toBe(
      'attachment; filename="img src=x Visa Set-Cookie a=1.pdf"',
    );
  });

  test('offers a retry when the file does not load', async () => {
    const page = await createPage();
    await page.route('**/file?*', (route) => route.abort(), { times: 1 });
    await page.goto(link.url);
    await page.getByRole('button', { name: 'Try again' }).click();

    expect(getColor(await capturePage(page))).toEqual(COLORS.red);
  });

  test('shows the new file when it is replaced while the page loads', async () => {
    const { url, replaceFile } = await publishPdf();
    const page = await createPage();
    const replaceFirst = (route) =>
      replaceFile(createPdf([fillPage(COLORS.blue)])).then(() => route.continue());
    await page.route('**/file?*', replaceFirst, { times: 1 });
    await page.goto(url);

    expect(getColor(await capturePage(page))).toEqual(COLORS.blue);
  });

  test.each(['light', 'dark'])('has no accessibility violation in %s', async (colorScheme) => {
    const page = await openLink(link.url, { colorScheme });
    await capturePage(page);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run());

    expect(violations.map((violation) => violation.id)).toEqual([]);
  });
});

describe('responses', () => {
  test('give a chat app neither the title nor an image (S1)', async () => {
    const response = await fetch(link.url, { headers: { 'User-Agent': 'WhatsApp/2.24' } });
    const html = await response.text();

    expect(response.status).toBe(200);
    expect(html).toContain('<title>Valise</title>');
    expect(html).not.toMatch(/護照|Zoë|passport|<img|og:|twitter:|\/preview/i);
  });

  test('disclose only the title, type, file and link expiry', async () => {
    const details = await (await fetch(`${link.url}/details`)).json();

    expect(details).toEqual({
      title: FIELDS.title,
      type: 'passport',
      expiresAt: expect.any(String),
      mimeType: 'application/pdf',
      sizeBytes: PDF_BYTES.length,
      sha256: expect.any(String),
    });
  });

  test.each([...RESOURCE_SUFFIXES, '/unknown'])(
    'of "%s" have the privacy headers',
    async (suffix) => {
      const { headers } = await fetch(link.url + suffix);

      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringMatching(/^default-src 'none';/),
        'referrer-policy': 'no-referrer',
        'x-content-type-options': 'nosniff',
        'x-robots-tag': expect.stringContaining('noindex'),
      });
    },
  );

  test('are identical for expired, revoked, deleted and unknown links (S1)', async () => {
    const [expired, revoked, deleted] = [
      await publishPdf(),
      await publishPdf(),
      await publishPdf(),
    ];
    const responsesBeforeExpiry = await readResponses(expired.url);
    await expireLink(expired.token);
    await revoked.revokeLink();
    const mutation = { deviceId: 'phone', mutationId: 1, baseRevision: 0 };
    await client.call('deleteDocument', { id: deleted.documentId, ...mutation });
    const unknownUrls = ['a'.repeat(32), 'short'].map((token) =>
      link.url.replace(link.token, token),
    );
    const urls = [expired.url, revoked.url, deleted.url, ...unknownUrls];
    const responses = await readResponses(...urls);

    expect(responsesBeforeExpiry.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(responses[0]).toEqual({ status: 410, body: expect.stringContaining(UNAVAILABLE_TEXT) });
    expect(responses).toEqual(responses.map(() => responses[0]));
  });

  test('refuse an asset name that the build did not generate', async () => {
    const response = await fetch(link.url.replace(link.token, 'assets/package.json'));

    expect(response.status).toBe(404);
  });

  test('refuse a method that could write', async () => {
    expect((await fetch(link.url, { method: 'POST' })).status).toBe(405);
  });
});
