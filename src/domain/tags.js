import { compareStrings } from './text';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the value under which spellings of `tag` that differ only in letter case are equal. */
function getTagKey(tag) {
  return tag.toLowerCase();
}

/** Returns typed `text` without a leading `#` or surplus whitespace. */
function normalizeTag(text) {
  return text
    .normalize('NFC')
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function findTag(tags, tag) {
  const key = getTagKey(tag);
  return tags.find((candidate) => getTagKey(candidate) === key);
}

/** Returns whether `tags` contains `tag`, ignoring letter case. */
export function hasTag(tags, tag) {
  return findTag(tags, tag) !== undefined;
}

/** Returns the distinct tags of `records`, most used first, each in its first spelling. */
export function collectTags(records) {
  const usageByKey = new Map();
  for (const record of records) {
    for (const tag of record.tags ?? []) {
      const key = getTagKey(tag);
      const usage = usageByKey.get(key) ?? { key, tag, count: 0 };
      usage.count += 1;
      usageByKey.set(key, usage);
    }
  }
  return [...usageByKey.values()]
    .sort((first, second) => second.count - first.count || compareStrings(first.key, second.key))
    .map((usage) => usage.tag);
}

/** Returns the `knownTags` that contain `query` and are not in `selectedTags`. */
export function suggestTags(knownTags, selectedTags, query = '') {
  const queryKey = getTagKey(normalizeTag(query));
  return knownTags
    .filter((tag) => getTagKey(tag).includes(queryKey) && !hasTag(selectedTags, tag))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns `tags` plus `text`, spelled as in `knownTags`; `tags` itself for a blank or duplicate. */
export function addTag(tags, text, knownTags = []) {
  const tag = normalizeTag(text);
  if (tag === '' || hasTag(tags, tag)) {
    return tags;
  }
  return [...tags, findTag(knownTags, tag) ?? tag];
}

/** Returns `tags` as "#first #second". */
export function formatTags(tags) {
  return tags.map((tag) => `#${tag}`).join(' ');
}
