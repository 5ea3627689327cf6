import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../theme';
import Field from './Field';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import PickerSheet from './PickerSheet';
import Text from './Text';
import Touchable from './Touchable';

/** A field for a `YYYY-MM-DD` date or an `HH:mm` time. With `isClearable` it can become null. */
export default function DateField({
  label,
  mode = 'date',
  value,
  onChange,
  isClearable = false,

  error,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatValue = mode === 'date' ? format.formatDate : format.formatTime;
  const valueText = value ? formatValue(value) : t(`common.dateField.${mode}`);
  return (
    <Field label={label} error={error}>
      <FieldFrame hasError={Boolean(error)} isFocused={isPickerOpen}>
        <Touchable
          aria-label={t('common.labelWithValue', { label, value: valueText })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        >
          <Icon
            name={mode === 'date' ? 'calendar-clear-outline' : 'time-outline'}
            size={sizes.iconMedium}
            color="accent"
          />
          <Text
            variant="input"
            color={value ? 'textPrimary' : 'textSecondary'}
            style={styles.value}
          >
            {valueText}
          </Text>
        </Touchable>
      </FieldFrame>
      <PickerSheet
        isOpen={isPickerOpen}
        mode={mode}
        title={label}
        value={value}
        onChange={onChange}
        onClear={isClearable && value ? () => onChange(null) : undefined}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.fieldHeight - 4,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  value: { flex: 1 },
});
