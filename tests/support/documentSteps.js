import { screen } from '@testing-library/react-native';
import { addDocumentWithFile } from '../../dev/fakes/files/addDocumentWithFile';
import { createPdfBytes } from '../../dev/fakes/files/specimens';
import { buildDocumentFields } from '../../dev/recordFields';
import { pickValue, pressControl } from './screenSteps';

/** Sets the date field `label`, in the iOS sheet or the Android dialog. */
export async function chooseDate(label, date) {
  await pickValue(new RegExp(`^${label},`), date);
}

/** Picks a generated PDF called `name` in the file field and resolves with its bytes. */
export async function choosePdf(app, name = 'scan.pdf') {
  const bytes = await createPdfBytes();
  app.dependencies.pickers.enqueueFiles([{ name, bytes }]);
  await pressControl('PDF');
  await screen.findByRole('button', { name: 'Remove file' });
  return bytes;
}

/** Saves one document without a file per entry of `fieldList` and resolves with the records. */
export function saveDocuments(device, fieldList) {
  const { records, crypto } = device.getServices();
  return Promise.all(
    fieldList.map((fields) =>
      records.saveRecord('document', crypto.createId(), buildDocumentFields(fields)),
    ),
  );
}

/** Adds a document with a PDF and resolves with its record once the server has the file. */
export async function uploadDocument(device, fields) {
  const services = device.getServices();
  const file = { name: 'scan.pdf', bytes: await createPdfBytes() };
  const { id } = await addDocumentWithFile(services, fields, file);
  await services.sync.run();
  await services.uploads.run();
  return services.recordStore.getRecord('document', id);
}

export function listDocuments(device, type = 'document') {
  return device.getServices().recordStore.listRecords(type);
}
