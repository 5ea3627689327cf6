import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import ActionSheet from '../common/ActionSheet';
import ConfirmDialog from '../common/ConfirmDialog';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';
import LockForm from './LockForm';

/** The padlock button of an open note, with its prompts to set, change and remove the lock. */
export default function LockControl({ editor, lockType }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast, showErrorToast } = useToast();
  const [prompt, setPrompt] = useState(null);
  const isLocked = lockType !== 'none';
  const closePrompt = (name) => setPrompt((current) => (current === name ? null : current));

  const openFirstPrompt = () => setPrompt(isLocked ? 'options' : 'password');

  async function setLock(options) {
    await editor.setLock(options);
    closePrompt('password');
    haptics.playSuccess();
    showToast(t(isLocked ? 'notes.lock.changedToast' : 'notes.lock.lockedToast'));
  }

  function removeLock() {
    closePrompt('removal');
    editor.removeLock().then(() => showToast(t('notes.lock.removedToast')), showErrorToast);
  }

  const lockActions = [
    { label: t('notes.lock.lockNow'), icon: 'lock-closed-outline', onPress: editor.suspend },
    { label: t('notes.lock.change'), icon: 'key-outline', onPress: () => setPrompt('password') },
    {
      label: t('notes.lock.remove'),
      icon: 'lock-open-outline',
      isDestructive: true,
      onPress: () => setPrompt('removal'),
    },
  ];

  return (
    <>
      <IconButton
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        variant={isLocked ? 'tinted' : 'card'}
        label={t(isLocked ? 'notes.lock.options' : 'notes.lock.add')}
        onPress={openFirstPrompt}
      />
      <ActionSheet
        isOpen={prompt === 'options'}
        title={t('notes.lock.options')}
        subtitle={t(
          lockType === 'biometric' ? 'notes.lock.withBiometrics' : 'notes.lock.withPassword',
        )}
        actions={lockActions}
        onClose={() => closePrompt('options')}
      />
      <Sheet
        isOpen={prompt === 'password'}
        title={t(isLocked ? 'notes.lock.changeTitle' : 'notes.lock.add')}
        onClose={() => closePrompt('password')}
      >
        <LockForm lockType={lockType} onSubmit={setLock} />
      </Sheet>
      <ConfirmDialog
        isOpen={prompt === 'removal'}
        isDestructive
        icon="lock-open-outline"
        title={t('notes.lock.removeTitle')}
        message={t('notes.lock.removeMessage')}
        confirmLabel={t('notes.lock.remove')}
        onConfirm={removeLock}
        onCancel={() => closePrompt('removal')}
      />
    </>
  );
}
