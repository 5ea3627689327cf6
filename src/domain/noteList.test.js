import { buildNoteFields } from '../../dev/recordFields';
import { filterNotes, getNotePreview, sortNotes } from './noteList';

const buildNote = (id, fields) => ({
  id,
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...buildNoteFields(fields),
});
const getIds = (notes) => notes.map(({ id }) => id);

test('pinned notes come first, then the most recently edited', () => {
  const notes = [
    buildNote('old'),
    buildNote('new', { updatedAt: '2027-02-01T00:00:00.000Z' }),
    buildNote('pinned', { pinnedAt: '2026-01-01T00:00:00.000Z' }),
  ];
  expect(getIds(sortNotes(notes))).toEqual(['pinned', 'new', 'old']);
});

test('a preview is one line', () => {
  expect(getNotePreview(buildNote('a', { body: '\n Adapter\n\nhat ' }))).toBe('Adapter · hat');
});

test('a preview does not end in half an emoji', () => {
  expect(getNotePreview(buildNote('a', { body: `${'x'.repeat(159)}🔑` }))).toBe('x'.repeat(159));
});

describe('filterNotes', () => {
  const notes = [
    buildNote('open', { title: 'Café list', body: 'Pastéis in Belém', tags: ['Trip'] }),
    buildNote('locked', { title: 'Café safe', body: 'Y2FmZQ==', locked: true, tags: ['trip'] }),
  ];

  test.each(['cafe', 'belem pasteis', '#trip'])('"%s" finds only the unlocked note', (query) => {
    expect(getIds(filterNotes(notes, { query, tag: null }))).toEqual(['open']);
  });

  test('the tag filter includes locked notes and ignores case', () => {
    expect(getIds(filterNotes(notes, { query: ' ', tag: 'trip' }))).toEqual(['open', 'locked']);
  });
});
