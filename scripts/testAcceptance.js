import { runTests } from './test';

/** Leading arguments select acceptance files by pattern; from the first option on, they go to Jest. */
export function main(args) {
  const optionIndex = args.findIndex((argument) => argument.startsWith('-'));
  const patterns = optionIndex < 0 ? args : args.slice(0, optionIndex);
  const pathPatterns = (patterns.length > 0 ? patterns : ['']).map(
    (pattern) => `tests/acceptance/.*(${pattern.replace(/^.*acceptance\//, '')})`,
  );
  return runTests([...pathPatterns, ...args.slice(patterns.length)]);
}
