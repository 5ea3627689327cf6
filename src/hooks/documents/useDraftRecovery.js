import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../useServices';

/** Reopens the document form when the app was destroyed while that form had a picker open. */
export function useDraftRecovery() {
  const { documentDraft, errorReporter } = useServices();

  useEffect(() => {
    let isMounted = true;
    documentDraft
      .takeDraft()
      .then((draft) => {
        if (draft && isMounted) {
          const params = draft.isNew ? {} : { id: draft.documentId };
          router.navigate({ pathname: '/document/form', params });
        }
      })
      .catch(errorReporter.report);
    return () => {
      isMounted = false;
    };
  }, [documentDraft, errorReporter]);
}
