import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Button from '../../src/components/common/Button';
import ErrorNotice from '../../src/components/common/ErrorNotice';
import FormScreen from '../../src/components/common/FormScreen';
import Notice from '../../src/components/common/Notice';
import StackHeader from '../../src/components/common/StackHeader';
import TextField from '../../src/components/common/TextField';
import TopicList from '../../src/components/settings/TopicList';
import { useAccountDeletion } from '../../src/hooks/settings/useAccountDeletion';
import { useServices } from '../../src/hooks/useServices';

const CONFIRMATION_WORD = 'DELETE';
const CONSEQUENCES = [
  { name: 'data', icon: 'trash-outline', tone: 'danger' },
  { name: 'sharing', icon: 'people-outline', tone: 'info' },
  { name: 'devices', icon: 'phone-portrait-outline', tone: 'neutral' },
];

export default function DeleteAccountScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deleteAccount' });
  const { user } = useServices();
  const deletion = useAccountDeletion();
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim() === CONFIRMATION_WORD;

  function deleteAccount() {
    Keyboard.dismiss();
    deletion.mutate();
  }

  const footer = (
    <>
      <ErrorNotice
        error={deletion.error}
        onRetry={isConfirmed ? deleteAccount : undefined}
        style={styles.error}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('title')}
        disabled={!isConfirmed}
        isLoading={deletion.isPending}
        onPress={deleteAccount}
      />
    </>
  );
  return (
    <FormScreen header={<StackHeader title={t('header')} />} footer={footer}>
      <Notice
        isBanner
        tone="danger"
        icon="warning-outline"
        title={t('warningTitle')}
        message={t('warningMessage', { email: user.email })}
      />
      <TopicList keyPrefix="settings.deleteAccount.consequences" topics={CONSEQUENCES} />
      <TextField
        label={t('confirmationLabel', { word: CONFIRMATION_WORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  error: { width: '100%' },
});
