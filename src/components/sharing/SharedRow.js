import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useExpiryLabel } from '../../hooks/documents/useExpiryLabel';
import { useTransferBadge } from '../../hooks/documents/useTransferBadge';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentDate } from '../../hooks/useNow';
import DocumentRowFrame from '../documents/DocumentRowFrame';
import { EXPIRY_STATUS_STYLES } from '../documents/documentTypes';
import { PERMISSION_STYLES } from './permissions';

function SharedRow({ document, ...frameProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const currentDate = useCurrentDate();
  const expiry = useExpiryLabel(document.expiryDate);
  const transferBadge = useTransferBadge(document);
  const { permission, commentCount, expiryDate, updatedAt } = document;
  const permissionLabel = t(`sharing.permissions.${permission}`);

  function getDetail() {
    if (expiry.isUrgent) {
      return expiry.label;
    }
    if (commentCount > 0) {
      return t('sharing.commentCount', { count: commentCount });
    }
    if (!expiryDate) {
      return format.formatInstantDate(updatedAt);
    }
    // A full date does not fit beside the badge, and a later year says enough.
    const expiryYear = expiryDate.slice(0, 4);
    const date = currentDate.startsWith(expiryYear)
      ? format.formatCompactDate(expiryDate)
      : expiryYear;
    return t('sharing.expires', { date });
  }

  return (
    <DocumentRowFrame
      document={document}
      detail={getDetail()}
      detailTextProps={
        expiry.isUrgent
          ? { variant: 'label', color: EXPIRY_STATUS_STYLES[expiry.status].tone }
          : { color: 'textSecondary' }
      }
      badges={[{ label: permissionLabel, ...PERMISSION_STYLES[permission] }, transferBadge]}
      {...frameProps}
    />
  );
}

export default memo(SharedRow);
