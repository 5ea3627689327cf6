import { useExpiryLabel } from '../../hooks/documents/useExpiryLabel';
import Badge from '../common/Badge';
import { EXPIRY_STATUS_STYLES } from './documentTypes';

/** Red when expired and amber within 30 days. Green appears only with `isValidShown`. */
export default function ExpiryBadge({ expiryDate, isValidShown = false }) {
  const { status, isUrgent, label } = useExpiryLabel(expiryDate);
  const isShown = isUrgent || (isValidShown && status === 'valid');
  return isShown ? <Badge label={label} {...EXPIRY_STATUS_STYLES[status]} /> : null;
}
