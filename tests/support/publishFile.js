import { randomUUID } from 'node:crypto';
import { getFunctionsEmulatorUrl } from '../../dev/emulatorProxy';
import { buildDocumentFields } from '../../dev/recordFields';
import { saveRecords, uploadFile } from '../../dev/sampleData';
import { detectMimeType } from '../../src/domain/fileType';

/**
 * Saves a document with the file `bytes` through the callables of `client`, and creates a 1-day
 * public link to it.
 */
export async function publishFile(client, { bytes, previewBytes, fields }) {
  const documentId = randomUUID();
  const address = { ownerId: client.userId, documentId };
  const linkAddress = { ...address, linkId: randomUUID() };
  const uploadBytes = (content) => uploadFile(client, documentId, detectMimeType(content), content);

  async function replaceFile(content, preview) {
    await client.call('replaceFile', {
      ...address,
      fileKey: await uploadBytes(content),
      previewKey: preview ? await uploadBytes(preview) : null,
      thumbnailKey: null,
      pageCount: null,
    });
  }

  await saveRecords(client, 'document', { [documentId]: buildDocumentFields(fields) });
  await replaceFile(bytes, previewBytes);
  const { link } = await client.call('createShareLink', { ...linkAddress, expiresInDays: 1 });
  return {
    documentId,
    token: link.token,
    url: getFunctionsEmulatorUrl() + link.path,
    replaceFile,
    revokeLink: () => client.call('revokeShareLink', linkAddress),
  };
}
