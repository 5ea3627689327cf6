import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getUtcOffsetMs, isValidTimeZone, parseAsUtc } from '../../domain/time';
import { formatUtcOffset, getTimeZoneCity } from '../../domain/timeZoneSearch';
import { useTimeZoneSearch } from '../../hooks/items/useTimeZoneSearch';
import { useTimeZone } from '../../hooks/useNow';
import { spacing } from '../../theme';
import EmptyState from '../common/EmptyState';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import SearchableList from './SearchableList';

/** Lists zones with the UTC offset that each has around `wallClock`. */
export default function TimeZoneList({ value, wallClock, onSelect }) {
  const { t } = useTranslation();
  const deviceZone = useTimeZone();
  const [query, setQuery] = useState('');
  const zones = useTimeZoneSearch(query, value, deviceZone);

  function renderZone({ name, countryName }) {
    // The bundled list can be newer than the phone's time zone database.
    const isKnown = isValidTimeZone(name);
    const subtitle = [name === deviceZone && t('tasks.timeZones.device'), countryName];
    return (
      <ListRow
        role="radio"
        aria-checked={name === value}
        disabled={!isKnown}
        title={getTimeZoneCity(name)}
        subtitle={subtitle.filter(Boolean).join(' · ') || undefined}
        value={isKnown ? formatUtcOffset(getUtcOffsetMs(parseAsUtc(wallClock), name)) : undefined}
        trailing={name === value ? <Icon name="checkmark-circle" color="accent" /> : null}
        onPress={() => onSelect(name)}
      />
    );
  }

  return (
    <SearchableList
      query={query}
      onQueryChange={setQuery}
      placeholder={t('tasks.timeZones.search')}
      results={zones}
      getKey={(zone) => zone.name}
      renderResult={renderZone}
      dividerInset={spacing.rowPadding}
      emptyState={
        <EmptyState
          icon="globe-outline"
          title={t('tasks.timeZones.emptyTitle')}
          message={t('tasks.timeZones.emptyMessage')}
        />
      }
    />
  );
}
