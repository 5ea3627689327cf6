import once from 'lodash/once';
import { useMemo } from 'react';
import { isValidTimeZone } from '../../domain/time';
import { createTimeZoneIndex, searchTimeZones } from '../../domain/timeZoneSearch';

// Required on first use, so that start-up does not evaluate 120 kB of zone names.
const getTimeZoneIndex = once(() => createTimeZoneIndex(require('@vvo/tzdb/raw-time-zones.json')));

/** Returns the zones that match `query`; a blank query starts with the two given zones. */
export function useTimeZoneSearch(query, selectedZone, deviceZone) {
  return useMemo(
    () =>
      searchTimeZones(
        getTimeZoneIndex(),
        query,
        [selectedZone, deviceZone].filter(isValidTimeZone),
      ),
    [query, selectedZone, deviceZone],
  );
}
