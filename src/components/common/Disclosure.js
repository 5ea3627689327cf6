import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, shadows, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A row that shows `children` below it while `isOpen`. */
export default function Disclosure({ title, icon, isOpen, onToggle, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => onToggle(!isOpen)}
        style={[styles.row, { backgroundColor: colors.card }]}
      >
        {icon && <Icon name={icon} size={20} color="accent" />}
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={sizes.iconMedium}
          color="textSecondary"
        />
      </Touchable>
      {isOpen && children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sectionGap },
  row: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.searchBarHeight,
    paddingHorizontal: spacing.rowPadding,
    paddingVertical: spacing.sm,
    borderRadius: radii.pinnedCard,
  },
  title: { flex: 1 },
});
