/** Returns `runOnce(key, task)`. Calls with the `key` of a running task share its promise. */
export function createDeduplicator() {
  const activePromises = new Map();

  return function runOnce(key, task) {
    if (!activePromises.has(key)) {
      activePromises.set(
        key,
        task().finally(() => activePromises.delete(key)),
      );
    }
    return activePromises.get(key);
  };
}
