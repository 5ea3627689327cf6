import memoize from 'lodash/memoize';
import { addDays } from './time';

export const EXPIRY_STATUSES = ['valid', 'expiring', 'expired', 'none'];
export const EXPIRING_WINDOW_DAYS = 30;

// Lists classify thousands of documents against one `currentDate`.
const getLastExpiringDate = memoize((currentDate) => addDays(currentDate, EXPIRING_WINDOW_DAYS));

/** Returns one of `EXPIRY_STATUSES`. Both dates are `YYYY-MM-DD`; `expiryDate` may be absent. */
export function getExpiryStatus(expiryDate, currentDate) {
  if (!expiryDate) {
    return 'none';
  }
  if (expiryDate < currentDate) {
    return 'expired';
  }
  return expiryDate <= getLastExpiringDate(currentDate) ? 'expiring' : 'valid';
}
