import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { invokeCallable } from './callables';
import { toHttpsError } from './common/httpsErrors';
import { handleDownloadRequest } from './files/downloads';
import { JOBS } from './jobs';
import { handlePublicPageRequest } from './publicPage/handleRequest';

initializeApp();

// A request can hold a few copies of a 20 MB file, so fewer of them share an instance.
const FILE_OPTIONS = { memory: '1GiB', concurrency: 10 };

function createContext(userId = null) {
  return { firestore: getFirestore(), auth: getAuth(), userId, nowMs: Date.now() };
}

function defineCallable(name, options = {}) {
  return onCall({ memory: '512MiB', ...options }, async (request) => {
    try {
      return await invokeCallable(name, request.data, createContext(request.auth?.uid));
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

function defineJob(name) {
  const { schedule, handler } = JOBS[name];
  return onSchedule({ schedule, memory: '512MiB', timeoutSeconds: 540 }, () =>
    handler(createContext()),
  );
}

export const createProfile = defineCallable('createProfile');
export const getAccountStatus = defineCallable('getAccountStatus');
export const deleteAccount = defineCallable('deleteAccount');
export const registerPushToken = defineCallable('registerPushToken');

export const saveFolder = defineCallable('saveFolder');
export const deleteFolder = defineCallable('deleteFolder');
export const saveDocument = defineCallable('saveDocument');
export const deleteDocument = defineCallable('deleteDocument');
export const saveItem = defineCallable('saveItem');
export const deleteItem = defineCallable('deleteItem');
export const saveNote = defineCallable('saveNote');
export const deleteNote = defineCallable('deleteNote');
export const listChanges = defineCallable('listChanges');

export const uploadChunk = defineCallable('uploadChunk');
export const getUploadStatus = defineCallable('getUploadStatus');
export const removeFile = defineCallable('removeFile');
export const replaceFile = defineCallable('replaceFile', FILE_OPTIONS);
export const restorePreviousFile = defineCallable('restorePreviousFile');
export const getFileUrl = defineCallable('getFileUrl');

export const createShareLink = defineCallable('createShareLink');
export const revokeShareLink = defineCallable('revokeShareLink');
export const grantAccess = defineCallable('grantAccess');
export const revokeGrant = defineCallable('revokeGrant');
export const listShares = defineCallable('listShares');
export const listShared = defineCallable('listShared');
export const addComment = defineCallable('addComment');
export const listComments = defineCallable('listComments');

// The URL is the only credential and no cookie is involved, so any origin may request it.
export const downloadFile = onRequest({ ...FILE_OPTIONS, cors: true }, (request, response) =>
  handleDownloadRequest(request, response, createContext()),
);

// The function's name is the first segment of a public link: /s/<token>.
export const s = onRequest(FILE_OPTIONS, (request, response) =>
  handlePublicPageRequest(request, response, createContext()),
);

export const sendExpiryBackups = defineJob('sendExpiryBackups');
export const purgeDeletedAccounts = defineJob('purgeDeletedAccounts');
export const removeExpiredData = defineJob('removeExpiredData');
