import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import EmptyState from '../common/EmptyState';
import ScrollScreen from '../common/ScrollScreen';
import AppTheme from './AppTheme';

/** Replaces the app after a rendering `error`; `retry` mounts it again. */
export default function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  const { errorReporter } = useServices();
  useEffect(() => {
    errorReporter.report(error);
  }, [error, errorReporter]);
  return (
    <AppTheme>
      <ScrollScreen>
        <EmptyState
          icon="bandage-outline"
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
          actionIcon="refresh"
          actionLabel={t('shell.crash.retry')}
          onAction={retry}
          style={styles.state}
        />
      </ScrollScreen>
    </AppTheme>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});
