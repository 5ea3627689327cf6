import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import ActionSheet from './ActionSheet';
import Button from './Button';
import Sheet from './Sheet';

const DEFAULT_TIME = '09:00';

/** Shows the platform's picker: its own dialog where it has one, otherwise inside a sheet. */
export default function PickerPrompt({ mode = 'date', title, value, onChange, onClear, onClose }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const currentDate = useCurrentDate();
  const [draftValue, setDraftValue] = useState(
    value ?? (mode === 'date' ? currentDate : DEFAULT_TIME),
  );
  // The system dialog has no Clear button, so a menu offers it first.
  const [isMenuOpen, setIsMenuOpen] = useState(Boolean(onClear));
  const pickerProps = {
    mode,
    value: draftValue,
    isDark,
    accentColor: colors.accent,
    onDismiss: onClose,
  };

  function confirmValue(confirmedValue) {
    onChange(confirmedValue);
    onClose();
  }

  function clearValue() {
    onClear();
    onClose();
  }

  if (DateTimePicker.isDialog && isMenuOpen) {
    const actions = [
      {
        label: t('common.change'),
        icon: 'create-outline',
        staysOpen: true,
        onPress: () => setIsMenuOpen(false),
      },
      {
        label: t('common.clear'),
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: onClear,
      },
    ];
    return <ActionSheet isOpen title={title} actions={actions} onClose={onClose} />;
  }
  if (DateTimePicker.isDialog) {
    return <DateTimePicker {...pickerProps} onChange={confirmValue} />;
  }
  const footer = (
    <>
      {onClear && <Button label={t('common.clear')} variant="secondary" onPress={clearValue} />}
      <Button label={t('common.done')} onPress={() => confirmValue(draftValue)} />
    </>
  );
  return (
    <Sheet isOpen title={title} footer={footer} isContentDraggable={false} onClose={onClose}>
      <View style={styles.picker}>
        <DateTimePicker {...pickerProps} onChange={setDraftValue} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
