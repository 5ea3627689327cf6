import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { reportPermanentError } from '../../services/errorReporting';
import { sizes, spacing } from '../../theme';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Text from '../common/Text';

export default function SignInActions() {
  const { t } = useTranslation();
  const { session, errorReporter } = useServices();
  const hasExpired = useSession((state) => state.hasExpired);
  const signIn = useMutation({
    mutationFn: () => session.signIn(),
    gcTime: 0,
    onError: (error) => reportPermanentError(errorReporter, error),
  });
  return (
    <View style={styles.actions}>
      {signIn.isError && <Notice tone="danger" title={t('signIn.failed')} />}
      {hasExpired && !signIn.isError && (
        <Notice tone="info" title={t('signIn.expiredTitle')} message={t('signIn.expiredMessage')} />
      )}
      <Button
        icon="logo-google"
        label={t('signIn.continueWithGoogle')}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      <View style={styles.note}>
        <Icon name="lock-closed-outline" size={sizes.iconSmall} color="textSecondary" />
        <Text variant="bodySmall" color="textSecondary" style={styles.noteText}>
          {t('signIn.privacyNote')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.rowPadding, paddingHorizontal: spacing.xxl },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.chipGap,
  },
  noteText: { flexShrink: 1 },
});
