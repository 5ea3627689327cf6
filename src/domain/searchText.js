import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
// Anything but Latin letters and punctuation, which normalise the same in every context.
const NON_LATIN_PATTERN = /[\u0250-\u1fff\u2070-\uffff]/;
// Hebrew points, Arabic vowel marks and tatweel, which writers usually omit.
const OPTIONAL_MARK_PATTERN = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u0640]/g;
// Soft hyphen, zero-width characters and direction marks, which arrive with pasted text.
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const APOSTROPHE_PATTERN = /[\u2018\u2019\u02bc]/g;
export const SEPARATOR_PATTERN = /[\s\-_./\\:,\u00b7\u2010-\u2015\u2212]/g;

function normalizeUnicode(text) {
  // `deburr` also maps the letters that have no decomposition, such as ł, ø, ı and ß.
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(/ς/g, 'σ')
    .normalize('NFC');
}

const normalizeCharacter = memoize(normalizeUnicode);

/** Returns `text` without differences of case, accents or character width. */
export function normalizeSearchText(text) {
  // Unicode normalisation is a slow native call in Hermes, which Latin text needs once per letter.
  return NON_LATIN_PATTERN.test(text)
    ? normalizeUnicode(text)
    : text.replace(NON_ASCII_PATTERN, normalizeCharacter).toLowerCase();
}

/** Returns the normalised words of `query`; none when it is blank. */
export function splitSearchWords(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns whether `normalizedText` contains all of `words`, in any order. */
export function containsAllWords(normalizedText, words) {
  return words.every((word) => normalizedText.includes(word));
}

/** Returns `text` without the spaces and punctuation that group the characters of a number. */
export function removeSeparators(text) {
  return text.replace(SEPARATOR_PATTERN, '');
}
