import { waitUntil } from '../waitUntil';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Picks `file` ({ name, mimeType, buffer }) in the open document form. */
async function pickFile({ page }, file) {
  const sourceLabel = file.mimeType === 'application/pdf' ? 'PDF' : 'Photos';
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, sourceLabel).click(),
  ]);
  await chooser.setFiles(file);
  await page.getByRole('button', { name: /^Remove (file|page 1)$/ }).waitFor();
}

/** Returns the record of the document called `title`, or undefined. */
function findDocument({ evaluate }, title) {
  return evaluate(
    ({ recordStore }, expectedTitle) =>
      recordStore.listRecords('document').find((document) => document.title === expectedTitle),
    title,
  );
}

/** Fills in and saves the open document form, and resolves with the new record. */
export async function submitDocumentForm(app, title, file) {
  await app.page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
  await pickFile(app, file);
  await getButton(app.page, 'Save document').click();
  await app.page.getByRole('heading', { name: title }).waitFor();
  return findDocument(app, title);
}

/** Resolves with the record of the document called `title` once the server has its file. */
export function waitForUpload(app, title) {
  return waitUntil(async () => {
    const document = await findDocument(app, title);
    return document.status === 'ready' && !document.local.upload && document;
  });
}

/** Resolves with the locator of the viewer's canvas once it shows page `pageNumber`, uncovered. */
export async function waitForViewerPage({ page }, pageNumber = 1) {
  const canvas = page
    .frameLocator('iframe:not([aria-hidden="true"] *)')
    .locator(`canvas[data-page-number="${pageNumber}"]`);
  await canvas.waitFor();
  return canvas;
}

export async function submitPdfPassword({ page }, password) {
  await page.getByLabel('PDF password', { exact: true }).fill(password);
  await getButton(page, 'Open').click();
}
