import { LIMITS } from '../../../domain/limits';

const MEBIBYTE = 1024 * 1024;

export default {
  unknown: 'Something went wrong. Please try again.',
  offline: 'You’re offline. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unavailable: 'Valise can’t be reached right now. Try again in a moment.',
  unauthenticated: 'We couldn’t confirm it’s you. Try again, or sign in again.',
  'permission-denied': 'You don’t have permission to do that.',
  'not-found': 'This is no longer available.',
  'invalid-input': 'Something you entered isn’t valid. Check it and try again.',
  'rate-limited': 'That’s too many tries for now. Try again in an hour.',
  'account-deleted': 'This account has been deleted.',
  conflict: 'This was changed on another phone. Check it and try again.',
  'storage-full': 'This phone is out of space. Free some up and try again.',
  'storage-failed': 'Valise couldn’t use this phone’s storage. Please try again.',
  'storage-corrupt':
    'What’s saved on this phone is damaged. Sign out and in again to get a fresh copy.',
  'signed-out': 'You’ve been signed out.',
  'profile-missing': 'Your account isn’t set up yet. Sign out and sign in again.',
  'limit-exceeded_documentLinkCount':
    'A document can have up to {{maximum, number}} active links. Revoke one first.',
  'newer-format': 'This was saved by a newer version of Valise. Update the app to open it.',
  'unsupported-file': 'Unsupported file',
  'limit-exceeded': 'That’s more than Valise can hold.',
  'limit-exceeded_fileBytes': `A file can be up to ${LIMITS.fileBytes / MEBIBYTE} MB.`,
  'limit-exceeded_imagePixels': `A photo can be up to ${LIMITS.imagePixels / 1e6} megapixels.`,
  'limit-exceeded_accountRecordCount':
    'Your account holds {{maximum, number}} documents, tasks and notes, which is the limit. Delete some to add more.',
  'limit-exceeded_accountFileBytes': `Your account has reached its ${LIMITS.accountFileBytes / MEBIBYTE / 1024} GB of files. Delete some documents to add more.`,
  'limit-exceeded_documentGrantCount':
    'A document can be shared with up to {{maximum, number}} people.',
  'limit-exceeded_documentCommentCount': 'A document can have up to {{maximum, number}} comments.',
  'rate-limited_hourlyEmailLookupCount':
    'You can look up {{maximum}} e-mail addresses an hour. Try again later.',
  'rate-limited_hourlyCommentCount': 'You can post {{maximum}} comments an hour. Try again later.',
};
