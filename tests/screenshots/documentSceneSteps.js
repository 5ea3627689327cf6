import { Buffer } from 'node:buffer';
import { buildAlexDocuments } from '../../dev/sampleData/documents';
import { createSpecimen } from '../../dev/sampleData/specimens';

export function clickControl({ page }, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Makes the callable `name` fail with the error `code`, or never answer when there is none. */
export function failCalls({ page }, name, code) {
  const error = { status: 'UNAVAILABLE', message: `${name} failed`, details: { code } };
  const response = {
    status: 503,
    headers: { 'access-control-allow-origin': '*' },
    json: { error },
  };
  return page.route(`**/functions/${name}`, (route) => code && route.fulfill(response));
}

/** Picks a specimen visa in the file field. */
export async function chooseSpecimen(app) {
  const { page, sample } = app;
  const { bytes, mimeType } = await createSpecimen(
    buildAlexDocuments(sample.today)['work-visa'].file,
  );
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickControl(app, 'PDF')]);
  await chooser.setFiles({ name: 'Study visa.pdf', mimeType, buffer: Buffer.from(bytes) });
  await page.getByRole('button', { name: 'Remove file' }).waitFor();
}

export function editDocument({ evaluate }, id, changes) {
  return evaluate(({ records }, edit) => records.saveRecord('document', ...edit), [id, changes]);
}
