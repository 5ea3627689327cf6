import { useTranslation } from 'react-i18next';
import { useDocumentReminder } from '../../hooks/documents/useDocumentReminder';
import { useFormat } from '../../hooks/useFormat';
import ListRow from '../common/ListRow';

/** When the expiry reminder of `document` fires, or why none will. */
export default function ExpiryReminderRow({ document, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reminder = useDocumentReminder(document);

  function getContent() {
    if (reminder === null) {
      return {
        icon: 'notifications-off-outline',
        tone: 'neutral',
        title: t('documents.detail.reminderNone'),
        subtitle: t(
          document.expiryDate
            ? 'documents.detail.reminderNoneHint'
            : 'documents.detail.reminderNoDateHint',
        ),
      };
    }
    if (reminder.isPast) {
      const date = format.formatDateTime(reminder.wallClock);
      return {
        icon: 'time-outline',
        tone: 'warning',
        title: t('documents.detail.reminderPast'),
        subtitle: t('documents.detail.reminderPastHint', { date }),
      };
    }
    return {
      icon: 'notifications-outline',
      title: t('documents.detail.reminderAt', {
        date: format.formatDate(reminder.wallClock),
        time: format.formatTime(reminder.wallClock),
      }),
      subtitle: t('documents.detail.reminderDetails', {
        offset: t('documents.form.reminderDays', { count: document.expiryReminderDays }),
        style: t(`common.reminderStyles.${document.reminderStyle}.label`),
      }),
    };
  }

  return <ListRow hasChevron onPress={onPress} {...getContent()} />;
}
