import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import QuietHoursFields from './QuietHoursFields';

export default function QuietHoursSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('reminders.quietHours.title')}
      subtitle={t('reminders.quietHours.description')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <QuietHoursFields />
    </Sheet>
  );
}
