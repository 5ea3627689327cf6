import { buildItemFields } from '../../dev/recordFields';
import { listLinkedOccurrences } from './documentLinks';

test('open tasks and unfinished events of a document are listed soonest first', () => {
  const items = [
    { title: 'Undated' },
    { title: 'Flight', kind: 'event', start: '2027-01-10T18:40' },
    { title: 'Past flight', kind: 'event', start: '2027-01-02T10:00' },
    { title: 'Overdue', start: '2027-01-08T09:00' },
    { title: 'Done', state: 'done' },
    { title: 'Unrelated', linkedDocumentId: 'visa' },
  ].map((fields) => buildItemFields({ linkedDocumentId: 'passport', ...fields }));
  const now = { nowMs: Date.parse('2027-01-10T14:00:00Z'), timeZone: 'Europe/Lisbon' };

  const titles = listLinkedOccurrences(items, 'passport', now).map(({ item }) => item.title);

  expect(titles).toEqual(['Overdue', 'Flight', 'Undated']);
});
