import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getAgendaEntry } from '../../domain/agenda';
import { getViewerPath } from '../../domain/appLinks';
import { useItemActions } from '../../hooks/items/useItemActions';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentTime } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ScrollScreen from '../common/ScrollScreen';
import SectionHeader from '../common/SectionHeader';
import StackHeader from '../common/StackHeader';
import SyncErrorNotice from '../common/SyncErrorNotice';
import Text from '../common/Text';
import EventTimesCard from './EventTimesCard';
import ItemRemindersCard from './ItemRemindersCard';
import ItemSummary from './ItemSummary';
import LinkedDocumentCard from './LinkedDocumentCard';

export default function ItemDetail({ item, onDelete }) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useItemActions();
  // After a tap the same button completes the next occurrence, or reopens the task.
  const acceptTap = useDoubleTapGuard();
  const document = useRecord('document', item.linkedDocumentId);
  const { occurrence, status } = getAgendaEntry(item, useCurrentTime());
  const isTask = item.kind === 'task';
  const isDone = status === 'done';
  const openForm = () => router.navigate({ pathname: '/item/form', params: { id: item.id } });

  const header = (
    <StackHeader title={t(`tasks.kinds.${item.kind}`)}>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('common.delete')}
        onPress={onDelete}
      />
    </StackHeader>
  );
  const footer = (
    <>
      <Button
        variant={isTask || document ? 'secondary' : 'primary'}
        icon="create-outline"
        label={t('common.edit')}
        onPress={openForm}
      />
      {isTask && (
        <Button
          icon={isDone ? 'arrow-undo-outline' : 'checkmark'}
          label={t(isDone ? 'tasks.detail.reopen' : 'tasks.detail.complete')}
          onPress={() => acceptTap() && actions.setTaskDone(item, occurrence, !isDone)}
        />
      )}
      {!isTask && document && (
        <Button
          label={t('tasks.detail.openDocument')}
          onPress={() => router.navigate(getViewerPath(document.id))}
        />
      )}
    </>
  );
  const lastDoneText = item.lastCompletedOccurrence && (
    <Text variant="bodySmall" color="textSecondary" align="center">
      {t('tasks.detail.lastDone', {
        date: format.formatRelativeDate(item.lastCompletedOccurrence),
      })}
    </Text>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <SyncErrorNotice record={item} />
      <ItemSummary item={item} occurrence={occurrence} status={status} document={document} />
      {!isTask && <EventTimesCard event={item} occurrence={occurrence} />}
      {document && (
        <LinkedDocumentCard
          hasChevron
          document={document}
          item={item}
          occurrence={status === 'open' || status === 'overdue' ? occurrence : null}
          aria-label={t('tasks.openDocument', { title: document.title })}
          onPress={() => router.navigate(getViewerPath(document.id))}
        />
      )}
      {item.description !== '' && (
        <>
          <SectionHeader title={t('tasks.form.description')} />
          <Card isPadded>
            <Text selectable>{item.description}</Text>
          </Card>
        </>
      )}
      <SectionHeader title={t('tasks.detail.reminders')} />
      <ItemRemindersCard item={item} occurrence={occurrence} onEdit={openForm} />
      {lastDoneText}
    </ScrollScreen>
  );
}
