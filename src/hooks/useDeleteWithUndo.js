import { useCallback } from 'react';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns `deleteWithUndo(type, id, message)`, which resolves with whether the record was deleted. */
export function useDeleteWithUndo() {
  const { records } = useServices();
  const { showToast, showErrorToast } = useToast();
  return useCallback(
    async (type, id, message) => {
      try {
        await records.deleteRecord(type, id, { isUndoable: true });
        showToast(message, { onUndo: () => records.undoDeletion(type, id) });
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
    [records, showToast, showErrorToast],
  );
}
