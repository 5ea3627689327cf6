import sumBy from 'lodash/sumBy';
import { pickWritableFields, RECORD_TYPES } from '../../../src/domain/recordTypes';

export const COLLECTION_IDS = [
  'chunks',
  'comments',
  'deletionMarkers',
  'fileTickets',
  'files',
  'grants',
  'outbox',
  'rateLimits',
  'records',
  'shareLinks',
  'sharedVersions',
  'users',
];

export function getCollectionId(path) {
  return path.split('/').at(-2);
}

/** Returns the documents of the known collections, as data by path. */
export async function dumpDatabase(firestore, collectionIds = COLLECTION_IDS) {
  const results = await Promise.all(collectionIds.map((id) => firestore.collectionGroup(id).get()));
  const snapshots = results.flatMap(({ docs }) => docs);
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

export async function listDocuments(firestore, collectionId) {
  return Object.values(await dumpDatabase(firestore, [collectionId]));
}

/** Like `dumpDatabase`, but discovers the collections, also those under a missing document. */
export async function scanDatabase(parent) {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map((ref) => ref.listDocuments()))).flat();
  const dumps = await Promise.all(
    refs.map(async (ref) => ({
      [ref.path]: (await ref.get()).data(),
      ...(await scanDatabase(ref)),
    })),
  );
  return Object.assign({}, ...dumps);
}

export async function writeDocuments(firestore, dataByPath) {
  const batch = firestore.batch();
  Object.entries(dataByPath).forEach(([path, data]) => batch.set(firestore.doc(path), data));
  await batch.commit();
}

export async function restoreDatabase(server, dump) {
  await server.clearFirestore();
  await writeDocuments(server.firestore, dump);
}

function listChildren(dump, collectionPath) {
  return Object.entries(dump)
    .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
    .map(([, data]) => data);
}

function expectConsistentAccount(dump, profile) {
  const entries = listChildren(dump, `users/${profile.id}/records`);
  const liveEntries = entries.filter(({ record }) => record.deletedAt === null && !record.system);
  const files = listChildren(dump, `users/${profile.id}/files`);
  const chargedFiles = files.filter(({ state }) => state !== 'released');
  expect(profile).toMatchObject({
    sequence: Math.max(...entries.map(({ sequence }) => sequence)),
    recordCount: liveEntries.length,
    fileBytes: sumBy(chargedFiles, 'sizeBytes'),
  });

  for (const { type, record } of liveEntries) {
    expect(RECORD_TYPES[type].schema.safeParse(pickWritableFields(type, record)).error).toBeFalsy();
  }
  const referencedKeys = liveEntries
    .flatMap(({ record }) => [record, record.previousFile])
    .flatMap((fields) => [fields?.fileKey, fields?.previewKey, fields?.thumbnailKey]);
  const attachedKeys = files.filter(({ state }) => state === 'attached').map((f) => f.fileKey);
  expect(new Set(attachedKeys)).toEqual(new Set(referencedKeys.filter(Boolean)));

  for (const { fileKey, receivedChunkIndexes } of files) {
    const fileId = fileKey.split('/').slice(1).join('_');
    const chunks = listChildren(dump, `users/${profile.id}/files/${fileId}/chunks`);
    expect(chunks).toHaveLength(receivedChunkIndexes.length);
  }
}

/** Asserts that counters match the data, records are valid and files match their references. */
export function expectConsistentDump(dump) {
  listChildren(dump, 'users').forEach((profile) => expectConsistentAccount(dump, profile));
}

export async function expectConsistentDatabase(firestore) {
  expectConsistentDump(await dumpDatabase(firestore));
}
