import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import ListRow from '../common/ListRow';
import SettingsSection from './SettingsSection';

/** Explanatory rows. Each topic's texts are `<keyPrefix>.<name>.title` and `.body`. */
export default function TopicList({ title, keyPrefix, topics }) {
  const { t } = useTranslation(undefined, { keyPrefix });
  return (
    <SettingsSection title={title}>
      {topics.map(({ name, icon, tone }, index) => (
        <ListRow
          key={name}
          hasDivider={index > 0}
          icon={icon}
          tone={tone}
          title={t(`${name}.title`)}
          subtitle={t(`${name}.body`)}
          style={styles.row}
        />
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.rowPadding },
});
