import pick from 'lodash/pick';
import { AppError } from '../../../src/domain/errors';
import { assertWithinLimit } from '../../../src/domain/limits';
import { toTimestamp } from '../../../src/domain/time';
import { getCommentRef, getDocumentRef, queryByDocument } from '../common/references';
import {
  FORMAT_VERSION,
  parseSnapshot,
  readOne,
  replaceLoneSurrogates,
} from '../common/storedFormat';
import { requireAccess } from './access';
import { countAttempt } from './rateLimits';
import { readRecipientIds, renewSharedVersions } from './sharedVersions';

export const COMMENT_PAGE_SIZE = 50;

function toCommentSummary(comment) {
  return pick(comment, ['id', 'authorId', 'authorName', 'body', 'createdAt']);
}

/** Posts a comment. Repeating the call with the same `commentId` returns the same comment. */
export function addComment(input, context) {
  const { firestore, userId, nowMs } = context;
  const { ownerId, documentId, commentId, body } = input;
  const commentRef = getCommentRef(firestore, input);

  return firestore.runTransaction(async (transaction) => {
    const { entry, callerProfile } = await requireAccess(transaction, context, input, 'view');
    const storedComment = await readOne(transaction, commentRef);
    if (storedComment?.authorId === userId) {
      return { comment: toCommentSummary(storedComment) };
    }
    if (storedComment) {
      throw new AppError('conflict', `commentId ${commentId} belongs to another author`);
    }
    assertWithinLimit('documentCommentCount', entry.commentCount + 1);
    const recipientIds = await readRecipientIds(transaction, firestore, entry);
    await countAttempt(transaction, context, 'hourlyCommentCount');

    const comment = {
      formatVersion: FORMAT_VERSION,
      id: commentId,
      ownerId,
      documentId,
      sequence: entry.commentSequence + 1,
      authorId: userId,
      authorName: callerProfile.displayName,
      body: replaceLoneSurrogates(body),
      createdAt: toTimestamp(nowMs),
    };
    transaction.create(commentRef, comment);
    transaction.update(getDocumentRef(firestore, input), {
      commentCount: entry.commentCount + 1,
      commentSequence: comment.sequence,
    });
    renewSharedVersions(transaction, firestore, recipientIds);
    return { comment: toCommentSummary(comment) };
  });
}

/** Returns a page of a document's comments, newest first. */
export async function listComments(input, context) {
  const { firestore } = context;
  const { entry } = await requireAccess(firestore, context, input, 'view');
  const { docs } = await queryByDocument(firestore, 'comments', input)
    .where('sequence', '<', input.cursor ?? entry.commentSequence + 1)
    .orderBy('sequence', 'desc')
    .limit(COMMENT_PAGE_SIZE + 1)
    .get();
  const comments = docs.slice(0, COMMENT_PAGE_SIZE).map(parseSnapshot);
  const hasMore = docs.length > COMMENT_PAGE_SIZE;
  return {
    comments: comments.map(toCommentSummary),
    commentCount: entry.commentCount,
    cursor: hasMore ? comments.at(-1).sequence : null,
    hasMore,
  };
}
