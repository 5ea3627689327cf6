import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, shadows, sizes, spacing } from '../../theme';
import BareTextInput from './BareTextInput';
import Divider from './Divider';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';

export default function SearchBar({
  value,
  onChangeText,
  placeholder,
  onFilterPress,
  filterCount = 0,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasFilters = filterCount > 0;
  return (
    <View style={[styles.bar, { backgroundColor: colors.card }]}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <BareTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          iconSize={sizes.iconMedium}
          color="textSecondary"
          label={t('common.search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
      {onFilterPress && (
        <>
          <Divider isVertical style={styles.divider} />
          <View>
            <IconButton
              variant="plain"
              icon="options-outline"
              color={hasFilters ? 'accent' : 'textPrimary'}
              label={t(hasFilters ? 'common.search.filterWithCount' : 'common.search.filter', {
                count: filterCount,
              })}
              onPress={onFilterPress}
            />
            {hasFilters && (
              <View aria-hidden style={[styles.count, { backgroundColor: colors.accent }]}>
                <Text variant="badge" color="onPrimary" allowFontScaling={false}>
                  {filterCount}
                </Text>
              </View>
            )}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.searchBarHeight,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
  },
  input: { flex: 1, minHeight: sizes.searchBarHeight, paddingHorizontal: 10, fontSize: 15 },
  divider: { marginVertical: spacing.md, marginRight: spacing.xs },
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
