import { containsAllWords, normalizeSearchText, splitSearchWords } from './searchText';
import { hasTag } from './tags';
import { compareStrings, truncateText } from './text';

const PREVIEW_LENGTH = 160;

// A record changes identity whenever it changes, so an entry never outlives its text.
const searchTextByNote = new WeakMap();

function compareNotes(first, second) {
  return (
    compareStrings(second.pinnedAt ?? '', first.pinnedAt ?? '') ||
    compareStrings(second.updatedAt, first.updatedAt) ||
    compareStrings(second.id, first.id)
  );
}

/** Returns `notes` with the most recently pinned first, then the most recently edited. */
export function sortNotes(notes) {
  return [...notes].sort(compareNotes);
}

/** Returns the start of the body on one line. A locked note has no preview. */
export function getNotePreview(note) {
  if (note.locked) {
    return '';
  }
  return truncateText(note.body.trimStart(), PREVIEW_LENGTH)
    .replace(/\s*\n\s*/g, ' · ')
    .replace(/\s+/g, ' ');
}

/** Returns the text that a query is matched against, computed once per record. */
export function getNoteSearchText(note) {
  if (!searchTextByNote.has(note)) {
    const tags = note.tags.map((tag) => `#${tag}`);
    searchTextByNote.set(
      note,
      normalizeSearchText([note.title, ...tags, note.locked ? '' : note.body].join('\n')),
    );
  }
  return searchTextByNote.get(note);
}

/** Returns the notes that have `tag` (null for any) and match `query`, which skips locked ones. */
export function filterNotes(notes, { query, tag }) {
  const words = splitSearchWords(query);
  return notes.filter(
    (note) =>
      (tag === null || hasTag(note.tags, tag)) &&
      (words.length === 0 || (!note.locked && containsAllWords(getNoteSearchText(note), words))),
  );
}
