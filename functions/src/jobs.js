import { purgeDeletedAccounts } from './account/purge';
import { removeExpiredData } from './cleanup/removeExpiredData';
import { sendExpiryBackups } from './push/sendExpiryBackups';

/**
 * Every scheduled function, by name. A handler takes `{ firestore, auth, nowMs }`, and the next
 * run continues whatever an interrupted one left.
 */
export const JOBS = {
  sendExpiryBackups: { schedule: '15 * * * *', handler: sendExpiryBackups },
  purgeDeletedAccounts: { schedule: '30 * * * *', handler: purgeDeletedAccounts },
  removeExpiredData: { schedule: '45 * * * *', handler: removeExpiredData },
};
