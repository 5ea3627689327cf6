import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { sizes, spacing } from '../../theme';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';
import Text from './Text';

/** The header of a pushed screen: Back (Close when `isModal`), the title, then `children`. */
export default function StackHeader({ title, isModal = false, isLarge = false, children }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <HeaderBar style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={goBack}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={isLarge ? 'title' : 'heading'}
            align={isLarge ? 'left' : 'center'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: sizes.iconButtonSize,
  },
});
