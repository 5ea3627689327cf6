import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from '../common/Text';

/** One labelled value of the detail grid; `children` is an action beside it. */
export default function FactCell({ label, value, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.cell}>
      <View accessible style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant={value ? 'bodyStrong' : 'body'} color={value ? undefined : 'textSecondary'}>
          {value || t('documents.fields.notSet')}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center' },
  text: {
    flex: 1,
    alignSelf: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm + 1,
  },
});
