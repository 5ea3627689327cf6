import { addDays } from '../../src/domain/time';

const NOTE_AGE_DAYS = {
  'packing-list': 0,
  'visa-steps': 1,
  'bank-codes': 3,
  'door-codes': 4,
  'places-to-eat': 5,
  'meter-readings': 8,
  'gift-ideas': 13,
};

/** The server dates every sample note at seeding, so the pulled notes get earlier edit times. */
export function backdateNotes(page, currentDate) {
  return page.route('**/functions/listChanges', async (route) => {
    const json = await (await route.fetch()).json();
    for (const { record } of json.result.changes.filter(({ type }) => type === 'note')) {
      record.updatedAt = `${addDays(currentDate, -NOTE_AGE_DAYS[record.id])}T09:41:00.000Z`;
    }
    await route.fulfill({ json });
  });
}
