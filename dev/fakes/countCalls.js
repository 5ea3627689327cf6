/** Returns `methods` wrapped so that `callCounts[name]` holds the number of calls of each. */
export function countCalls(methods) {
  const callCounts = {};
  const countedMethods = { callCounts };
  for (const [name, method] of Object.entries(methods)) {
    callCounts[name] = 0;
    countedMethods[name] = (...args) => {
      callCounts[name] += 1;
      return method(...args);
    };
  }
  return countedMethods;
}
