import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** The label, hint and error around a form control. `error` is a text or an i18n key. */
export default function Field({ label, hint, error, helpText, style, children }) {
  const { t, i18n } = useTranslation();
  const errorText = error && i18n.exists(error) ? t(error) : error;
  useAnnouncement(errorText);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.heading}>
          <Text variant="label">{label}</Text>
          {Boolean(hint) && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
      )}
      {children}
      {Boolean(errorText) && (
        <View role="alert" style={styles.error}>
          <Icon
            name="alert-circle"
            size={sizes.iconSmall + 2}
            color="danger"
            style={styles.errorIcon}
          />
          <Text variant="label" color="danger" style={styles.errorText}>
            {errorText}
          </Text>
        </View>
      )}
      {Boolean(helpText) && (
        <Text variant="caption" color="textSecondary" style={styles.helpText}>
          {helpText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.chipGap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  error: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  errorIcon: { marginTop: 1 },
  errorText: { flex: 1 },
  helpText: { paddingHorizontal: spacing.xs },
});
