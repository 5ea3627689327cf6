import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns item actions that offer Undo and show their own failures. None of them rejects. */
export function useItemActions() {
  const { t } = useTranslation();
  const { items, haptics } = useServices();
  const { showToast, showErrorToast } = useToast();
  const deleteWithUndo = useDeleteWithUndo();

  return useMemo(() => {
    async function setTaskDone(task, occurrence, isDone) {
      try {
        if (isDone) {
          haptics.playSuccess();
        } else {
          haptics.playSelection();
        }
        const onUndo = await (isDone ? items.completeTask : items.reopenTask)(task.id, occurrence);
        if (onUndo) {
          const messageKey = isDone ? 'tasks.toasts.completed' : 'tasks.toasts.reopened';
          showToast(t(messageKey, { title: task.title }), { onUndo });
        }
      } catch (error) {
        showErrorToast(error);
      }
    }

    const deleteItem = ({ id, kind }) =>
      deleteWithUndo('item', id, t('tasks.toasts.deleted', { context: kind }));

    return { setTaskDone, deleteItem };
  }, [deleteWithUndo, haptics, items, showErrorToast, showToast, t]);
}
