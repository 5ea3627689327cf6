import { getViewerPath } from '../../../src/domain/appLinks';
import {
  submitDocumentForm,
  submitPdfPassword,
  waitForViewerPage,
} from '../../support/browser/viewerSteps';
import { createPdf, drawLatinText } from '../../support/pdfFixtures';
import { clickControl, editDocument } from '../documentSceneSteps';

const PASSPORT_PATH = getViewerPath('passport');
// Neither pinned nor linked to an item, so the sample phone has not downloaded it.
const REMOTE_DOCUMENT_PATH = getViewerPath('tax-card');

const waitForText = ({ page }, text) => page.getByText(text).last().waitFor();

async function openProtectedPdf(app) {
  const buffer = Buffer.from(createPdf([drawLatinText('Statement')], { password: 'gate 14' }));
  const file = { name: 'statement.pdf', mimeType: 'application/pdf', buffer };
  const { id } = await submitDocumentForm(app, 'Bank statement', file);
  await app.navigate(getViewerPath(id));
  await waitForText(app, 'This PDF has a password');
}

async function openPublicLink({ page, sample: { alex } }) {
  const { links } = await alex.call('listShares', { ownerId: alex.userId, documentId: 'passport' });
  await page.goto(`/functions${links[0].path}`);
}

export const scenes = [
  {
    name: 'viewer',
    path: PASSPORT_PATH,
    hasSmallVariant: true,
    prepare: (app) => waitForViewerPage(app),
  },
  {
    name: 'viewer-preview',
    async prepare(app) {
      await app.page.route('**/*viewer*.html*', () => {});
      await app.navigate(PASSPORT_PATH);
      await app.page.getByAltText('Preview of Alex’s passport').waitFor();
    },
  },
  {
    name: 'viewer-zoomed',
    path: getViewerPath('boarding-pass'),
    async prepare(app) {
      const { x, y, width, height } = await (await waitForViewerPage(app)).boundingBox();
      await app.page.mouse.dblclick(x + width / 2, y + 0.8 * height);
      await app.page.frameLocator('iframe').locator('.detail-canvas').waitFor();
    },
  },
  {
    name: 'viewer-rotated-photo',
    path: getViewerPath('national-id'),
    async prepare(app) {
      await waitForViewerPage(app);
      await clickControl(app, 'Rotate');
    },
  },
  {
    name: 'viewer-shared',
    async prepare(app) {
      await app.navigate(getViewerPath(`${app.sample.sam.userId}_sam-passport`));
      await waitForViewerPage(app);
    },
  },
  {
    name: 'viewer-long-text',
    hasSmallVariant: true,
    async prepare(app) {
      await editDocument(app, 'passport', {
        title: 'Passport of Alexandria Sample-Montgomery, renewed at the consulate in Lisbon',
        docNumber: 'XS-2047719-2027-EXAMPLIA-CONSULAR-0042',
        expiryDate: '2020-04-13',
      });
      await app.navigate(PASSPORT_PATH);
      await waitForViewerPage(app);
    },
  },
  { name: 'viewer-password', path: '/document/form', prepare: openProtectedPdf },
  {
    name: 'viewer-password-wrong',
    path: '/document/form',
    hasSmallVariant: true,
    async prepare(app) {
      await openProtectedPdf(app);
      await submitPdfPassword(app, 'gate 15');
      await waitForText(app, 'Wrong password, try again');
    },
  },
  {
    name: 'viewer-downloading',
    async prepare(app) {
      await app.page.route('**/functions/downloadFile**', () => {});
      await app.navigate(REMOTE_DOCUMENT_PATH);
      await waitForText(app, 'The file opens as soon as');
    },
  },
  {
    name: 'viewer-not-on-phone',
    hasSmallVariant: true,
    async prepare(app) {
      await app.setOnline(false);
      await app.navigate(REMOTE_DOCUMENT_PATH);
      await app.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'viewer-preview-only',
    async prepare(app) {
      await app.evaluate(({ files, recordStore }) =>
        files.readPreviewUri(recordStore.getRecord('document', 'tax-card')),
      );
      await app.setOnline(false);
      await app.navigate(REMOTE_DOCUMENT_PATH);
      const { x, y, width, height } = await (await waitForViewerPage(app)).boundingBox();
      await app.page.getByAltText(/^Preview of/).waitFor({ state: 'detached' });
      await app.page.mouse.dblclick(x + width / 2, y + height / 2);
      await app.page.frameLocator('iframe').locator('.detail-canvas').waitFor();
    },
  },
  {
    name: 'viewer-damaged',
    async prepare(app) {
      await app.evaluate(({ files }) => {
        const readRange = (start, end) => new Uint8Array(end - start);
        files.openFile = async () => ({ mimeType: 'application/pdf', sizeBytes: 64, readRange });
      });
      await app.navigate(PASSPORT_PATH);
      await waitForText(app, 'This file can’t be shown');
    },
  },
  {
    name: 'viewer-stopped',
    isErrorExpected: true,
    async prepare(app) {
      await app.page.route('**/*viewer*.html*', (route) => route.abort());
      await app.navigate(PASSPORT_PATH);
      await waitForText(app, 'The viewer stopped');
    },
  },
  { name: 'viewer-not-found', path: getViewerPath('unknown') },
  {
    name: 'public-page',
    account: 'signedOut',
    hasSmallVariant: true,
    async prepare(app) {
      await openPublicLink(app);
      await app.page.locator('canvas').waitFor();
    },
  },
  {
    name: 'public-page-password',
    account: 'signedOut',
    async prepare(app) {
      const body = Buffer.from(createPdf([''], { password: 'gate 14' }));
      await app.page.route('**/preview', (route) => route.fulfill({ status: 204 }));
      await app.page.route('**/file?*', (route) => route.fulfill({ body }));
      await app.page.route('**/details', async (route) => {
        const details = await (await route.fetch()).json();
        await route.fulfill({ json: { ...details, sizeBytes: body.length } });
      });
      await openPublicLink(app);
      await submitPdfPassword(app, 'gate 15');
      await waitForText(app, 'Wrong password, try again');
    },
  },
  {
    name: 'public-page-failed',
    account: 'signedOut',
    async prepare(app) {
      await app.page.route('**/file?*', (route) => route.abort());
      await openPublicLink(app);
      await waitForText(app, 'The document didn’t open');
    },
  },
  {
    name: 'public-page-unavailable',
    account: 'signedOut',
    prepare: ({ page }) => page.goto('/functions/s/unknown'),
  },
];
