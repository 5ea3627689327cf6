import { memo } from 'react';
import { formatTags } from '../../domain/tags';
import { useExpiryLabel } from '../../hooks/documents/useExpiryLabel';
import { useTransferBadge } from '../../hooks/documents/useTransferBadge';
import DocumentRowFrame from './DocumentRowFrame';
import { EXPIRY_STATUS_STYLES } from './documentTypes';

function DocumentRow({ document, ...frameProps }) {
  const { status, label, isUrgent } = useExpiryLabel(document.expiryDate);
  const transferBadge = useTransferBadge(document);

  return (
    <DocumentRowFrame
      document={document}
      detail={formatTags(document.tags)}
      detailTextProps={{ color: 'accent' }}
      badges={[isUrgent && { label, ...EXPIRY_STATUS_STYLES[status] }, transferBadge]}
      {...frameProps}
    />
  );
}

export default memo(DocumentRow);
