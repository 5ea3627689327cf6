import fc from 'fast-check';
import { createSearchIndex, searchDocuments } from './search';

const CURRENT_DATE = '2027-06-15';

function findTitles(documents, { query, filters, labels }) {
  const searchIndex = createSearchIndex(documents, labels);
  const results = searchDocuments(searchIndex, { query, filters, currentDate: CURRENT_DATE });
  return results.map(({ title }) => title);
}

describe('text matching', () => {
  const documents = [
    'Cartão de saúde',
    '日本旅行签证',
    'Łódź permit',
    'İstanbul kartı',
    'Straße pass',
    'ＡＢＣ１２３ ﾊﾟｽﾎﾟｰﾄ',
    'Alex’s licence',
    'ΟΔΟΣ Αθήνα',
    'جَوَاز',
    'Виза Ёлкина',
  ].map((title) => ({ title }));

  test.each([
    ['cartao', 'Cartão de saúde'],
    ['saú '.normalize('NFC'), 'Cartão de saúde'],
    ['saú '.normalize('NFD'), 'Cartão de saúde'],
    ['旅行', '日本旅行签证'],
    ['lodz', 'Łódź permit'],
  ])('%j finds exactly %j (D9)', (query, expectedTitle) => {
    expect(findTitles(documents, { query })).toEqual([expectedTitle]);
  });

  test.each([
    ['istanbul KARTI', 'İstanbul kartı'],
    ['STRASSE', 'Straße pass'],
    ['abc123\u3000パスポート', 'ＡＢＣ１２３ ﾊﾟｽﾎﾟｰﾄ'],
    ["alex's", 'Alex’s licence'],
    ['οδοσ αθηνα', 'ΟΔΟΣ Αθήνα'],
    ['جواز', 'جَوَاز'],
    ['елкина', 'Виза Ёлкина'],
    ['\u200blo\u00addz', 'Łódź permit'],
  ])('%j finds exactly %j', (query, expectedTitle) => {
    expect(findTitles(documents, { query })).toEqual([expectedTitle]);
  });

  test.each(['.*', '(', '-', 'null', 'undefined'])('%j is literal text', (query) => {
    expect(findTitles(documents, { query })).toEqual([]);
  });

  test('a blank query returns every document in index order', () => {
    expect(findTitles(documents, { query: '  ' })).toEqual(documents.map(({ title }) => title));
  });

  test('any title finds its own document', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (title) => {
        expect(findTitles([{ title }], { query: title })).toEqual([title]);
      }),
      { seed: 1 },
    );
  });
});

describe('searched fields', () => {
  const card = {
    title: 'Card',
    type: 'national_id',
    folderId: 'folder-1',
    tags: ['Family'],
    docNumber: 'AB-123 456/7',
    notes: 'In the blue drawer',
  };
  const labels = {
    folderNames: new Map([
      ['other', 'Other'],
      ['folder-1', 'Health'],
    ]),
    typeLabels: { national_id: 'National ID' },
  };

  test.each(['family', '#family', 'national id', 'drawer', 'health', ' drawer  card family '])(
    '%j matches across title, tags, type, notes and folder',
    (query) => {
      expect(findTitles([card], { query, labels })).toEqual(['Card']);
    },
  );

  test.each(['ab1234567', 'AB-123 456/7', '1234-567'])('%j matches the number', (query) => {
    expect(findTitles([card], { query })).toEqual(['Card']);
  });

  test('every word must match', () => {
    expect(findTitles([card], { query: 'card passport' })).toEqual([]);
  });

  test('title matches rank first, and a title prefix before them', () => {
    const documents = [
      { title: 'Letter', notes: 'About the visa' },
      { title: 'Work visa' },
      { title: 'Visa photo' },
    ];
    expect(findTitles(documents, { query: 'visa' })).toEqual(['Visa photo', 'Work visa', 'Letter']);
  });

  test('a document in a deleted folder is found under Other', () => {
    const documents = [{ ...card, folderId: 'deleted-folder' }];
    expect(findTitles(documents, { filters: { folderIds: ['other'] }, labels })).toEqual(['Card']);
  });
});

describe('filters', () => {
  const documents = [
    { title: 'A', type: 'visa', folderId: 'travel', tags: ['Trip'], expiryDate: '2027-06-20' },
    { title: 'B', type: 'passport', folderId: 'identity', tags: ['trip'], expiryDate: null },
    { title: 'C', type: 'visa', folderId: 'folder-1', tags: [], expiryDate: '2020-01-01' },
  ];

  test.each([
    [{ types: ['visa'] }, ['A', 'C']],
    [{ tags: ['TRIP'] }, ['A', 'B']],
    [{ folderIds: ['folder-1', 'identity'] }, ['B', 'C']],
    [{ expiryStatuses: ['expired', 'none'] }, ['B', 'C']],
    [{ types: ['visa'], tags: ['trip'], folderIds: [] }, ['A']],
  ])('%j selects %j', (filters, expectedTitles) => {
    expect(findTitles(documents, { filters })).toEqual(expectedTitles);
  });
});

describe('index reuse', () => {
  function createObservedDocument() {
    const readNotes = jest.fn(() => 'Renew in May');
    return { readNotes, document: Object.defineProperty({}, 'notes', { get: readNotes }) };
  }

  test('no text is normalised before the first query', () => {
    const { document, readNotes } = createObservedDocument();
    findTitles([document], { query: '' });
    expect(readNotes).not.toHaveBeenCalled();
  });

  test('a new index does not normalise an unchanged document again', () => {
    const { document, readNotes } = createObservedDocument();
    findTitles([document], { query: 'may' });
    findTitles([document, { title: 'New' }], { query: 'renew' });
    expect(readNotes).toHaveBeenCalledTimes(1);
  });
});

test.each(['', 'visa'])('the query %j finds no document with deletedAt', (query) => {
  const documents = [{ title: 'Visa', deletedAt: '2027-02-01T00:00:00.000Z' }];
  expect(findTitles(documents, { query })).toEqual([]);
});
