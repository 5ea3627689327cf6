import { randomUUID } from 'node:crypto';
import { addDocumentWithFile } from '../../../dev/fakes/files/addDocumentWithFile';
import { createFakeMediaAdapters } from '../../../dev/fakes/files/mediaStore';
import { createJpegBytes, createPdfBytes } from '../../../dev/fakes/files/specimens';
import { buildDocumentFields } from '../../../dev/recordFields';
import { detectMimeType } from '../../../src/domain/fileType';
import { createFileServices } from '../../../src/services/files';
import { TEST_USER, createTestAccount } from '../createTestAccount';

const NOW_MS = Date.parse('2027-06-15T12:00:00Z');
const CREATED_AT = new Date(NOW_MS).toISOString();

/** Answers the callables that an upload involves, for the documents of `serverDocuments`. */
function registerHandlers({ api, mediaStore }, serverDocuments) {
  function updateDocument(id, changes) {
    const document = serverDocuments.get(id);
    const revision = (document?.revision ?? 0) + 1;
    serverDocuments.set(id, { id, createdAt: CREATED_AT, ...document, ...changes, revision });
    return serverDocuments.get(id);
  }
  Object.assign(api.handlers, {
    listChanges: ({ cursor }) => ({ changes: [], cursor, hasMore: false }),
    saveDocument: ({ id, deviceId, mutationId, changes }) => ({
      record: updateDocument(id, { ...changes, mutationIds: { [deviceId]: mutationId } }),
    }),
    replaceFile({ ownerId, documentId, ...fileFields }) {
      const { bytes, sha256 } = mediaStore.files.get(fileFields.fileKey);
      const content = { mimeType: detectMimeType(bytes), sizeBytes: bytes.length, sha256 };
      const changes = { ...fileFields, ...content, status: 'ready' };
      return ownerId === TEST_USER.id
        ? { record: updateDocument(documentId, changes) }
        : { sharedDocument: updateDocument(`${ownerId}_${documentId}`, changes) };
    },
  });
  return updateDocument;
}

function addHelpers(account, updateDocument) {
  const { crypto, mediaStore, records, recordStore, fileSystem } = account;

  async function putServerFile(keyPrefix, bytes) {
    const fileKey = `${keyPrefix}/${randomUUID()}`;
    const readRange = async (start, end) => bytes.subarray(start, end);
    await mediaStore.put({ sizeBytes: bytes.length, readRange }, fileKey);
    return fileKey;
  }

  /** Stores a document, or a new file for `documentId`, as if another phone had uploaded it. */
  async function receiveDocument(options = {}) {
    const { bytes = createPdfBytes(), documentId = randomUUID(), ownerId, ...fields } = options;
    const keyPrefix = `${ownerId ?? TEST_USER.id}/${documentId}`;
    const [type, id] = ownerId
      ? ['sharedDocument', `${ownerId}_${documentId}`]
      : ['document', documentId];
    const record = updateDocument(id, {
      ...buildDocumentFields(fields),
      ...(ownerId && { ownerId, documentId, permission: 'edit' }),
      status: 'ready',
      mutationIds: {},
      fileKey: await putServerFile(keyPrefix, bytes),
      previewKey: await putServerFile(keyPrefix, createJpegBytes({ paddingBytes: 300_000 })),
      thumbnailKey: await putServerFile(keyPrefix, createJpegBytes()),
      mimeType: detectMimeType(bytes),
      sizeBytes: bytes.length,
      sha256: crypto.computeSha256(bytes),
      pageCount: 1,
    });
    await records.applyServerRecords(type, [record]);
    return recordStore.getRecord(type, id);
  }

  const getPath = (fileKey) => `${TEST_USER.id}/files/${fileKey.replaceAll('/', '_')}`;

  return {
    ...account,
    receiveDocument,
    addDocument: (bytes = createPdfBytes()) => addDocumentWithFile(account, {}, { bytes }),
    getDocument: ({ id }) =>
      recordStore.getRecord('document', id) ?? recordStore.getRecord('sharedDocument', id),
    getPath,
    isCached: (fileKey) => fileSystem.files.has(getPath(fileKey)),
    restart: async (options) => addHelpers(await account.restart(options), updateDocument),
  };
}

/** Starts the file services on a fake device with the fake MediaStore and a minimal server. */
export async function createFileAccount(options) {
  const account = await createTestAccount({
    features: [createFileServices],
    nowMs: NOW_MS,
    ...createFakeMediaAdapters(),
    ...options,
  });
  const updateDocument = registerHandlers(account, new Map());
  await account.sync.run();
  await account.fileImporter.takeRecoveredParts();
  return addHelpers(account, updateDocument);
}
