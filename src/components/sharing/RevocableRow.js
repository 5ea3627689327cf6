import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import ListRow from '../common/ListRow';

/** A ListRow whose Revoke button runs `mutation` with `input`, and shows its failure beneath. */
export default function RevocableRow({ mutation, input, revokeLabel, ...rowProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const revokeAccess = () => mutation.mutate(input);

  return (
    <>
      <ListRow
        {...rowProps}
        isTrailingInteractive
        trailing={
          <Button
            isSmall
            variant="dangerText"
            label={t('sharing.sheet.revoke')}
            aria-label={revokeLabel}
            isLoading={mutation.isPending}
            disabled={!isOnline}
            onPress={revokeAccess}
          />
        }
      />
      {mutation.error && (
        <View style={styles.error}>
          <ErrorNotice
            title={t('sharing.sheet.revokeFailedTitle')}
            error={mutation.error}
            onRetry={revokeAccess}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
