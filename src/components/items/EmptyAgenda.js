import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';

export default function EmptyAgenda({ segment, tag, hasItems, onClearTag, onAdd }) {
  const { t } = useTranslation();

  if (tag !== null) {
    return (
      <EmptyState
        isCard
        icon="pricetag-outline"
        title={t('tasks.empty.tagTitle', { tag })}
        message={t('tasks.empty.tag')}
        actionLabel={t('tasks.empty.clearTag')}
        onAction={onClearTag}
      />
    );
  }
  if (segment === 'done' && hasItems) {
    return (
      <EmptyState
        isCard
        icon="checkmark-done-outline"
        title={t('tasks.empty.doneTitle')}
        message={t('tasks.empty.done')}
      />
    );
  }
  const action = { actionLabel: t('tasks.add'), actionIcon: 'add', onAction: onAdd };
  return (
    <EmptyState
      isCard
      icon="calendar-outline"
      title={t('tasks.empty.title')}
      message={t(`tasks.empty.${hasItems ? segment : 'all'}`)}
      {...(!hasItems && action)}
    />
  );
}
