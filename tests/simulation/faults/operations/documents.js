import { createHash } from 'node:crypto';
import { buildUploadFromFile } from '../../../../dev/fakes/files/addDocumentWithFile';
import { buildDocumentFields } from '../../../../dev/recordFields';
import { FILE_CHUNK_BYTES } from '../../../../src/domain/limits';
import { createValues, runEdit } from './records';

const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

function createPdf({ random, createSerial }) {
  const sizeBytes = random.isChosen(0.06) ? random.pickValue([1, 4]) * FILE_CHUNK_BYTES + 99 : 300;
  const bytes = Buffer.alloc(sizeBytes, `%PDF-1.7 ${createSerial()} %%EOF\n`);
  return { name: 'scan.pdf', bytes, sha256: computeSha256(bytes) };
}

export function listDocuments(phone) {
  return [...phone.listRecords('document'), ...phone.listRecords('sharedDocument')];
}

/** Returns an operation that runs `operate` on one of the phone's documents that `isEligible`. */
function withDocument(isEligible, operate) {
  return async (context) => {
    const document = context.world.random.pickValue(
      listDocuments(context.phone).filter(isEligible),
    );
    if (document) {
      await operate(context, document);
    }
  };
}

function getAddress({ id, documentId = id, revision }) {
  return { type: 'document', id: documentId, revision };
}

export async function createDocument(context) {
  const { world, phone } = context;
  if (phone.listRecords('document').length < world.maxRecordCount) {
    const { services } = phone;
    const id = services.crypto.createId();
    const values = createValues(world, 'document');
    const file = createPdf(world);
    const changes = { ...values, sha256: file.sha256 };
    await runEdit(context, getAddress({ id, revision: 0 }), changes, async () => {
      const address = { ownerId: phone.userId, documentId: id };
      const local = { upload: await buildUploadFromFile(services, file, address) };
      await services.records.saveRecord('document', id, buildDocumentFields(values), { local });
    });
  }
}

export const replaceFile = withDocument(
  ({ permission }) => permission !== 'view',
  (context, document) => {
    const { services } = context.phone;
    const file = createPdf(context.world);
    const { id, ownerId, documentId = id } = document;
    return runEdit(context, getAddress(document), { sha256: file.sha256 }, async () => {
      const upload = await buildUploadFromFile(services, file, { ownerId, documentId });
      await (document.documentId
        ? services.records.updateLocal('sharedDocument', id, (local) => ({ ...local, upload }))
        : services.records.saveRecord('document', id, {}, { local: { upload } }));
    });
  },
);

export const restorePreviousFile = withDocument(
  ({ previousFile }) => previousFile,
  ({ world, phone }, document) => {
    const changes = { sha256: document.previousFile.sha256 };
    const edit = world.oracle.records.startEdit(phone.name, getAddress(document), changes);
    edit.isRestoration = true;
    phone.runAction(() => phone.services.sharing.restorePreviousFile(document));
  },
);

export const togglePin = withDocument(Boolean, (context, document) => {
  const { services } = context.phone;
  if (document.documentId) {
    const isPinned = !document.local.pinnedAt;
    return context.phone.runAction(() => services.documents.setPinned(document, isPinned));
  }
  const serialTime = new Date(context.world.createSerial() * 1000).toISOString();
  const changes = { pinnedAt: document.pinnedAt ? null : serialTime };
  return runEdit(context, getAddress(document), changes, () =>
    services.records.saveRecord('document', document.id, changes),
  );
});

/** Opens and reads the file of `document`, and checks its hash. Resolves like `runAction`. */
export function readFile({ world, phone }, document) {
  return phone.runAction(async () => {
    const file = await phone.services.files.openFile(document);
    const sha256 = computeSha256(await file.readRange(0, file.sizeBytes));
    if (!file.isPreviousVersion && sha256 !== (document.local.upload ?? document).sha256) {
      world.oracle.reportViolation('file-hash', `Document ${document.id} opened as ${sha256}`);
    }
    return file;
  });
}

export const viewDocument = withDocument(Boolean, (context, document) => {
  context.phone.runAction(() => context.phone.services.files.readPreviewUri(document));
  readFile(context, document);
});

export const retryUpload = withDocument(
  ({ local }) => local.upload?.error,
  ({ phone }, document) => {
    phone.runAction(() => phone.services.uploads.retry(document));
  },
);

export const shareDocument = withDocument(
  ({ fileKey }) => fileKey,
  ({ world, phone }, document) => {
    const permission = world.random.pickValue(['view', 'edit', 'edit']);
    const input = { email: world.recipientUser.email, permission };
    phone.runAction(() => phone.services.sharing.grantAccess(document, input));
  },
);

export const revokeAccess = withDocument(
  ({ fileKey }) => fileKey,
  ({ world, phone }, document) => {
    const input = { recipientUserId: world.recipientUser.uid };
    phone.runAction(() => phone.services.sharing.revokeGrant(document, input));
  },
);

export function clearCache({ phone }) {
  phone.runAction(() => phone.services.files.clearCache());
}
