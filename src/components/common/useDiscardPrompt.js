import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

/**
 * Asks before the screen is removed while `isDirty`. Render `discardPrompt`, and call
 * `allowLeaving()` before navigating away after a save. While `isSaving` the screen stays, because
 * the changes can no longer be discarded and the save may still fail.
 */
export function useDiscardPrompt(isDirty, { isSaving = false, onDiscard } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty || isSaving, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (!isSaving) {
      setBlockedAction(data.action);
    }
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  const discardPrompt = (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      isDestructive
      icon="create-outline"
      title={t('common.discardPrompt.title')}
      message={t('common.discardPrompt.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.discardPrompt.keepEditing')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardPrompt, allowLeaving };
}
