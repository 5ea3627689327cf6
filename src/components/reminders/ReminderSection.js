import { toWallClock } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useTimeZone } from '../../hooks/useNow';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import ReminderRow from './ReminderRow';

const TIME_WIDTHS = { narrow: 50, wide: 76 };

/** A short list of reminders. Their date is in the header when they all share it. */
export default function ReminderSection({ title, reminders }) {
  const { formatInstantDate, formatTime } = useFormat();
  const timeZone = useTimeZone();
  const dateTexts = reminders.map(({ fireAt }) => formatInstantDate(fireAt));
  const isSingleDate = new Set(dateTexts).size === 1;
  const timeTexts = reminders.map(({ fireAt }) => formatTime(toWallClock(fireAt, timeZone)));
  const isNarrow = isSingleDate && timeTexts.every((text) => text.length <= 'HH:mm'.length);
  return (
    <>
      <SectionHeader title={title} detail={isSingleDate ? dateTexts[0] : undefined} />
      <Card>
        {reminders.map((reminder, index) => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            timeText={timeTexts[index]}
            timeWidth={isNarrow ? TIME_WIDTHS.narrow : TIME_WIDTHS.wide}
            dateText={isSingleDate ? undefined : dateTexts[index]}
            hasDivider={index > 0}
          />
        ))}
      </Card>
    </>
  );
}
