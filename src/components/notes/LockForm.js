import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lockFormSchema } from '../../domain/noteLock';
import { useHasBiometrics } from '../../hooks/notes/useHasBiometrics';
import Button from '../common/Button';
import Card from '../common/Card';
import ControlledTextField from '../common/ControlledTextField';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';

const PASSWORD_PROPS = { isSecure: true, icon: 'key-outline', autoComplete: 'off' };

/** Asks for a new password twice. `onSubmit({ password, usesBiometrics })` may reject. */
export default function LockForm({ lockType, onSubmit }) {
  const { t } = useTranslation();
  const hasBiometrics = useHasBiometrics();
  const [error, setError] = useState(null);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(lockFormSchema),
    defaultValues: { password: '', confirmation: '', usesBiometrics: lockType === 'biometric' },
  });
  const { field: biometricsField } = useController({ control, name: 'usesBiometrics' });
  const usesBiometrics = Boolean(hasBiometrics) && biometricsField.value;
  const isChange = lockType !== 'none';

  const submitForm = handleSubmit(({ password }) => {
    setError(null);
    return onSubmit({ password, usesBiometrics }).catch(setError);
  });

  return (
    <>
      <Notice title={t('notes.lock.warningTitle')} message={t('notes.lock.warningMessage')} />
      <ControlledTextField
        {...PASSWORD_PROPS}
        control={control}
        name="password"
        label={t(isChange ? 'notes.lock.newPassword' : 'notes.lock.password')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <ControlledTextField
        {...PASSWORD_PROPS}
        control={control}
        name="confirmation"
        label={t('notes.lock.confirmation')}
        returnKeyType="done"
      />
      <Card>
        <SwitchRow
          icon="finger-print"
          title={t('notes.lock.biometrics')}
          subtitle={t(
            hasBiometrics === false ? 'notes.lock.biometricsMissing' : 'notes.lock.biometricsHint',
          )}
          disabled={!hasBiometrics}
          value={usesBiometrics}
          onChange={biometricsField.onChange}
        />
      </Card>
      <ErrorNotice error={error} />
      <Button
        icon="lock-closed-outline"
        label={t(isChange ? 'notes.lock.change' : 'notes.lock.title')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
