import { listPinnedDocuments, sortDocuments } from './documentList';

const getIds = (documents) => documents.map(({ id }) => id);

test('expired and expiring documents lead the list, then the newest', () => {
  const documents = [
    { id: 'old', createdAt: '2026-01-01', expiryDate: null },
    { id: 'expiring', createdAt: '2026-02-01', expiryDate: '2027-01-30' },
    { id: 'new', createdAt: '2026-04-01', expiryDate: '2030-01-01' },
    { id: 'expired', createdAt: '2026-03-01', expiryDate: '2027-01-04' },
  ];
  expect(getIds(sortDocuments(documents, '2027-01-10'))).toEqual([
    'expired',
    'expiring',
    'new',
    'old',
  ]);
});

test('a document that expired long ago does not lead the list', () => {
  const documents = [
    { id: 'archived', createdAt: '2020-01-01', expiryDate: '2021-01-01' },
    { id: 'current', createdAt: '2026-01-01', expiryDate: null },
  ];
  expect(getIds(sortDocuments(documents, '2027-01-10'))).toEqual(['current', 'archived']);
});

test('own and shared pins are listed in the order they were made', () => {
  const documents = [
    { id: 'second', pinnedAt: '2027-01-02' },
    { id: 'unpinned', pinnedAt: null },
    { id: 'first', documentId: 'shared-1', local: { pinnedAt: '2027-01-01' } },
    { id: 'unpinned-shared', documentId: 'shared-2', local: {} },
  ];
  expect(getIds(listPinnedDocuments(documents))).toEqual(['first', 'second']);
});
