import { addDocumentWithFile } from '../../dev/fakes/files/addDocumentWithFile';
import { launchBrowser } from '../../scripts/chromium';
import { capturePixels, getColor } from '../support/browser/pixels';
import { launchApp } from '../support/launchApp';
import { COLORS, createPdf, fillPage } from '../support/pdfFixtures';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

function getLinkAddress({ user }, document) {
  return { ownerId: user.id, documentId: document.id, linkId: 'link-1' };
}

async function createLink(services, document) {
  const input = { ...getLinkAddress(services, document), expiresInDays: 1 };
  const { link } = await services.api.call('createShareLink', input);
  return services.api.baseUrl + link.path;
}

function revokeLink(services, document) {
  return services.api.call('revokeShareLink', getLinkAddress(services, document));
}

test('a 1-day link shows the document in a browser until it is revoked', async () => {
  let document;
  const app = await launchApp({
    async prepare(device) {
      const file = { name: 'visa.pdf', bytes: createPdf([fillPage(COLORS.red)]) };
      document = await addDocumentWithFile(device.getServices(), { title: 'Work visa' }, file);
      await device.getServices().sync.run();
      await device.getServices().uploads.run();
    },
  });
  const page = await browser.newPage();

  await page.goto(await createLink(app.getServices(), document));
  await page.locator('canvas').waitFor();

  expect(await page.locator('h1').textContent()).toBe('Work visa');
  expect(getColor(await capturePixels(page.locator('canvas')))).toEqual(COLORS.red);

  await revokeLink(app.getServices(), document);
  await page.reload();

  expect(await page.locator('h1').textContent()).toBe('Link no longer available');
  expect(await page.locator('canvas').count()).toBe(0);
});
