import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTags } from '../../domain/tags';
import { useExpiryLabel } from '../../hooks/documents/useExpiryLabel';
import { useIsRowStacked } from '../../hooks/documents/useIsRowStacked';
import { useTransferBadge } from '../../hooks/documents/useTransferBadge';
import { spacing } from '../../theme';
import Badge from '../common/Badge';
import GroupedRow from '../common/GroupedRow';
import ListRow from '../common/ListRow';
import SwipeableRow from '../common/SwipeableRow';
import Text from '../common/Text';
import DocumentTile from './DocumentTile';
import ExpiryBadge from './ExpiryBadge';

function DocumentRow({ document, isFirst, isLast, onTogglePin, onShowActions }) {
  const { t } = useTranslation();
  const isStacked = useIsRowStacked();
  const expiry = useExpiryLabel(document.expiryDate);
  const transferBadge = useTransferBadge(document);
  const typeLabel = t(`documents.types.${document.type}`);
  const tagsText = formatTags(document.tags);

  const label = [
    document.title,
    typeLabel,
    tagsText,
    expiry.isUrgent && expiry.label,
    transferBadge?.label,
    document.pinnedAt && t('common.pinned'),
  ]
    .filter(Boolean)
    .join(', ');
  const pinAction = {
    name: 'togglePin',
    label: t(document.pinnedAt ? 'common.unpin' : 'common.pin'),
    icon: document.pinnedAt ? 'bookmark' : 'bookmark-outline',
    tone: 'accent',
    onPress: () => onTogglePin(document),
  };
  const badges = (expiry.isUrgent || transferBadge) && (
    <View style={isStacked ? styles.stackedBadges : styles.trailingBadges}>
      <ExpiryBadge expiryDate={document.expiryDate} />
      {transferBadge && <Badge {...transferBadge} />}
    </View>
  );
  const subtitle = (
    <>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
        {typeLabel}
        {tagsText !== '' && ' · '}
        <Text variant="bodySmall" color="accent">
          {tagsText}
        </Text>
      </Text>
      {isStacked && badges}
    </>
  );

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <SwipeableRow recyclingKey={document.id} actions={[pinAction]}>
        {(accessibilityProps) => (
          <ListRow
            isLarge
            title={document.title}
            subtitle={subtitle}
            leading={<DocumentTile document={document} />}
            trailing={isStacked ? null : badges}
            aria-label={label}
            onPress={() => router.push(`/document/${document.id}`)}
            onLongPress={() => onShowActions(document)}
            {...accessibilityProps}
          />
        )}
      </SwipeableRow>
    </GroupedRow>
  );
}

export default memo(DocumentRow);

const styles = StyleSheet.create({
  trailingBadges: { alignItems: 'flex-end', gap: spacing.xs },
  stackedBadges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
