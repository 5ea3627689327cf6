import { addDays } from '../../src/domain/time';
import { buildItemFields } from '../recordFields';

export const HOME_TIME_ZONE = 'Europe/London';
export const FLIGHT_ITEM_ID = 'flight-to-lisbon';

function buildTask(title, start, fields) {
  return buildItemFields({
    title,
    start,
    allDay: start?.length === 'YYYY-MM-DD'.length,
    reminderOffsetsMin: start ? [10] : [],
    ...fields,
  });
}

function buildEvent(title, start, end, fields) {
  const zones = { startTimeZone: HOME_TIME_ZONE, endTimeZone: HOME_TIME_ZONE };
  return buildTask(title, start, { kind: 'event', end, ...zones, ...fields });
}

function buildFlight(today, fields) {
  return buildEvent('Flight to Lisbon', `${today}T18:40`, `${today}T21:20`, {
    endTimeZone: 'Europe/Lisbon',
    reminderOffsetsMin: [1440, 180],
    reminderStyle: 'urgent',
    tags: ['trip'],
    ...fields,
  });
}

/** Returns Alex's tasks and events by id, dated relative to `today`. */
export function buildAlexItems(today) {
  const getTime = (dayCount, time) => `${addDays(today, dayCount)}T${time}`;
  const done = { state: 'done', reminderOffsetsMin: [] };
  return {
    [FLIGHT_ITEM_ID]: buildFlight(today, {
      description: 'EX 204 · Seat 14A',
      linkedDocumentId: 'boarding-pass',
    }),
    'flight-to-tokyo': buildEvent('Flight to Tokyo', getTime(33, '11:20'), getTime(34, '10:05'), {
      endTimeZone: 'Asia/Tokyo',
      reminderOffsetsMin: [1440, 180],
      reminderStyle: 'urgent',
      tags: ['trip', 'work'],
      linkedDocumentId: 'passport',
    }),
    dentist: buildEvent('Dentist', getTime(8, '09:30'), getTime(8, '10:15'), {
      reminderOffsetsMin: [60],
      tags: ['health'],
    }),
    'renew-licence': buildTask('Renew driving licence', getTime(-2, '17:00'), {
      reminderOffsetsMin: [],
      linkedDocumentId: 'driving-licence',
    }),
    'water-plants': buildTask('Water the plants', getTime(0, '14:30'), {
      repeat: 'weekly',
      reminderOffsetsMin: [5],
      tags: ['home'],
    }),
    'pack-chargers': buildTask('Pack chargers and adapter', getTime(0, '15:00'), {
      tags: ['trip'],
    }),
    'leave-for-airport': buildTask('Leave for the airport', getTime(0, '15:45'), {
      reminderOffsetsMin: [15],
      reminderStyle: 'urgent',
      tags: ['trip'],
      linkedDocumentId: 'passport',
    }),
    'take-vitamins': buildTask('Take vitamins', getTime(0, '21:00'), {
      repeat: 'daily',
      reminderOffsetsMin: [0],
      tags: ['health'],
    }),
    'hotel-check-in': buildTask('Check in at the hotel', getTime(0, '22:30'), {
      tags: ['trip'],
      linkedDocumentId: 'hotel-booking',
    }),
    'book-sintra': buildTask('Book the train to Sintra', getTime(1, '10:00'), { tags: ['trip'] }),
    'extend-visa': buildTask('Send the visa extension form', addDays(today, 6), {
      description: 'Two photos and the letter from work.',
      reminderOffsetsMin: [1440],
      tags: ['work'],
      linkedDocumentId: 'work-visa',
    }),
    'pay-rent': buildTask('Pay the rent', addDays(today, 12), {
      repeat: 'monthly',
      reminderOffsetsMin: [0],
      tags: ['home', 'money'],
    }),
    'scan-certificates': buildTask('Scan the old certificates', null, { tags: ['home'] }),
    'online-check-in': buildTask('Check in online', getTime(-1, '19:00'), {
      ...done,
      tags: ['trip'],
    }),
    'order-euros': buildTask('Order euros', getTime(-3, '12:00'), { ...done, tags: ['money'] }),
  };
}

/** Returns Sam's tasks and events by id, dated relative to `today`. */
export function buildSamItems(today) {
  return {
    [FLIGHT_ITEM_ID]: buildFlight(today, {
      description: 'EX 204 · Seat 14B',
      linkedDocumentId: 'sam-passport',
    }),
    'renew-insurance': buildTask('Renew travel insurance', `${addDays(today, 7)}T18:00`, {
      linkedDocumentId: 'travel-insurance',
    }),
  };
}
