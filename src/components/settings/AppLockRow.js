import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';

export default function AppLockRow() {
  const { t } = useTranslation();
  const { appLock } = useServices();
  const { showErrorToast } = useToast();
  const isEnabled = useSettings((settings) => settings.appLock);
  const [status, setStatus] = useState('idle');

  async function changeAppLock(shouldEnable) {
    setStatus('authenticating');
    try {
      await appLock.setEnabled(shouldEnable);
      setStatus('idle');
    } catch (error) {
      if (error.code === 'screen-lock-missing') {
        setStatus('screenLockMissing');
      } else {
        setStatus('idle');
        showErrorToast(error);
      }
    }
  }

  return (
    <>
      <SwitchRow
        icon="finger-print-outline"
        title={t('settings.appLock.title')}
        subtitle={t('settings.appLock.subtitle')}
        value={isEnabled}
        disabled={status === 'authenticating'}
        onChange={changeAppLock}
      />
      {status === 'screenLockMissing' && (
        <Notice
          title={t('settings.appLock.screenLockMissingTitle')}
          message={t('errors.screen-lock-missing')}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
});
