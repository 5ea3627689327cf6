import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../hooks/useToast';
import { getTheme, radii, shadows, sizes, spacing, TRANSITION_DURATION_MS } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import ThemeScope from './ThemeScope';

export default function Toast({ message, isError = false, onUndo, onDismiss }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  useAnnouncement(message);

  async function undoAction() {
    onDismiss();
    try {
      await onUndo();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <ThemeScope isDark>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
        style={[styles.toast, !onUndo && styles.passive]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          color={isError ? 'danger' : 'success'}
        />
        <Text numberOfLines={4} style={styles.message}>
          {message}
        </Text>
        {onUndo && <Button isSmall variant="text" label={t('common.undo')} onPress={undoAction} />}
      </Animated.View>
    </ThemeScope>
  );
}

const darkColors = getTheme({ isDark: true }).colors;

const styles = StyleSheet.create({
  toast: {
    ...shadows.fab,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.buttonHeight,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: darkColors.outline,
    borderRadius: radii.pinnedCard,
    backgroundColor: darkColors.surfaceMuted,
  },
  passive: { paddingRight: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.md },
});
