import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAgendaSections } from '../../domain/agenda';
import { useItemActions } from '../../hooks/items/useItemActions';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import SectionHeader from '../common/SectionHeader';
import TabList from '../common/TabList';
import ItemRow from './ItemRow';

function flattenSections(sections) {
  return sections.flatMap(({ heading, date, entries }, sectionIndex) => {
    const rows = entries.map((entry, index) => ({
      key: entry.item.id,
      type: entry.item.kind,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    }));
    const headingRow = { key: date ?? heading, type: 'heading', heading, date, sectionIndex };
    return heading === null ? rows : [headingRow, ...rows];
  });
}

export default function AgendaList({ agenda, segment, header, placeholder }) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useItemActions();
  // One guard for all rows: a checked row leaves at once, and the next one takes its position.
  const acceptTap = useDoubleTapGuard();
  const rows = useMemo(
    () => flattenSections(getAgendaSections(agenda, segment)),
    [agenda, segment],
  );

  const renderRow = useCallback(
    ({ item: row }) => {
      if (row.type === 'heading') {
        const title = row.date
          ? format.formatRelativeDate(row.date, { hasWeekday: true })
          : t(`tasks.headings.${row.heading}`);
        return (
          <View style={[styles.heading, row.sectionIndex > 0 && styles.laterHeading]}>
            <SectionHeader title={title} />
          </View>
        );
      }
      const { item, occurrence, status } = row.entry;
      return (
        <ItemRow
          item={item}
          occurrence={occurrence}
          status={status}
          isFirst={row.isFirst}
          isLast={row.isLast}
          actions={actions}
          acceptTap={acceptTap}
        />
      );
    },
    [acceptTap, actions, format, t],
  );

  return <TabList rows={rows} renderRow={renderRow} header={header} placeholder={placeholder} />;
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.screenGutter,
    paddingBottom: spacing.sm,
  },
  laterHeading: { paddingTop: spacing.md },
});
