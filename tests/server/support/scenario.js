import sortBy from 'lodash/sortBy';
import { buildDocumentFields, buildItemFields, buildNoteFields } from '../../../dev/recordFields';
import { CALLABLES } from '../../../functions/src/callables';
import { DAY_MS } from '../../../src/domain/time';
import { buildChunkInput, buildFile, buildReplaceInput } from './testServer';

/**
 * Creates one user per role and a document of the owner that has everything: a file with a
 * preview from the editor, a previous file, an unattached upload, a link, grants and a comment.
 */
export async function createScenario(server) {
  const [owner, editor, viewer, revoked, unrelated] = await Promise.all(
    ['Olivia', 'Edgar', 'Vera', 'Rufus', 'Ursula'].map((name) => server.createUser(name)),
  );
  const address = await owner.addDocument(
    { docNumber: 'X1234567', tags: ['trip'], expiryDate: '2027-06-09', expiryReminderDays: 7 },
    'passport',
  );
  await owner.save('folder', 'folder-1', { name: 'Medical' });
  await owner.save('item', 'item-1', buildItemFields());
  await owner.save('note', 'note-1', buildNoteFields({ body: 'gate 14' }));
  await owner.call('registerPushToken', { token: 'push-token', timeZone: 'Europe/Lisbon' });
  const previousFile = await owner.attachFile(address, { fileId: 'previous' });

  await owner.call('grantAccess', { ...address, email: editor.email, permission: 'edit' });
  await owner.call('grantAccess', { ...address, email: viewer.email, permission: 'view' });
  await owner.call('grantAccess', { ...address, email: revoked.email, permission: 'edit' });
  const file = await editor.upload(buildFile(address, { fileId: 'current' }));
  const preview = buildFile(address, { fileId: 'preview', mimeType: 'image/jpeg' });
  await editor.upload(preview);
  await editor.call('replaceFile', buildReplaceInput(file, { previewKey: preview.fileKey }));
  const upload = await owner.upload(buildFile(address, { fileId: 'upload' }));

  const revokedUrl = await revoked.call('getFileUrl', { fileKey: file.fileKey });
  await owner.call('revokeGrant', { ...address, recipientUserId: revoked.id });
  await viewer.call('addComment', { ...address, commentId: 'comment-1', body: 'Looks fine' });
  const linkInput = { ...address, linkId: 'link-1', expiresInDays: 7 };
  const { link } = await owner.call('createShareLink', linkInput);

  const users = { anonymous: server.getClient(null), unrelated, revoked, viewer, editor, owner };
  return { users, address, file, preview, previousFile, upload, link, revokedUrl };
}

/** Returns the name of every callable, with `deleteAccount` last: it removes the Auth user. */
export function listCallableNames() {
  return sortBy(Object.keys(CALLABLES), (name) => name === 'deleteAccount');
}

/** Returns, for each callable, an input that succeeds for the owner of `scenario`. */
export function buildValidInputs({ users, address, file, previousFile, upload }) {
  const createMutation = (id) => ({ id, deviceId: 'phone-b', mutationId: 1, baseRevision: 1 });
  return {
    createProfile: {},
    getAccountStatus: { userId: address.ownerId },
    registerPushToken: { token: 'new-token', timeZone: 'Asia/Tokyo' },
    saveFolder: { ...createMutation('folder-1'), changes: { name: 'Changed' } },
    saveDocument: { ...createMutation('passport'), changes: buildDocumentFields({ notes: 'x' }) },
    saveItem: { ...createMutation('item-1'), changes: buildItemFields({ title: 'Changed' }) },
    saveNote: { ...createMutation('note-1'), changes: buildNoteFields({ body: 'Changed' }) },
    deleteFolder: createMutation('folder-1'),
    deleteDocument: createMutation('passport'),
    deleteItem: createMutation('item-1'),
    deleteNote: createMutation('note-1'),
    listChanges: { cursor: 0 },
    uploadChunk: buildChunkInput(buildFile(address, { fileId: 'new' })),
    getUploadStatus: { fileKey: upload.fileKey },
    removeFile: { fileKey: upload.fileKey },
    replaceFile: buildReplaceInput(upload),
    restorePreviousFile: { documentId: address.documentId, fileKey: previousFile.fileKey },
    getFileUrl: { fileKey: file.fileKey },
    createShareLink: { ...address, linkId: 'link-2', expiresInDays: 1 },
    revokeShareLink: { ...address, linkId: 'link-1' },
    grantAccess: { ...address, email: users.unrelated.email, permission: 'edit' },
    revokeGrant: { ...address, recipientUserId: users.viewer.id },
    listShares: address,
    listShared: { cursor: null },
    addComment: { ...address, commentId: 'comment-2', body: 'Thanks' },
    listComments: { ...address, cursor: null },
    deleteAccount: {},
  };
}

/** Extends the scenario so that every collection has a document. The clock advances one day. */
export async function populateAllCollections(server, { users }) {
  await users.owner.remove('item', 'deleted-item');
  await users.unrelated.call('deleteAccount');
  server.nowMs += DAY_MS;
  await server.runJob('sendExpiryBackups');
}
