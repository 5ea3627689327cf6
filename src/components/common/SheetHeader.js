import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import IconButton from './IconButton';
import Text from './Text';

export default function SheetHeader({ title, subtitle, leading, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <View style={styles.row}>
        {leading}
        <View style={[styles.texts, !leading && styles.insetTexts]}>
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={3}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenGutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1 },
  insetTexts: { paddingLeft: spacing.xs },
});
