import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { createFormValues, getFormValues } from '../../domain/documentForm';
import { useServices } from '../useServices';
import { useSettings } from '../useSettings';

/**
 * Returns what the form starts from, `{ documentId, isNew, initialValues, values }`, and
 * `saveDraft(values)`. `values` differs from `initialValues` when an interrupted form is resumed.
 * Once `isDeleted` is set, the session is that of a new document with its own id.
 */
export function useDocumentFormSession({ document, isDeleted, folderId, folderNames }) {
  const { documentDraft, crypto, errorReporter } = useServices();
  const reminderStyle = useSettings((settings) => settings.defaultStyle);
  const navigation = useNavigation();

  const [initialSession] = useState(() => {
    const draft = documentDraft.getDraft();
    if (draft && (document ? draft.documentId === document.id : draft.isNew)) {
      return draft;
    }
    const initialValues = document
      ? getFormValues(document, folderNames)
      : createFormValues({ folderId, reminderStyle });
    const documentId = document?.id ?? crypto.createId();
    return { documentId, isNew: !document, initialValues, values: initialValues };
  });

  const [copyId] = useState(() => crypto.createId());
  const formSession = isDeleted
    ? { ...initialSession, documentId: copyId, isNew: true }
    : initialSession;

  // Not on unmount: that also happens when Android destroys the activity.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        documentDraft.clearDraft().catch(errorReporter.report);
      }),
    [navigation, documentDraft, errorReporter],
  );

  async function saveDraft(values) {
    // An import can finish after the form was discarded.
    if (navigation.isFocused()) {
      // A failed write must not block the picker; the form itself still holds the values.
      await documentDraft.saveDraft({ ...formSession, values }).catch(errorReporter.report);
    }
  }

  return { ...formSession, saveDraft };
}
