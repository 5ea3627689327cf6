import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AGENDA_SEGMENTS } from '../../domain/agenda';
import { spacing } from '../../theme';
import SegmentedControl from '../common/SegmentedControl';
import TagFilterRow from '../common/TagFilterRow';
import PermissionBanner from '../reminders/PermissionBanner';
import NextUpCard from './NextUpCard';

/** Everything above the rows of the Tasks tab. The props are the result of `useAgenda`. */
export default function AgendaHeader({ agenda, isLoaded, segment, setSegment, tags, tag, setTag }) {
  const { t } = useTranslation();
  const options = AGENDA_SEGMENTS.map((value) => ({
    value,
    label: t(`tasks.segments.${value}`),
    count: isLoaded ? agenda[value].length : undefined,
  }));

  return (
    <View style={styles.header}>
      <PermissionBanner />
      {agenda.nextUp && (
        <NextUpCard item={agenda.nextUp.item} occurrence={agenda.nextUp.occurrence} />
      )}
      <View style={styles.filters}>
        <SegmentedControl
          label={t('tasks.segmentsLabel')}
          options={options}
          value={segment}
          onChange={setSegment}
        />
        <TagFilterRow tags={tags} value={tag} onChange={setTag} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sectionGap,
    paddingHorizontal: spacing.screenGutter,
    paddingBottom: spacing.sectionGap,
  },
  filters: { gap: spacing.sm },
});
