import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import FileField from '../files/FileField';

/** Lets an editor queue a new file for the shared `document`. It works offline. */
export default function ReplaceFileSheet({ document, isOpen, onClose }) {
  const { t } = useTranslation();
  const { fileImporter, records, haptics } = useServices();
  const [fileParts, setFileParts] = useState([]);
  const [isImporting, setIsImporting] = useState(false);

  async function queueUpload() {
    const { id, ownerId, documentId } = document;
    const upload = await fileImporter.buildUpload(fileParts, { ownerId, documentId });
    await records.updateLocal('sharedDocument', id, (local) => ({ ...local, upload }));
  }

  const { mutate, error, isPending } = useMutation({
    mutationFn: queueUpload,
    onSuccess: () => {
      haptics.playSuccess();
      setFileParts([]);
      onClose();
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('sharing.replace.action')}
      subtitle={document.title}
      footer={
        <Button
          label={t('sharing.replace.confirm')}
          disabled={fileParts.length === 0 || isImporting}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      }
    >
      <FileField value={fileParts} onChange={setFileParts} onBusyChange={setIsImporting} />
      <Notice
        tone="info"
        icon="information-circle-outline"
        message={t('sharing.replace.disclosure', { name: document.ownerName })}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
