import { getExpiryStatus } from './expiry';
import { resolveFolderId } from './folders';
import { normalizeSearchText, removeSeparators, splitSearchWords } from './searchText';

// Records are immutable, so a new index normalises only the documents that changed.
const entryCache = new WeakMap();

/** `text` starts with the title, so one scan finds a word and tells whether the title has it. */
function createEntry(document, typeLabel, folderName) {
  const title = normalizeSearchText(document.title ?? '');
  const tags = (document.tags ?? []).map((tag) => `#${tag}`).join('\n');
  const details = [typeLabel, folderName, tags, document.notes, document.ownerName].join('\n');
  const number = removeSeparators(normalizeSearchText(document.docNumber ?? ''));
  const text = `${title}\n${normalizeSearchText(details)}\n${number}`;
  return { text, titleLength: title.length, number, typeLabel, folderName };
}

/**
 * Returns an index of `documents` that normalises each one's text when `getEntry` first needs it.
 * `folderNames` (a Map by id) and `typeLabels` (an object by type) hold the displayed names;
 * without them a document is found by its folder id and type.
 */
export function createSearchIndex(documents, { folderNames, typeLabels } = {}) {
  const getFolderId = ({ folderId }) =>
    folderNames ? resolveFolderId(folderId, folderNames) : folderId;
  const entries = new Array(documents.length);

  function loadEntry(document) {
    const typeLabel = typeLabels?.[document.type] ?? document.type;
    const folderName = folderNames ? folderNames.get(getFolderId(document)) : document.folderId;
    let entry = entryCache.get(document);
    if (!entry || entry.typeLabel !== typeLabel || entry.folderName !== folderName) {
      entry = createEntry(document, typeLabel, folderName);
      entryCache.set(document, entry);
    }
    return entry;
  }

  const getEntry = (document, index) => (entries[index] ??= loadEntry(document));
  return { documents, getFolderId, getEntry };
}

/** A document passes when it matches any value of every non-empty filter. */
function createFilterPredicate({ getFolderId }, filters, currentDate) {
  const { types, tags, folderIds, expiryStatuses } = filters ?? {};
  const lowercaseTags = new Set(tags?.map((tag) => tag.toLowerCase()));
  const isSelectedTag = (tag) => lowercaseTags.has(tag.toLowerCase());

  return (document) =>
    !document.deletedAt &&
    (!types?.length || types.includes(document.type)) &&
    (!folderIds?.length || folderIds.includes(getFolderId(document))) &&
    (!tags?.length || Boolean(document.tags?.some(isSelectedTag))) &&
    (!expiryStatuses?.length ||
      expiryStatuses.includes(getExpiryStatus(document.expiryDate, currentDate)));
}

/** Returns -1 when a term is missing, else 2 per term in the title plus 1 for a title prefix. */
function getMatchScore(entry, terms) {
  let score = 0;
  // An indexed loop, because Hermes allocates an iterator per `for...of`.
  for (let index = 0; index < terms.length; index += 1) {
    const { word, number } = terms[index];
    const position = entry.text.indexOf(word);
    if (position >= 0 && position < entry.titleLength) {
      score += position === 0 && index === 0 ? 3 : 2;
    } else if (
      position < 0 &&
      (number === word || number === '' || !entry.number.includes(number))
    ) {
      return -1;
    }
  }
  return score;
}

/** Returns the matching documents, best match first; equal matches keep the index's order. */
export function searchDocuments(searchIndex, { query, filters, currentDate }) {
  const matchesFilters = createFilterPredicate(searchIndex, filters, currentDate);
  const terms = splitSearchWords(query ?? '').map((word) => ({
    word,
    number: removeSeparators(word),
  }));
  if (terms.length === 0) {
    return searchIndex.documents.filter(matchesFilters);
  }

  // Scores are small integers, so buckets replace a comparison sort. `flat` is slow in Hermes.
  const buckets = Array.from({ length: 2 * terms.length + 2 }, () => []);
  searchIndex.documents.forEach((document, index) => {
    const score = getMatchScore(searchIndex.getEntry(document, index), terms);
    if (score >= 0 && matchesFilters(document)) {
      buckets[score].push(document);
    }
  });
  return [].concat(...buckets.reverse());
}
