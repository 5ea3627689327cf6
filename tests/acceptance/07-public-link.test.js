import { screen } from '@testing-library/react-native';
import { addDocumentWithFile } from '../../dev/fakes/files/addDocumentWithFile';
import { launchBrowser } from '../../scripts/chromium';
import { capturePixels, getColor } from '../support/browser/pixels';
import { launchApp } from '../support/launchApp';
import { COLORS, createPdf, fillPage } from '../support/pdfFixtures';
import { pressControl } from '../support/screenSteps';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

test('a 1-day link shows the document in a browser until it is revoked', async () => {
  const app = await launchApp({
    async prepare(device) {
      const file = { name: 'visa.pdf', bytes: createPdf([fillPage(COLORS.red)]) };
      await addDocumentWithFile(device.getServices(), { title: 'Work visa' }, file);
      await device.getServices().sync.run();
      await device.getServices().uploads.run();
    },
  });
  await pressControl(/^Work visa/);
  await pressControl('Share');
  await pressControl('Public', 'tab');
  await pressControl('1 day', 'radio');
  await pressControl('Create link');
  await pressControl('Copy link');
  const page = await browser.newPage();

  await page.goto(app.dependencies.clipboard.copiedTexts[0]);
  await page.locator('canvas').waitFor();

  expect(await page.locator('h1').textContent()).toBe('Work visa');
  expect(getColor(await capturePixels(page.locator('canvas')))).toEqual(COLORS.red);

  await pressControl('Revoke link');
  await screen.findByText('Link revoked');
  await page.reload();

  expect(await page.locator('h1').textContent()).toBe('Link no longer available');
  expect(await page.locator('canvas').count()).toBe(0);
});
