import { StyleSheet, View } from 'react-native';
import { MIN_TWO_COLUMN_WIDTH, useIsNarrow } from '../../hooks/useIsNarrow';
import { sizes, spacing } from '../../theme';
import Divider from './Divider';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

function getDividerInset(hasTile, isLarge) {
  const tileSize = isLarge ? sizes.tileSize : sizes.smallTileSize;
  return spacing.rowPadding + (hasTile ? tileSize + spacing.md : 0);
}

/**
 * A row with a tile, a title, a subtitle and accessories. With `isTrailingInteractive`, `trailing`
 * is a sibling of the pressable area, since screen readers cannot reach nested controls.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  value,
  trailing,
  isTrailingInteractive = false,
  hasChevron = false,
  hasDivider = false,
  isLarge = false,
  isDestructive = false,
  titleLines = 2,
  style,
  ...touchableProps
}) {
  const isPressable = Boolean(touchableProps.onPress || touchableProps.onLongPress);
  const isStacked = useIsNarrow(MIN_TWO_COLUMN_WIDTH);
  const hasValue = value !== undefined;
  const Container = isPressable ? Touchable : View;
  const tile =
    leading ??
    (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} isSmall={!isLarge} />);
  return (
    <View>
      {hasDivider && <Divider inset={getDividerInset(Boolean(tile), isLarge)} />}
      <View style={[styles.row, isStacked && styles.wrapping]}>
        <Container
          {...(isPressable && { feedback: 'highlight', ...touchableProps })}
          style={[
            styles.content,
            isLarge && styles.large,
            isTrailingInteractive && styles.beforeControl,
            isStacked && styles.wideContent,
            style,
          ]}
        >
          {tile}
          <View style={styles.texts}>
            <Text
              variant="bodyStrong"
              color={isDestructive ? 'danger' : 'textPrimary'}
              numberOfLines={isStacked && titleLines > 0 ? titleLines + 1 : titleLines}
            >
              {title}
            </Text>
            {typeof subtitle === 'string'
              ? subtitle !== '' && (
                  <Text variant="bodySmall" color="textSecondary">
                    {subtitle}
                  </Text>
                )
              : subtitle}
            {hasValue && isStacked && <Text color="textSecondary">{value}</Text>}
          </View>
          {hasValue && !isStacked && (
            <Text color="textSecondary" align="right" style={styles.value}>
              {value}
            </Text>
          )}
          {!isTrailingInteractive && trailing}
          {hasChevron && (
            <Icon
              name="chevron-forward"
              size={sizes.iconMedium}
              color="textSecondary"
              style={styles.chevron}
            />
          )}
        </Container>
        {isTrailingInteractive && <View style={styles.control}>{trailing}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  // Leaves room for an icon button; a wider control wraps to the next line.
  wideContent: { minWidth: '75%' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.settingsRowHeight,
    paddingHorizontal: spacing.rowPadding,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: sizes.listRowHeight },
  beforeControl: { paddingRight: spacing.xs },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  chevron: { marginLeft: -spacing.sm },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    paddingVertical: spacing.chipGap,
  },
});
