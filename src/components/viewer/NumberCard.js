import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { getExpiryStatus } from '../../domain/expiry';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentDate } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing, typography } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const NUMBER_VARIANTS = ['numberLarge', 'display', 'title'];
// The width of a bold capital or digit of Work Sans, relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.67;
const RESERVED_WIDTH = 2 * spacing.screenGutter + spacing.xxl + 2 * spacing.lg + sizes.fabSize;

/** Returns the largest text style in which `number` fits on one line; a longer number wraps. */
function chooseVariant(number, { width, fontScale }) {
  const maxFontSize =
    (width - RESERVED_WIDTH) / (number.length * CHARACTER_WIDTH_RATIO * fontScale);
  return NUMBER_VARIANTS.find((name) => typography[name].fontSize <= maxFontSize) ?? 'heading';
}

export default function NumberCard({ number, expiryDate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const copyText = useCopyText();
  const windowDimensions = useWindowDimensions();
  const isExpired = getExpiryStatus(expiryDate, useCurrentDate()) === 'expired';

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.text}>
        <Text variant="overline" color="textSecondary">
          {t('viewer.number')}
        </Text>
        <Text variant={chooseVariant(number, windowDimensions)}>{number}</Text>
        {expiryDate && (
          <Text variant="bodySmall" color={isExpired ? 'danger' : 'textSecondary'}>
            {t(isExpired ? 'viewer.expired' : 'viewer.expires', {
              date: format.formatDate(expiryDate),
            })}
          </Text>
        )}
      </View>
      <Touchable
        aria-label={t('viewer.copyNumber')}
        onPress={() => copyText(number, t('viewer.copied'))}
        style={[styles.copyButton, { backgroundColor: colors.primary }]}
      >
        <Icon name="copy-outline" color="onPrimary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingLeft: spacing.xxl,
    borderRadius: radii.hero,
  },
  text: { flex: 1 },
  copyButton: {
    width: sizes.fabSize,
    height: sizes.fabSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
