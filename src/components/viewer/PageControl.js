import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

/** Has the same height before and after the file opens, so that the page does not move. */
export default function PageControl({ pageNumber, pageCount, isEnabled, onTurn, onRotate }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <View style={styles.center}>
        {pageCount > 1 ? (
          <>
            <IconButton
              icon="chevron-back"
              label={t('viewer.previousPage')}
              variant="plain"
              disabled={!isEnabled || pageNumber === 1}
              onPress={() => onTurn(-1)}
            />
            <Text variant="label" align="center" aria-live="polite" style={styles.label}>
              {t('viewer.page', { pageNumber, pageCount })}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t('viewer.nextPage')}
              variant="plain"
              disabled={!isEnabled || pageNumber === pageCount}
              onPress={() => onTurn(1)}
            />
          </>
        ) : (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {isEnabled ? t('viewer.zoomHint') : ''}
          </Text>
        )}
      </View>
      <IconButton
        icon="refresh"
        label={t('viewer.rotate')}
        variant="muted"
        disabled={!isEnabled}
        onPress={onRotate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.screenGutter + sizes.iconButtonSize,
    paddingRight: spacing.screenGutter,
  },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1 },
});
