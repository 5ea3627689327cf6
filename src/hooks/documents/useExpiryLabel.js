import { useTranslation } from 'react-i18next';
import { getExpiryStatus } from '../../domain/expiry';
import { countDaysBetween } from '../../domain/time';
import { useFormat } from '../useFormat';
import { useCurrentDate } from '../useNow';

const DAYS_PER_YEAR = 365.25;
const MIN_DISPLAYED_YEARS = 2;

/** Returns `{ status, label }` for `expiryDate`, updated at midnight; no label without a date. */
export function useExpiryLabel(expiryDate) {
  const { t } = useTranslation();
  const format = useFormat();
  const currentDate = useCurrentDate();
  const status = getExpiryStatus(expiryDate, currentDate);

  function getLabel() {
    if (status === 'expired') {
      return t('documents.expiry.expired', { date: format.formatCompactDate(expiryDate) });
    }
    const dayCount = countDaysBetween(currentDate, expiryDate);
    if (status === 'expiring') {
      return dayCount === 0
        ? t('documents.expiry.today')
        : t('documents.expiry.daysLeft', { count: dayCount });
    }
    const yearCount = Math.floor(dayCount / DAYS_PER_YEAR);
    return yearCount >= MIN_DISPLAYED_YEARS
      ? t('documents.expiry.validYears', { count: yearCount })
      : t('documents.expiry.validDays', { count: dayCount });
  }

  return {
    status,
    isUrgent: status === 'expired' || status === 'expiring',
    label: status === 'none' ? null : getLabel(),
  };
}
