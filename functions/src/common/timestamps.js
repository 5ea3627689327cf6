/** Returns the stored form of an instant. These strings sort in time order. */
export function toTimestamp(epochMs) {
  return new Date(epochMs).toISOString();
}
