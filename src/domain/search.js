import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { getExpiryStatus } from './expiry';
import { resolveFolderId } from './folders';
import { normalizeSearchText, removeSeparators, splitSearchWords } from './searchText';

// Records are immutable, so a new index normalises only the documents that changed.
const textCache = new WeakMap();

function getNormalizedText(document) {
  if (!textCache.has(document)) {
    const tags = (document.tags ?? []).map((tag) => `#${tag}`);
    textCache.set(document, {
      title: normalizeSearchText(document.title ?? ''),
      details: normalizeSearchText([...tags, document.notes, document.ownerName].join('\n')),
      number: removeSeparators(normalizeSearchText(document.docNumber ?? '')),
    });
  }
  return textCache.get(document);
}

/**
 * Returns an index of `documents` that normalises their text on the first query.
 * `folderNames` (a Map by id) and `typeLabels` (an object by type) hold the displayed names;
 * without them a document is found by its folder id and type.
 */
export function createSearchIndex(documents, { folderNames, typeLabels } = {}) {
  const getFolderId = ({ folderId }) =>
    folderNames ? resolveFolderId(folderId, folderNames) : folderId;
  const normalizeLabel = memoize(normalizeSearchText);

  function createEntry(document) {
    const typeLabel = typeLabels?.[document.type] ?? document.type ?? '';
    const folderName = folderNames ? folderNames.get(getFolderId(document)) : document.folderId;
    const labels = normalizeLabel(`${typeLabel}\n${folderName ?? ''}`);
    return { document, labels, text: getNormalizedText(document) };
  }

  return { documents, getFolderId, getEntries: once(() => documents.map(createEntry)) };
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
function getMatchScore({ text, labels }, terms) {
  let score = 0;
  // An indexed loop, because Hermes allocates an iterator per `for...of`.
  for (let index = 0; index < terms.length; index += 1) {
    const { word, number } = terms[index];
    if (text.title.includes(word)) {
      score += 2;
    } else if (
      !labels.includes(word) &&
      !text.details.includes(word) &&
      !(number !== '' && text.number.includes(number))
    ) {
      return -1;
    }
  }
  return score > 0 && text.title.startsWith(terms[0].word) ? score + 1 : score;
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
  searchIndex.getEntries().forEach((entry) => {
    const score = matchesFilters(entry.document) ? getMatchScore(entry, terms) : -1;
    if (score >= 0) {
      buckets[score].push(entry.document);
    }
  });
  return [].concat(...buckets.reverse());
}
