/** Returns a deterministic generator (mulberry32) for `seed`. */
export function createRandom(seed) {
  let state = seed >>> 0;

  function getFraction() {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both `min` and `max` are inclusive. */
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    isChosen: (probability) => getFraction() < probability,
    pickValue: (values) => values[getInteger(0, values.length - 1)],
  };
}
