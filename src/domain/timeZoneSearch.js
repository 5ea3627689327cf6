import { containsAllWords, normalizeSearchText, splitSearchWords } from './searchText';
import { compareStrings } from './text';
import { MINUTE_MS } from './time';

/** Returns the city in the name of `zone`: "New York" for "America/New_York". */
export function getTimeZoneCity(zone) {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns `offsetMs` as "GMT", "GMT+9" or "GMT−3:30". */
export function formatUtcOffset(offsetMs) {
  const minuteCount = Math.round(Math.abs(offsetMs) / MINUTE_MS);
  if (minuteCount === 0) {
    return 'GMT';
  }
  const minutes = minuteCount % 60 === 0 ? '' : `:${String(minuteCount % 60).padStart(2, '0')}`;
  return `GMT${offsetMs < 0 ? '−' : '+'}${Math.floor(minuteCount / 60)}${minutes}`;
}

function createIndexEntry({ name, countryName, alternativeName, abbreviation, mainCities, group }) {
  const cities = [getTimeZoneCity(name), ...mainCities, ...group.map(getTimeZoneCity)];
  return {
    name,
    countryName,
    cityKeys: cities.map(normalizeSearchText),
    searchText: normalizeSearchText(
      [name, ...cities, countryName, alternativeName, abbreviation].join('\n'),
    ),
  };
}

/** Returns a search index over the rows of tzdb's raw-time-zones.json, ordered by city. */
export function createTimeZoneIndex(rawTimeZones) {
  const utc = {
    name: 'UTC',
    countryName: '',
    alternativeName: 'Coordinated Universal Time',
    abbreviation: 'GMT',
    mainCities: [],
    group: [],
  };
  return [...rawTimeZones, utc]
    .map(createIndexEntry)
    .sort((first, second) => compareStrings(first.cityKeys[0], second.cityKeys[0]));
}

/**
 * Returns `{ name, countryName }` entries that match `query`, those with a city that starts with it
 * first. A blank query lists `preferredZones` and then every other zone.
 */
export function searchTimeZones(index, query, preferredZones) {
  const words = splitSearchWords(query);
  if (words.length === 0) {
    const preferred = [...new Set(preferredZones)].map(
      (name) => index.find((entry) => entry.name === name) ?? { name, countryName: '' },
    );
    return [...preferred, ...index.filter(({ name }) => !preferredZones.includes(name))];
  }
  const phrase = words.join(' ');
  const hasCityPrefix = ({ cityKeys }) => cityKeys.some((city) => city.startsWith(phrase));
  const matches = index.filter(({ searchText }) => containsAllWords(searchText, words));
  return [...matches.filter(hasCityPrefix), ...matches.filter((entry) => !hasCityPrefix(entry))];
}
