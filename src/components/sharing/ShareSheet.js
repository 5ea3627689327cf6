import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDisplayedFile } from '../../domain/documentFile';
import { MIME_TYPES } from '../../domain/fileType';
import { grantFormSchema } from '../../domain/schemas/sharing';
import { useFormat } from '../../hooks/useFormat';
import Sheet from '../common/Sheet';
import DocumentTile from '../documents/DocumentTile';
import ShareOptions from './ShareOptions';

export default function ShareSheet({ document, isOpen, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  // The form outlives the sheet's content, so closing the sheet keeps a typed address.
  const grantForm = useForm({
    defaultValues: { email: '', permission: 'view' },
    resolver: zodResolver(grantFormSchema),
  });
  const file = getDisplayedFile(document);
  const subtitle = file
    ? t(file.mimeType === MIME_TYPES.pdf ? 'sharing.sheet.pdf' : 'sharing.sheet.photo', {
        title: document.title,
        size: format.formatFileSize(file.sizeBytes),
      })
    : document.title;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('sharing.sheet.title')}
      subtitle={subtitle}
      leading={<DocumentTile document={document} />}
    >
      <ShareOptions document={document} grantForm={grantForm} />
    </Sheet>
  );
}
