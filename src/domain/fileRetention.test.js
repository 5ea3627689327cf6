import { listRequiredDocuments, selectEvictions } from './fileRetention';

const currentDate = '2027-06-15';

function isRequired(document, item) {
  const items = item ? [{ linkedDocumentId: 'visa', repeat: 'none', state: 'open', ...item }] : [];
  const documents = [{ id: 'visa', local: {}, ...document }];
  return listRequiredDocuments({ documents, items, currentDate }).length === 1;
}

test.each([
  ['a pinned document', { pinnedAt: '2027-01-01T00:00:00.000Z' }, true],
  ['a pinned shared document', { documentId: 'visa', local: { pinnedAt: '2027' } }, true],
  ['a document that waits for upload', { local: { upload: {} } }, true],
  ['any other document', {}, false],
])('decides whether %s is required', (_name, document, expected) => {
  expect(isRequired(document)).toBe(expected);
});

test.each([
  ['in 14 days', { start: '2027-06-29T23:00' }, true],
  ['in 15 days', { start: '2027-06-30' }, false],
  ['last week', { start: '2027-06-08' }, false],
  ['in progress since last week', { start: '2027-06-08', end: '2027-06-20' }, true],
  ['weekly since January', { start: '2027-01-04T08:00', repeat: 'weekly' }, true],
  ['done', { start: '2027-06-16', state: 'done' }, false],
  ['undated', { start: null }, false],
])('decides whether a document linked to an item %s is required', (_name, item, expected) => {
  expect(isRequired({}, item)).toBe(expected);
});

test('evicts the least recently used entries that exceed the budget', () => {
  const entries = [2, 3, 1].map((usedAtMs) => ({ usedAtMs, sizeBytes: 10 }));
  expect(selectEvictions(entries, 30)).toEqual([]);
  expect(selectEvictions(entries, 29)).toEqual([{ usedAtMs: 1, sizeBytes: 10 }]);
});
