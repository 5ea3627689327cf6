import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TWO_COLUMN_WIDTH, useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing, TONE_TOKENS } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';

const MAX_INLINE_ACTION_LENGTH = 10;
const TONE_ICONS = {
  accent: 'information-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle',
};

/** An inline message with an optional action. Screen readers announce a `danger` notice. */
export default function Notice({
  tone = 'warning',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  isBanner = false,
  style,
  children,
}) {
  const { colors, tones } = useTheme();
  const { color } = TONE_TOKENS[tone];
  const isNarrow = useIsNarrow(MIN_TWO_COLUMN_WIDTH);
  const isActionBelow = isBanner || isNarrow || actionLabel?.length > MAX_INLINE_ACTION_LENGTH;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));
  const action = actionLabel && onAction && (
    <Button
      isSmall
      label={actionLabel}
      onPress={onAction}
      style={isActionBelow ? styles.actionBelow : styles.action}
    />
  );
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.notice,
        isBanner && styles.banner,
        { backgroundColor: tones[tone].tint },
        style,
      ]}
    >
      {isBanner ? (
        <IconTile
          isRound
          icon={icon}
          tone={tone}
          style={[styles.bannerIcon, { backgroundColor: colors.surface }]}
        />
      ) : (
        <Icon
          name={icon}
          size={sizes.iconMedium}
          color={color}
          style={action && !isActionBelow && styles.centeredIcon}
        />
      )}
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text
            variant={isBanner ? 'bodyStrong' : 'label'}
            color={isBanner ? 'textPrimary' : color}
          >
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="bodySmall" color={color}>
            {message}
          </Text>
        )}
        {children}
        {isActionBelow && action}
      </View>
      {!isActionBelow && action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  bannerIcon: { width: sizes.iconButtonSize, height: sizes.iconButtonSize },
  centeredIcon: { alignSelf: 'center' },
  texts: { flex: 1, justifyContent: 'center' },
  action: { flexGrow: 0, alignSelf: 'center', maxWidth: '45%' },
  actionBelow: { flexGrow: 0, alignSelf: 'flex-start', marginTop: spacing.md },
});
