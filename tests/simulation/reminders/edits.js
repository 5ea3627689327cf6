import { buildDocumentFields, buildItemFields } from '../../../dev/recordFields';
import { getCompletionChanges, getReopenChanges } from '../../../src/domain/recurrence';
import { formatUtcDate } from './expectedReminders';

const DAY_MS = 86_400_000;
const MAX_ITEM_COUNT = 25;

/** Both hemispheres, offsets from -11 to +14, part-hour offsets, and DST at midnight. */
export const TIME_ZONES = [
  'Europe/Lisbon',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const TIMES = ['00:15', '01:30', '02:15', '02:30', '07:00', '08:00', '13:45', '22:00', '23:30'];
const OFFSET_SETS = [[], [0], [0], [5], [0, 60], [10, 180, 1440], [10_080]];
const STYLES = ['gentle', 'urgent'];
const QUIET_HOURS = [
  { quietStart: '22:00', quietEnd: '07:00' },
  { quietStart: '08:00', quietEnd: '13:45' },
  { quietStart: null, quietEnd: null },
];

function createSchedule(random, nowMs) {
  const kind = random.pickValue(['task', 'task', 'event']);
  const allDay = random.isChosen(0.2);
  const date = formatUtcDate(nowMs + random.getInteger(-3, random.pickValue([3, 20, 90])) * DAY_MS);
  const timeZone = kind === 'event' && !allDay ? random.pickValue(TIME_ZONES) : null;
  const repeat = random.pickValue(['none', 'none', 'none', 'daily', 'weekly', 'monthly']);
  const startDate = repeat === 'monthly' && random.isChosen(0.5) ? '2026-12-31' : date;
  const start = allDay ? startDate : `${startDate}T${random.pickValue(TIMES)}`;
  return { kind, allDay, repeat, start, end: null, startTimeZone: timeZone, endTimeZone: timeZone };
}

function createItemReminders(random) {
  return {
    reminderOffsetsMin: random.pickValue(OFFSET_SETS),
    reminderStyle: random.pickValue(STYLES),
  };
}

function createExpiry(random, nowMs) {
  return {
    expiryDate: formatUtcDate(nowMs + random.getInteger(1, random.pickValue([40, 400])) * DAY_MS),
    expiryReminderDays: random.pickValue([null, 1, 7, 7, 30, 90, 180]),
    reminderStyle: random.pickValue(STYLES),
  };
}

/** Makes one change that a user could make on a screen. */
export function applyRandomEdit({ records, recordStore, settings, clock }, random) {
  const nowMs = clock.getNowMs();
  const id = `record-${random.getInteger(0, 2 ** 31)}`;
  const items = recordStore.listRecords('item').sort((a, b) => a.id.localeCompare(b.id));
  const documents = recordStore.listRecords('document').sort((a, b) => a.id.localeCompare(b.id));
  const item = random.pickValue(items);
  const document = random.pickValue(documents);
  const updateItem = (changes) => records.saveRecord('item', item.id, changes);
  const createItem = () =>
    records.saveRecord(
      'item',
      id,
      buildItemFields({ ...createSchedule(random, nowMs), ...createItemReminders(random) }),
    );

  const edits = [
    items.length < MAX_ITEM_COUNT && createItem,
    items.length < MAX_ITEM_COUNT && createItem,
    item && (() => updateItem(createSchedule(random, nowMs))),
    item && (() => updateItem(createItemReminders(random))),
    item && (() => records.deleteRecord('item', item.id)),
    item?.kind === 'task' &&
      (() => updateItem(getCompletionChanges(item, { nowMs, timeZone: clock.getTimeZone() }))),
    item?.kind === 'task' && (() => updateItem(getReopenChanges(item))),
    documents.length < MAX_ITEM_COUNT &&
      (() => records.saveRecord('document', id, buildDocumentFields(createExpiry(random, nowMs)))),
    document && (() => records.saveRecord('document', document.id, createExpiry(random, nowMs))),
    document && random.isChosen(0.4) && (() => records.deleteRecord('document', document.id)),
    random.isChosen(0.3) && (() => settings.update(random.pickValue(QUIET_HOURS))),
  ];
  return random.pickValue(edits.filter(Boolean))();
}
