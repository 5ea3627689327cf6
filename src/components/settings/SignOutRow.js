import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnsyncedCounts } from '../../hooks/settings/useUnsyncedCounts';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import ConfirmDialog from '../common/ConfirmDialog';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';

export default function SignOutRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.signOut' });
  const { session } = useServices();
  const { showErrorToast } = useToast();
  const { changeCount, fileCount } = useUnsyncedCounts();
  const [isConfirming, setIsConfirming] = useState(false);
  const warnings = [
    changeCount > 0 && t('unsyncedChanges', { count: changeCount }),
    fileCount > 0 && t('unuploadedFiles', { count: fileCount }),
  ].filter(Boolean);
  const hasUnsyncedData = warnings.length > 0;

  function signOut() {
    setIsConfirming(false);
    session.signOut().catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('title')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive={hasUnsyncedData}
        icon="log-out-outline"
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t(hasUnsyncedData ? 'confirmAnyway' : 'title')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      >
        {hasUnsyncedData && (
          <Notice
            tone="danger"
            title={warnings.join('\n')}
            message={t('lossMessage')}
            style={styles.notice}
          />
        )}
      </ConfirmDialog>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs },
});
