import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Fab from '../../src/components/common/Fab';
import ListSkeleton from '../../src/components/common/ListSkeleton';
import Screen from '../../src/components/common/Screen';
import TabHeader from '../../src/components/common/TabHeader';
import Text from '../../src/components/common/Text';
import AgendaHeader from '../../src/components/items/AgendaHeader';
import AgendaList from '../../src/components/items/AgendaList';
import EmptyAgenda from '../../src/components/items/EmptyAgenda';
import ReminderStatusButton from '../../src/components/reminders/ReminderStatusButton';
import { useAgenda } from '../../src/hooks/items/useAgenda';
import { useFormat } from '../../src/hooks/useFormat';
import { useCurrentDate } from '../../src/hooks/useNow';

export default function TasksScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const currentDate = useCurrentDate();
  const agendaState = useAgenda();
  const { agenda, isLoaded, hasItems, segment, tag, setTag } = agendaState;

  function addItem() {
    const kind = segment === 'events' ? 'event' : 'task';
    router.navigate({ pathname: '/item/form', params: { kind } });
  }

  const placeholder = isLoaded ? (
    <EmptyAgenda
      segment={segment}
      tag={tag}
      hasItems={hasItems}
      onClearTag={() => setTag(null)}
      onAdd={addItem}
    />
  ) : (
    <ListSkeleton />
  );

  return (
    <Screen>
      <TabHeader title={t('tasks.title')}>
        <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
          {format.formatCompactDate(currentDate, { hasWeekday: true })}
        </Text>
        <ReminderStatusButton />
      </TabHeader>
      <AgendaList
        agenda={agenda}
        segment={segment}
        header={<AgendaHeader {...agendaState} />}
        placeholder={placeholder}
      />
      {hasItems && <Fab label={t('tasks.add')} onPress={addItem} />}
    </Screen>
  );
}
