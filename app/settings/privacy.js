import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GradientCard from '../../src/components/common/GradientCard';
import ScrollScreen from '../../src/components/common/ScrollScreen';
import StackHeader from '../../src/components/common/StackHeader';
import Text from '../../src/components/common/Text';
import TopicList from '../../src/components/settings/TopicList';
import { spacing } from '../../src/theme';

const TOPIC_KEY_PREFIX = 'settings.privacy.topics';
const STORAGE_TOPICS = [
  { name: 'device', icon: 'phone-portrait-outline', tone: 'accent' },
  { name: 'server', icon: 'cloud-outline', tone: 'info' },
  { name: 'crashReports', icon: 'bug-outline', tone: 'neutral' },
];
const ACCESS_TOPICS = [
  { name: 'lockedNotes', icon: 'lock-closed-outline', tone: 'accent' },
  { name: 'recipients', icon: 'people-outline', tone: 'info' },
  { name: 'publicLinks', icon: 'link-outline', tone: 'warning' },
  { name: 'operator', icon: 'construct-outline', tone: 'neutral' },
];

export default function PrivacyScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.privacy' });
  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <GradientCard style={styles.hero}>
        <Text variant="overline" color="heroLabel">
          {t('heroLabel')}
        </Text>
        <Text variant="title" color="onGradient">
          {t('heroTitle')}
        </Text>
        <Text variant="bodySmall" color="onGradientMuted">
          {t('heroMessage')}
        </Text>
      </GradientCard>
      <TopicList title={t('storageSection')} keyPrefix={TOPIC_KEY_PREFIX} topics={STORAGE_TOPICS} />
      <TopicList title={t('accessSection')} keyPrefix={TOPIC_KEY_PREFIX} topics={ACCESS_TOPICS} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingVertical: spacing.lg },
});
