import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFileState } from '../../hooks/files/useFileState';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import { getMissingFileText } from './getMissingFileText';

const STATE_STYLES = {
  available: { icon: 'checkmark-circle', color: 'success' },
  downloading: { icon: 'arrow-down-circle', color: 'info' },
  previous: { icon: 'time', color: 'warning' },
  missing: { icon: 'cloud-offline', color: 'warning' },
};

/** Whether the file of `document` is on this phone. `variant` 'card' is a pill for a gradient. */
export default function FileStateLabel({ document, variant = 'inline' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, progress, reason, hasPreviousVersion } = useFileState(document);
  if (status === 'checking') {
    return null;
  }
  const state = hasPreviousVersion ? 'previous' : status;
  const isCard = variant === 'card';
  const color = isCard ? 'onGradient' : STATE_STYLES[state].color;
  const values = { percent: Math.round(progress * 100), context: reason };
  const description = [
    t(`files.state.inline.${state}`, values),
    reason && getMissingFileText(reason),
  ];
  return (
    <View
      style={[styles.label, isCard && [styles.pill, { backgroundColor: colors.gradientShade }]]}
    >
      <Icon name={STATE_STYLES[state].icon} size={sizes.iconSmall} color={color} />
      <Text
        variant={isCard ? 'badge' : 'caption'}
        color={color}
        numberOfLines={isCard ? 1 : undefined}
        accessibilityLabel={description.filter(Boolean).join('. ')}
        style={styles.text}
      >
        {t(`files.state.${variant}.${state}`, values)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pill: { minHeight: sizes.badgeHeight, paddingHorizontal: spacing.sm, borderRadius: radii.pill },
  text: { flexShrink: 1 },
});
