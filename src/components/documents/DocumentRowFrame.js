import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPinnedAt } from '../../domain/documentList';
import { useTogglePin } from '../../hooks/documents/useTogglePin';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme';
import Badge from '../common/Badge';
import GroupedRow from '../common/GroupedRow';
import ListRow from '../common/ListRow';
import SwipeableRow from '../common/SwipeableRow';
import Text from '../common/Text';
import DocumentTile from './DocumentTile';

/**
 * The list row of an own or shared document. `detail` follows the type in the subtitle, and
 * `badges` holds Badge props, of which the absent ones are skipped.
 */
export default function DocumentRowFrame({
  document,
  detail,
  detailTextProps,
  badges,
  isFirst,
  isLast,
  onShowActions,
}) {
  const { t } = useTranslation();
  const togglePin = useTogglePin();
  const isStacked = useIsNarrow();
  const isPinned = getPinnedAt(document) !== null;
  const typeLabel = t(`documents.types.${document.type}`);
  const shownBadges = badges.filter(Boolean);

  const spokenParts = [
    document.title,
    typeLabel,
    detail,
    ...shownBadges.map(({ label }) => label),
    isPinned && t('common.pinned'),
  ];
  const pinAction = {
    name: 'togglePin',
    label: t(isPinned ? 'common.unpin' : 'common.pin'),
    icon: isPinned ? 'bookmark' : 'bookmark-outline',
    tone: 'accent',
    onPress: () => togglePin(document),
  };
  const badgeGroup = shownBadges.length > 0 && (
    <View style={isStacked ? styles.stackedBadges : styles.trailingBadges}>
      {shownBadges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
  const subtitle = (
    <>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={isStacked ? 2 : 1}>
        {detail ? `${typeLabel} · ` : typeLabel}
        <Text variant="bodySmall" {...detailTextProps}>
          {detail}
        </Text>
      </Text>
      {isStacked && badgeGroup}
    </>
  );

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <SwipeableRow recyclingKey={document.id} actions={[pinAction]}>
        {(accessibilityProps) => (
          <ListRow
            isLarge
            testID="document-row"
            title={document.title}
            subtitle={subtitle}
            leading={<DocumentTile document={document} />}
            trailing={!isStacked && badgeGroup}
            aria-label={spokenParts.filter(Boolean).join(', ')}
            onPress={() => router.navigate(`/document/${document.id}`)}
            onLongPress={() => onShowActions(document)}
            {...accessibilityProps}
          />
        )}
      </SwipeableRow>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  trailingBadges: { alignItems: 'flex-end', gap: spacing.xs },
  stackedBadges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
