import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing, TRANSITION_DURATION_MS } from '../../theme';
import Button from './Button';
import ButtonRow from './ButtonRow';
import IconTile from './IconTile';
import Overlay from './Overlay';
import Text from './Text';

export default function ConfirmDialog({
  isOpen,
  title,
  message,
  isDestructive = false,
  icon = isDestructive ? 'trash-outline' : 'help-circle-outline',
  confirmLabel,
  cancelLabel,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay label={title} onClose={onCancel}>
      <View style={styles.container}>
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.divider }]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <IconTile
              isRound
              icon={icon}
              tone={isDestructive ? 'danger' : 'accent'}
              style={styles.icon}
            />
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            {children}
            {Boolean(message) && (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            )}
          </ScrollView>
          <ButtonRow style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onCancel()}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={() => onConfirm()}
            />
          </ButtonRow>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    borderWidth: 1,
    maxHeight: '88%',
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.xxl },
  icon: { alignSelf: 'center', width: 56, height: 56, marginBottom: spacing.xs },
  buttons: { padding: spacing.xl },
});
