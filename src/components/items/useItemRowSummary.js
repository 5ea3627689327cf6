import { useTranslation } from 'react-i18next';
import { getLinkedDocumentWarning } from '../../domain/linkedDocument';
import { isRepeating } from '../../domain/recurrence';
import { getDatePart } from '../../domain/time';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentDate } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { REMINDER_STYLE_ICONS, STATUS_BADGES, getDocumentWarningBadge } from './itemStyles';

/** Returns what an agenda row shows besides its title, and its screen-reader `label`. */
export function useItemRowSummary({ item, occurrence, status }) {
  const { t } = useTranslation();
  const labels = useItemLabels();
  const format = useFormat();
  const currentDate = useCurrentDate();
  const document = useRecord('document', item.linkedDocumentId);
  const isActive = status === 'open' || status === 'overdue';

  function getTimeText() {
    if (occurrence === null) {
      return null;
    }
    const isOverdueFromEarlier = status === 'overdue' && getDatePart(occurrence) !== currentDate;
    if (status === 'done' || isOverdueFromEarlier) {
      return labels.formatStart(item, occurrence);
    }
    const times = labels.formatTimes(item, occurrence);
    const year = occurrence.slice(0, 4);
    // An event's date tile has no room for the year.
    const needsYear =
      item.kind === 'event' && !currentDate.startsWith(year) && !times.includes(year);
    return needsYear ? `${year} · ${times}` : times;
  }

  const timeText = getTimeText();
  const hasReminder = isActive && item.reminderOffsetsMin.length > 0;
  const indicators = [
    isRepeating(item) && { icon: 'repeat', label: t('tasks.row.repeats') },
    hasReminder && {
      icon: REMINDER_STYLE_ICONS[item.reminderStyle],
      label: t(`tasks.row.${item.reminderStyle}`),
    },
  ].filter(Boolean);
  const warning = isActive && getLinkedDocumentWarning(document, item, occurrence);
  const warningBadges = [
    getDocumentWarningBadge(warning, t),
    item.syncError && { icon: 'cloud-offline', tone: 'danger', label: t('tasks.row.notSynced') },
  ].filter(Boolean);
  const overdueBadge =
    status === 'overdue' ? { ...STATUS_BADGES.overdue, label: t('tasks.status.overdue') } : null;
  const label = [
    item.title,
    overdueBadge?.label,
    item.kind === 'event' && format.formatRelativeDate(occurrence, { hasWeekday: true }),
    timeText,
    ...indicators.map((indicator) => indicator.label),
    document?.title,
    ...warningBadges.map((badge) => badge.label),
  ]
    .filter(Boolean)
    .join(', ');

  const documentTitle = document?.title ?? null;
  return { timeText, indicators, documentTitle, overdueBadge, warningBadges, label };
}
