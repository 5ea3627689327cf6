import pick from 'lodash/pick';
import { assertWithinLimit } from '../../../src/domain/limits';
import { DAY_MS, toTimestamp } from '../../../src/domain/time';
import {
  getDocumentRef,
  getProfileRef,
  getShareLinkRef,
  queryByDocument,
} from '../common/references';
import { FORMAT_VERSION, parseSnapshot, readAll, readOne } from '../common/storedFormat';
import { createToken, isToken } from '../common/tokens';
import { readFileSummary, toFileSummary } from '../files/storedFiles';
import { isDocumentAvailable, requireAccess, requireShareableDocument } from './access';

/** Returns what the owner sees of `link`. `path` is relative to the functions' base URL. */
export function toLinkSummary(link) {
  return { ...pick(link, ['id', 'token', 'createdAt', 'expiresAt']), path: `/s/${link.token}` };
}

export function queryActiveLinks({ firestore, nowMs }, address) {
  return queryByDocument(firestore, 'shareLinks', address)
    .where('revoked', '==', false)
    .where('expiresAt', '>', toTimestamp(nowMs));
}

/** Creates a public link. Repeating the call with the same `linkId` returns the same link. */
export function createShareLink(input, context) {
  const { firestore, nowMs } = context;
  const { ownerId, documentId, linkId, expiresInDays } = input;
  const linkRef = getShareLinkRef(firestore, input);

  return firestore.runTransaction(async (transaction) => {
    await requireShareableDocument(transaction, context, input);
    const storedLink = await readOne(transaction, linkRef);
    if (storedLink) {
      return { link: toLinkSummary(storedLink) };
    }
    const { docs } = await transaction.get(queryActiveLinks(context, input).select());
    assertWithinLimit('documentLinkCount', docs.length + 1);
    const link = {
      formatVersion: FORMAT_VERSION,
      id: linkId,
      ownerId,
      documentId,
      token: createToken(),
      createdAt: toTimestamp(nowMs),
      expiresAt: toTimestamp(nowMs + expiresInDays * DAY_MS),
      revoked: false,
    };
    transaction.create(linkRef, link);
    return { link: toLinkSummary(link) };
  });
}

export function revokeShareLink(input, context) {
  const linkRef = getShareLinkRef(context.firestore, input);

  return context.firestore.runTransaction(async (transaction) => {
    await requireAccess(transaction, context, input, 'owner');
    if (await readOne(transaction, linkRef)) {
      transaction.update(linkRef, { revoked: true });
    }
    return {};
  });
}

async function findActiveLink(token, { firestore, nowMs }) {
  const query = firestore.collection('shareLinks').where('token', '==', token).limit(1);
  const [link] = (await query.get()).docs.map(parseSnapshot);
  return link && !link.revoked && link.expiresAt > toTimestamp(nowMs) ? link : null;
}

/**
 * Returns `{ title, type, pageCount, expiresAt, file, preview }` for a working link, and null for
 * every other `token`. `file` and `preview` (null if there is none) are arguments for `sendFile`.
 */
export async function resolveShareLink(token, context) {
  const { firestore } = context;
  const link = isToken(token) && (await findActiveLink(token, context));
  if (!link) {
    return null;
  }
  const [ownerProfile, entry] = await readAll(firestore, [
    getProfileRef(firestore, link.ownerId),
    getDocumentRef(firestore, link),
  ]);
  if (!isDocumentAvailable(ownerProfile, entry)) {
    return null;
  }
  const { record } = entry;
  return {
    ...pick(record, ['title', 'type', 'pageCount']),
    expiresAt: link.expiresAt,
    file: toFileSummary(record),
    preview: record.previewKey && (await readFileSummary(firestore, record.previewKey)),
  };
}
