import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import Sheet from '../common/Sheet';
import FolderForm from './FolderForm';

/** Creates a folder when `folderId` is null; otherwise renames or deletes it. */
export default function FolderSheet({ isOpen, folderId = null, folderNames, onSaved, onClose }) {
  const { t } = useTranslation();
  const { records } = useServices();
  const { showErrorToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSaved(savedFolderId) {
    onClose();
    onSaved(savedFolderId);
  }

  // Its documents keep the id, which from now on resolves to Other.
  function deleteFolder() {
    setIsConfirming(false);
    onClose();
    records.deleteRecord('folder', folderId).catch(showErrorToast);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !isConfirming}
        onClose={onClose}
        title={t(folderId === null ? 'documents.folders.add' : 'documents.folders.edit')}
      >
        <FolderForm folderId={folderId} folderNames={folderNames} onSaved={handleSaved} />
        {folderId !== null && (
          <Button
            variant="danger"
            label={t('documents.folders.delete')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        icon="folder-open-outline"
        title={t('documents.folders.deleteTitle', { name: folderNames.get(folderId) })}
        message={t('documents.folders.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteFolder}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
