import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import EmptyState from './EmptyState';

export default function NotFoundState({ title, message }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="compass-outline"
      title={title ?? t('common.notFound.title')}
      message={message ?? t('common.notFound.message')}
      actionLabel={t('common.goBack')}
      onAction={goBack}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});
