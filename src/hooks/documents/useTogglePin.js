import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getPinnedAt } from '../../domain/documentList';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns `togglePin(document)`, which confirms the change or shows its failure. */
export function useTogglePin() {
  const { t } = useTranslation();
  const { documents, haptics } = useServices();
  const { showToast, showErrorToast } = useToast();

  return useCallback(
    async (document) => {
      const isPinned = getPinnedAt(document) === null;
      try {
        await documents.setPinned(document, isPinned);
        haptics.playSelection();
        showToast(t(isPinned ? 'documents.pinned.added' : 'documents.pinned.removed'));
      } catch (error) {
        showErrorToast(error);
      }
    },
    [documents, haptics, showToast, showErrorToast, t],
  );
}
