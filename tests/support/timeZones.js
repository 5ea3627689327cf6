/**
 * Returns a zone in which it is now about noon. The emulators stamp records with the real time, and
 * in this zone their date stays "Today" for the whole test.
 */
export function getNoonTimeZone() {
  // The sign in these zone names is inverted: Etc/GMT+5 is UTC-5.
  const hoursWestOfUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWestOfUtc < 0 ? '' : '+'}${hoursWestOfUtc}`;
}
