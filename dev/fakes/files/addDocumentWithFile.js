import { buildDocumentFields } from '../../recordFields';

/** Imports `file` ({ name, bytes }) as the form does and returns its upload for `documentId`. */
export async function buildUploadFromFile(services, file, { ownerId, documentId }) {
  const { fileImporter, pickers } = services;
  // The start-up sweep of temporary files must finish before one is created.
  await fileImporter.takeRecoveredParts();
  const part = await fileImporter.importFile(await pickers.createPickedFile(file));
  return fileImporter.buildUpload([part], { ownerId, documentId });
}

/** Saves a new document with `fields` and `file`, and returns its record. The upload then starts. */
export async function addDocumentWithFile(services, fields, file) {
  const documentId = services.crypto.createId();
  const upload = await buildUploadFromFile(services, file, {
    ownerId: services.user.id,
    documentId,
  });
  const changes = buildDocumentFields(fields);
  return services.records.saveRecord('document', documentId, changes, { local: { upload } });
}
