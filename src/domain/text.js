/** Orders two strings by UTF-16 code unit, which is time order for ISO dates and timestamps. */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Returns at most `maxLength` code units of `text`, trimmed and without a split surrogate pair. */
export function truncateText(text, maxLength) {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}
