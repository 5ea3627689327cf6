import { useExpiryLabel } from '../../hooks/documents/useExpiryLabel';
import Badge from '../common/Badge';
import { EXPIRY_STATUS_STYLES } from './documentTypes';

/** Red when expired, amber within 30 days, green beyond that and absent without a date. */
export default function ExpiryBadge({ expiryDate }) {
  const { status, label } = useExpiryLabel(expiryDate);
  return label && <Badge label={label} {...EXPIRY_STATUS_STYLES[status]} />;
}
