import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLinkedOccurrences } from '../../hooks/documents/useLinkedOccurrences';
import { useFormat } from '../../hooks/useFormat';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

const MAX_ROW_COUNT = 5;

/** The next tasks and events that link to `documentId`; nothing when there are none. */
export default function LinkedItems({ documentId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = useLinkedOccurrences(documentId);
  const hiddenCount = entries.length - MAX_ROW_COUNT;

  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('documents.detail.linkedItems')}
        detail={
          hiddenCount > 0 ? t('documents.detail.moreLinkedItems', { count: hiddenCount }) : null
        }
      />
      <Card>
        {entries.slice(0, MAX_ROW_COUNT).map(({ item, occurrence }, index) => (
          <ListRow
            key={item.id}
            hasChevron
            hasDivider={index > 0}
            icon={item.kind === 'event' ? 'calendar-outline' : 'checkmark-circle-outline'}
            tone={item.kind === 'event' ? 'info' : 'success'}
            title={item.title}
            subtitle={
              occurrence ? format.formatDateTime(occurrence) : t('documents.detail.itemUndated')
            }
            onPress={() => router.navigate(`/item/${item.id}`)}
          />
        ))}
      </Card>
    </>
  );
}
