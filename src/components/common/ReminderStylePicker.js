import { useTranslation } from 'react-i18next';
import { REMINDER_STYLES } from '../../domain/schemas/fields';
import OptionCards from './OptionCards';

const STYLE_ICONS = { gentle: 'leaf-outline', urgent: 'alarm-outline' };

export default function ReminderStylePicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = REMINDER_STYLES.map((style) => ({
    value: style,
    icon: STYLE_ICONS[style],
    label: t(`common.reminderStyles.${style}.label`),
    description: t(`common.reminderStyles.${style}.description`),
  }));
  return (
    <OptionCards
      label={t('common.reminderStyles.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
