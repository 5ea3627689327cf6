import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Button from './Button';
import ErrorNotice from './ErrorNotice';

/** The Save button of a form, below the `error` of its last attempt. */
export default function SaveFooter({ error, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <ErrorNotice title={t('common.saveFailed')} error={error} />
      <Button {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: spacing.sm },
});
