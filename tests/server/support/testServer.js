import { createHash, randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { buildDocumentFields } from '../../../dev/recordFields';
import { invokeCallable } from '../../../functions/src/callables';
import { JOBS } from '../../../functions/src/jobs';
import { FILE_CHUNK_BYTES } from '../../../src/domain/limits';
import { RECORD_TYPES } from '../../../src/domain/recordTypes';

export const START_TIME = '2027-06-01T12:00:00.000Z';

const SIGNATURES = { 'application/pdf': '%PDF-1.7\n', 'image/jpeg': '\xff\xd8\xff\xe0' };

/** Returns a file of `sizeBytes` that has the signature of `mimeType` and unique content. */
export function buildFile({ ownerId, documentId }, options = {}) {
  const { sizeBytes = 64, mimeType = 'application/pdf', fileId = randomUUID() } = options;
  const bytes = createHash('shake256', { outputLength: sizeBytes }).update(fileId).digest();
  bytes.write(SIGNATURES[mimeType], 'latin1');
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { fileKey: `${ownerId}/${documentId}/${fileId}`, mimeType, sizeBytes, sha256, bytes };
}

export function buildChunkInput({ bytes, ...metadata }, chunkIndex = 0) {
  const start = chunkIndex * FILE_CHUNK_BYTES;
  const base64 = bytes.toString('base64', start, start + FILE_CHUNK_BYTES);
  return { ...metadata, chunkIndex, base64 };
}

export function buildReplaceInput({ fileKey }, overrides) {
  const [ownerId, documentId] = fileKey.split('/');
  const derivedFields = { previewKey: null, thumbnailKey: null, pageCount: null };
  return { ownerId, documentId, fileKey, ...derivedFields, ...overrides };
}

/** Returns a client that acts as `userId` through `call(name, input)`. */
export function createClient(userId, call) {
  let lastMutationId = 0;

  function createMutation(id, options) {
    lastMutationId += 1;
    return { id, deviceId: 'phone-a', mutationId: lastMutationId, baseRevision: 0, ...options };
  }

  const client = {
    id: userId,
    call,
    save: (type, id, changes, options) =>
      call(RECORD_TYPES[type].saveFunction, { ...createMutation(id, options), changes }),
    remove: (type, id, options) =>
      call(RECORD_TYPES[type].deleteFunction, createMutation(id, options)),

    async upload(file) {
      for (let index = 0; index * FILE_CHUNK_BYTES < file.sizeBytes; index += 1) {
        await call('uploadChunk', buildChunkInput(file, index));
      }
      return file;
    },

    /** Uploads a new file, points the document at it and returns the file. */
    async attachFile(address, options) {
      const file = await client.upload(buildFile(address, options));
      await call('replaceFile', buildReplaceInput(file));
      return file;
    },

    /** Saves a document without a file and returns its address. */
    async addDocument(overrides, documentId = randomUUID()) {
      await client.save('document', documentId, buildDocumentFields(overrides));
      return { ownerId: userId, documentId };
    },

    async readRecord(id) {
      const { changes } = await call('listChanges', { cursor: 0 });
      return changes.find(({ record }) => record.id === id).record;
    },
  };
  return client;
}

/** Returns the real handlers, in process, on `firestore` and `auth`. Set `nowMs` to move its clock. */
export function createInProcessServer({ firestore, auth }) {
  const server = {
    firestore,
    auth,
    nowMs: Date.parse(START_TIME),
    getContext: (userId = null) => ({ firestore, auth, userId, nowMs: server.nowMs }),
    runJob: (name) => JOBS[name].handler(server.getContext()),
    getClient: (userId) =>
      createClient(userId, (name, input) => invokeCallable(name, input, server.getContext(userId))),

    /** Creates an Auth user and a profile, and returns a client with its `email`. */
    async createUser(displayName, overrides) {
      const email = `${displayName.toLowerCase()}@example.com`;
      const properties = { uid: `uid-${displayName}`, email, displayName, emailVerified: true };
      const { uid } = await auth.createUser({ ...properties, ...overrides });
      const client = server.getClient(uid);
      await client.call('createProfile', {});
      return { ...client, email };
    },

    async readProfile(userId) {
      return (await firestore.doc(`users/${userId}`).get()).data();
    },
  };
  return server;
}

/**
 * Returns an in-process server on an emulator project of its own. Scheduled jobs and scans
 * therefore see only this server's data.
 */
export function createTestServer() {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  if (!FIRESTORE_EMULATOR_HOST || !FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set');
  }
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const auth = getAuth(app);

  const server = createInProcessServer({ firestore, auth });
  return Object.assign(server, {
    projectId,

    async clearFirestore() {
      const path = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
      await fetch(`http://${FIRESTORE_EMULATOR_HOST}/${path}`, { method: 'DELETE' });
    },

    async close() {
      await server.clearFirestore();
      await firestore.terminate();
      await deleteApp(app);
    },
  });
}

/** Resolves with 'ok', or with the code of the error that `promise` rejects with. */
export function getOutcome(promise) {
  return promise.then(
    () => 'ok',
    (error) => error.code ?? error,
  );
}

export async function expectRefusal(promise, code, details = {}) {
  await expect(promise).rejects.toMatchObject({ name: 'AppError', code, details });
}
