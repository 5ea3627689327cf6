import { FILE_CHUNK_BYTES } from '../../src/domain/limits';
import { RECORD_TYPES } from '../../src/domain/recordTypes';
import { getDatePart, getLocalDate } from '../../src/domain/time';
import { TEST_ACCOUNTS } from '../accounts/testAccounts';
import { createNodeCrypto } from '../fakes/nodeCrypto';
import { buildAlexDocuments, buildSamDocuments } from './documents';
import { buildAlexItems, buildSamItems, FLIGHT_ITEM_ID, HOME_TIME_ZONE } from './items';
import { buildAlexNotes, buildSamNotes } from './notes';
import { connectAccount } from './serverClient';
import { createSpecimen } from './specimens';

const crypto = createNodeCrypto();

// One account's writes run in sequence, because its transactions all lock the same profile.
export async function saveRecords(client, type, fieldsById) {
  for (const [id, changes] of Object.entries(fieldsById)) {
    const mutation = { id, deviceId: 'sample-data', mutationId: 1, baseRevision: 0, changes };
    await client.call(RECORD_TYPES[type].saveFunction, mutation);
  }
}

export async function uploadFile(client, documentId, mimeType, bytes) {
  const sha256 = crypto.computeSha256(bytes);
  const fileKey = `${client.userId}/${documentId}/${sha256.slice(0, 32)}`;
  for (let offset = 0; offset < bytes.length; offset += FILE_CHUNK_BYTES) {
    await client.call('uploadChunk', {
      fileKey,
      mimeType,
      sizeBytes: bytes.length,
      sha256,
      chunkIndex: offset / FILE_CHUNK_BYTES,
      base64: crypto.encodeBase64(bytes.subarray(offset, offset + FILE_CHUNK_BYTES)),
    });
  }
  return fileKey;
}

async function saveDocuments(client, documentsById) {
  for (const [documentId, { fields, file }] of Object.entries(documentsById)) {
    const specimen = await createSpecimen(file);
    await saveRecords(client, 'document', { [documentId]: fields });
    await client.call('replaceFile', {
      ownerId: client.userId,
      documentId,
      fileKey: await uploadFile(client, documentId, specimen.mimeType, specimen.bytes),
      previewKey: await uploadFile(client, documentId, 'image/jpeg', specimen.previewBytes),
      thumbnailKey: await uploadFile(client, documentId, 'image/jpeg', specimen.thumbnailBytes),
      pageCount: specimen.pageCount,
    });
  }
}

async function shareDocuments({ alex, sam }) {
  const getAddress = (owner, documentId) => ({ ownerId: owner.userId, documentId });
  const passport = getAddress(alex, 'passport');
  const returnFlights = getAddress(sam, 'return-flights');
  const grants = [
    [alex, passport, sam, 'edit'],
    [alex, getAddress(alex, 'hotel-booking'), sam, 'view'],
    [sam, getAddress(sam, 'sam-passport'), alex, 'view'],
    [sam, returnFlights, alex, 'edit'],
    [sam, getAddress(sam, 'travel-insurance'), alex, 'edit'],
  ];
  for (const [owner, address, { email }, permission] of grants) {
    await owner.call('grantAccess', { ...address, email, permission });
  }
  const comments = [
    [sam, passport, 'Checked us both in. Renew this soon!'],
    [alex, returnFlights, 'Can we sit together on the way back?'],
    [sam, returnFlights, 'Done: 22C and 22D.'],
  ];
  for (const [index, [author, address, body]] of comments.entries()) {
    await author.call('addComment', { ...address, commentId: `sample-${index}`, body });
  }
  await alex.call('createShareLink', { ...passport, linkId: 'sample-link', expiresInDays: 7 });
}

/** Returns the date for which `client` was seeded, or null when it has not been. */
async function findSeedDate(client) {
  let page = { cursor: 0, hasMore: true };
  while (page.hasMore) {
    page = await client.call('listChanges', { cursor: page.cursor });
    const flight = page.changes.find(({ record }) => record.id === FLIGHT_ITEM_ID)?.record;
    if (flight) {
      // A deleted flight leaves a tombstone, which has no `start`.
      return getDatePart(flight.start ?? flight.deletedAt);
    }
  }
  return null;
}

/**
 * Gives the `alex` and `sam` of `accounts` their sample data through the callables, unless they
 * already have it. Resolves with the date it is relative to and a server client per account.
 */
export async function seedSampleData(accounts = TEST_ACCOUNTS) {
  const alex = await connectAccount(accounts.alex);
  const sam = await connectAccount(accounts.sam);
  const robin = await connectAccount(accounts.robin);
  const seedDate = await findSeedDate(alex);
  const today = seedDate ?? getLocalDate(Date.now(), HOME_TIME_ZONE);
  if (seedDate === null) {
    await saveDocuments(alex, buildAlexDocuments(today));
    await saveDocuments(sam, buildSamDocuments(today));
    await shareDocuments({ alex, sam });
    await saveRecords(sam, 'note', buildSamNotes());
    await saveRecords(sam, 'item', buildSamItems(today));
    await saveRecords(alex, 'note', await buildAlexNotes(today, crypto));
    // The flight is saved last, so that an interrupted run is completed by the next one.
    const { [FLIGHT_ITEM_ID]: flight, ...otherItems } = buildAlexItems(today);
    await saveRecords(alex, 'item', { ...otherItems, [FLIGHT_ITEM_ID]: flight });
  }
  return { today, alex, sam, robin };
}
