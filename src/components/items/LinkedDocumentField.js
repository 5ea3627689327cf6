import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentOccurrence } from '../../domain/itemOccurrence';
import { useCurrentTime } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import DocumentPickerList from './DocumentPickerList';
import LinkedDocumentCard from './LinkedDocumentCard';

export default function LinkedDocumentField({ draft, onChange }) {
  const { t } = useTranslation();
  const document = useRecord('document', draft.linkedDocumentId);
  const occurrence = getCurrentOccurrence(draft, useCurrentTime());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => setIsSheetOpen(true);

  function selectDocument(linkedDocumentId) {
    setIsSheetOpen(false);
    onChange({ linkedDocumentId });
  }

  return (
    <>
      {document ? (
        <LinkedDocumentCard
          document={document}
          item={draft}
          occurrence={occurrence}
          aria-label={t('tasks.document.change', { title: document.title })}
          onPress={openSheet}
          isTrailingInteractive
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              label={t('tasks.document.unlink', { title: document.title })}
              onPress={() => onChange({ linkedDocumentId: null })}
            />
          }
        />
      ) : (
        <Card>
          <ListRow
            hasChevron
            icon="attach"
            title={t('tasks.document.link')}
            subtitle={t('tasks.document.linkHint')}
            onPress={openSheet}
          />
        </Card>
      )}
      <Sheet
        isList
        isOpen={isSheetOpen}
        title={t('tasks.document.link')}
        onClose={() => setIsSheetOpen(false)}
      >
        <DocumentPickerList draft={draft} occurrence={occurrence} onSelect={selectDocument} />
      </Sheet>
    </>
  );
}
