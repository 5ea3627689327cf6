import { getCalendars, getLocales } from 'expo-localization';

export function createClock() {
  return {
    getNowMs: () => Date.now(),
    // Hermes caches its own zone until restart, so the system is asked every time.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getMonotonicMs: () => performance.now(),
  };
}

export function createLocale() {
  return {
    getLanguageTag: () => getLocales()[0].languageTag,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  };
}
