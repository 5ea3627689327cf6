import { useTranslation } from 'react-i18next';
import { getPinnedAt } from '../../domain/documentList';
import { useTogglePin } from '../../hooks/documents/useTogglePin';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

export default function PinButton({ document }) {
  const { t } = useTranslation();
  const togglePin = useTogglePin();
  const isCompact = useIsNarrow();
  const isPinned = getPinnedAt(document) !== null;
  const icon = isPinned ? 'bookmark' : 'bookmark-outline';
  const actionLabel = t(isPinned ? 'documents.detail.unpin' : 'common.pin');
  const onPress = () => togglePin(document);

  if (isCompact) {
    return (
      <IconButton
        icon={icon}
        label={actionLabel}
        variant={isPinned ? 'tinted' : 'card'}
        onPress={onPress}
      />
    );
  }
  return (
    <Button
      isSmall
      icon={icon}
      variant={isPinned ? 'tinted' : 'secondary'}
      label={t(isPinned ? 'common.pinned' : 'common.pin')}
      aria-label={actionLabel}
      onPress={onPress}
    />
  );
}
