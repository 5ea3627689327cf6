import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorNotice from '../../src/components/common/ErrorNotice';
import ListSkeleton from '../../src/components/common/ListSkeleton';
import ScrollScreen from '../../src/components/common/ScrollScreen';
import StackHeader from '../../src/components/common/StackHeader';
import CheckList from '../../src/components/reminders/CheckList';
import MissedReminders from '../../src/components/reminders/MissedReminders';
import NextReminders from '../../src/components/reminders/NextReminders';
import ScheduleSummary from '../../src/components/reminders/ScheduleSummary';
import TestReminderButton from '../../src/components/reminders/TestReminderButton';
import { useReminderStatus } from '../../src/hooks/reminders/useReminderStatus';
import { useRecordState } from '../../src/hooks/useRecords';
import { useServices } from '../../src/hooks/useServices';

export default function ReminderStatusScreen() {
  const { t } = useTranslation();
  const { reminders, recordStore } = useServices();
  const isReady = useReminderStatus((state) => state.isReady);
  const loadError = useRecordState((state) => state.loadError);

  useEffect(() => {
    reminders.reconcile();
  }, [reminders]);

  return (
    <ScrollScreen
      header={<StackHeader title={t('reminders.status.title')} />}
      footer={<TestReminderButton />}
    >
      <ErrorNotice error={loadError} onRetry={recordStore.load} />
      {!isReady && !loadError && <ListSkeleton />}
      {isReady && (
        <>
          <ScheduleSummary />
          <MissedReminders />
          <CheckList />
          <NextReminders />
        </>
      )}
    </ScrollScreen>
  );
}
