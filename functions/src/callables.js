import { AppError } from '../../src/domain/errors';
import { parseInput, RECORD_TYPES } from '../../src/domain/recordTypes';
import {
  fileRequestSchema,
  replaceFileRequestSchema,
  restoreFileRequestSchema,
  uploadChunkRequestSchema,
} from '../../src/domain/schemas/files';
import {
  accountStatusRequestSchema,
  deleteRecordRequestSchema,
  documentAddressSchema,
  emptyRequestSchema,
  listChangesRequestSchema,
  pushTokenRequestSchema,
  saveRecordRequestSchema,
} from '../../src/domain/schemas/requests';
import {
  addCommentRequestSchema,
  createLinkRequestSchema,
  grantAccessRequestSchema,
  listCommentsRequestSchema,
  listSharedRequestSchema,
  revokeGrantRequestSchema,
  revokeLinkRequestSchema,
} from '../../src/domain/schemas/sharing';
import { createProfile } from './account/createProfile';
import { deleteAccount, getAccountStatus, hasDeletionMarker } from './account/deletion';
import { createAccountDeletedError } from './account/profiles';
import { replaceFile, restorePreviousFile } from './files/attachments';
import { getFileUrl } from './files/downloads';
import { getUploadStatus, removeFile, uploadChunk } from './files/uploads';
import { registerPushToken } from './push/registerPushToken';
import { listChanges } from './records/listChanges';
import { deleteRecord, saveRecord } from './records/mutations';
import { addComment, listComments } from './sharing/comments';
import { grantAccess, revokeGrant } from './sharing/grants';
import { listShares } from './sharing/listShares';
import { listShared } from './sharing/sharedDocuments';
import { createShareLink, revokeShareLink } from './sharing/shareLinks';

function createMutationCallables([type, { saveFunction, deleteFunction }]) {
  return {
    [saveFunction]: {
      schema: saveRecordRequestSchema,
      handler: (input, context) => saveRecord(type, input, context),
    },
    [deleteFunction]: {
      schema: deleteRecordRequestSchema,
      handler: (input, context) => deleteRecord(type, input, context),
    },
  };
}

/**
 * Every callable function, by name. `isPublic` needs no ID token. `allowsDeletedAccount` lets a
 * retry of `deleteAccount` finish and succeed after a lost response.
 */
export const CALLABLES = {
  createProfile: { schema: emptyRequestSchema, handler: createProfile },
  getAccountStatus: {
    schema: accountStatusRequestSchema,
    handler: getAccountStatus,
    isPublic: true,
  },
  deleteAccount: { schema: emptyRequestSchema, handler: deleteAccount, allowsDeletedAccount: true },
  registerPushToken: { schema: pushTokenRequestSchema, handler: registerPushToken },

  ...Object.assign({}, ...Object.entries(RECORD_TYPES).map(createMutationCallables)),
  listChanges: { schema: listChangesRequestSchema, handler: listChanges },

  uploadChunk: { schema: uploadChunkRequestSchema, handler: uploadChunk },
  getUploadStatus: { schema: fileRequestSchema, handler: getUploadStatus },
  removeFile: { schema: fileRequestSchema, handler: removeFile },
  replaceFile: { schema: replaceFileRequestSchema, handler: replaceFile },
  restorePreviousFile: { schema: restoreFileRequestSchema, handler: restorePreviousFile },
  getFileUrl: { schema: fileRequestSchema, handler: getFileUrl },

  createShareLink: { schema: createLinkRequestSchema, handler: createShareLink },
  revokeShareLink: { schema: revokeLinkRequestSchema, handler: revokeShareLink },
  grantAccess: { schema: grantAccessRequestSchema, handler: grantAccess },
  revokeGrant: { schema: revokeGrantRequestSchema, handler: revokeGrant },
  listShares: { schema: documentAddressSchema, handler: listShares },
  listShared: { schema: listSharedRequestSchema, handler: listShared },
  addComment: { schema: addCommentRequestSchema, handler: addComment },
  listComments: { schema: listCommentsRequestSchema, handler: listComments },
};

/**
 * Authenticates the caller, parses `input` and runs the callable `name`. `context` is
 * `{ firestore, auth, userId, nowMs }`, where `userId` comes from a verified ID token or is null.
 */
export async function invokeCallable(name, input, context) {
  const { schema, handler, isPublic, allowsDeletedAccount } = CALLABLES[name];
  const { firestore, userId } = context;
  if (!isPublic) {
    if (!userId) {
      throw new AppError('unauthenticated', `${name} requires an ID token`);
    }
    // The ID token of a deleted user stays valid until it expires.
    if (!allowsDeletedAccount && (await hasDeletionMarker(firestore, userId))) {
      throw createAccountDeletedError(userId);
    }
  }
  return handler(parseInput(schema, input ?? {}), context);
}
