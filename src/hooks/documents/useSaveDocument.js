import { useRef, useState } from 'react';
import { pickChangedFields } from '../../domain/recordTypes';
import { getDocumentReminderMs } from '../../domain/reminderTimes';
import { reportUnexpectedError } from '../../services/errorReporting';
import { useServices } from '../useServices';

/** Returns `saveDocument(values)`, which calls `onSaved` once, and the error of its last attempt. */
export function useSaveDocument({ documentId, isNew, initialValues }, onSaved) {
  const { records, fileImporter, reminders, user, clock, haptics, errorReporter } = useServices();
  const [saveError, setSaveError] = useState(null);
  // A second tap can arrive before React has disabled the button.
  const hasStartedRef = useRef(false);

  async function storeDocument({ fileParts, ...fields }) {
    const changes = isNew ? fields : pickChangedFields(fields, initialValues);
    const local =
      fileParts.length > 0
        ? { upload: await fileImporter.buildUpload(fileParts, { ownerId: user.id, documentId }) }
        : {};
    return records.saveRecord('document', documentId, changes, { local });
  }

  async function saveDocument(values) {
    if (hasStartedRef.current) {
      return;
    }
    hasStartedRef.current = true;
    setSaveError(null);
    try {
      const document = await storeDocument(values);
      haptics.playSuccess();
      onSaved();
      if (getDocumentReminderMs(document, clock.getTimeZone()) > clock.getNowMs()) {
        reminders.requestPermission();
      }
    } catch (error) {
      hasStartedRef.current = false;
      setSaveError(error);
      reportUnexpectedError(errorReporter, error);
    }
  }

  return { saveDocument, saveError };
}
