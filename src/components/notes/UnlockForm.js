import { zodResolver } from '@hookform/resolvers/zod';
import { useContext, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unlockFormSchema } from '../../domain/noteLock';
import { useUnlock } from '../../hooks/notes/useUnlock';
import { spacing } from '../../theme';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ControlledTextField from '../common/ControlledTextField';
import ErrorNotice from '../common/ErrorNotice';
import IconTile from '../common/IconTile';
import Notice from '../common/Notice';
import Rings from '../common/Rings';
import { SheetSettledContext } from '../common/sheetSettledContext';
import Text from '../common/Text';
import CountdownRing from './CountdownRing';

const RING_DIAMETERS = [70, 92];

export default function UnlockForm({ note, onUnlock, onCancel }) {
  const { t } = useTranslation();
  const unlock = useUnlock(note, onUnlock);
  const { control, formState, handleSubmit, resetField, setError, setFocus } = useForm({
    resolver: zodResolver(unlockFormSchema),
    defaultValues: { password: '' },
  });
  const isWaiting = unlock.remainingWaitMs > 0;
  const offersBiometrics = note.lockType === 'biometric' && !unlock.isBiometricKeyMissing;

  const needsPassword = useContext(SheetSettledContext) && !isWaiting && !offersBiometrics;

  useEffect(() => {
    if (needsPassword) {
      setFocus('password');
    }
  }, [needsPassword, setFocus]);

  const submitForm = handleSubmit(async ({ password }) => {
    const { status, remainingWaitMs, remainingAttemptCount } = await unlock.tryPassword(password);
    if (status !== 'wrongPassword') {
      return;
    }
    resetField('password');
    if (remainingWaitMs === 0) {
      const message = t('notes.unlock.wrongPassword', { count: remainingAttemptCount });
      setError('password', { message });
    }
  });

  return (
    <>
      {isWaiting ? (
        <CountdownRing remainingMs={unlock.remainingWaitMs} />
      ) : (
        <View style={styles.emblem}>
          <Rings diameters={RING_DIAMETERS} color="divider">
            <IconTile isRound icon="lock-closed" tone="accent" />
          </Rings>
        </View>
      )}
      <Text role="heading" variant="title" align="center" numberOfLines={2}>
        {note.title || t('notes.untitled')}
      </Text>
      {isWaiting && (
        <Notice
          tone="danger"
          title={t('notes.unlock.waitTitle')}
          message={t('notes.unlock.waitMessage')}
        />
      )}
      {unlock.isBiometricKeyMissing && !isWaiting && (
        <Notice
          tone="info"
          icon="finger-print"
          title={t('notes.biometrics.unavailableTitle')}
          message={t('notes.biometrics.unavailableMessage')}
        />
      )}
      <ErrorNotice error={unlock.error} />
      <ControlledTextField
        isSecure
        control={control}
        name="password"
        icon="key-outline"
        label={t('notes.lock.password')}
        placeholder={t('notes.unlock.placeholder')}
        helpText={t('notes.lock.warningTitle')}
        editable={!isWaiting}
        autoComplete="off"
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      {offersBiometrics && (
        <Button
          variant="tinted"
          icon="finger-print"
          label={t('notes.biometrics.use')}
          onPress={unlock.tryBiometrics}
        />
      )}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          icon={isWaiting ? 'time-outline' : undefined}
          label={
            isWaiting
              ? t('notes.unlock.waitAction', { count: Math.ceil(unlock.remainingWaitMs / 1000) })
              : t('notes.unlock.action')
          }
          disabled={isWaiting}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
          style={styles.unlockButton}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', marginTop: spacing.sm },
  unlockButton: { flexGrow: 1.4 },
});
