import { useTranslation } from 'react-i18next';
import ScrollScreen from '../../src/components/common/ScrollScreen';
import StackHeader from '../../src/components/common/StackHeader';
import SummaryCard from '../../src/components/common/SummaryCard';
import TopicList from '../../src/components/settings/TopicList';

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
      <SummaryCard overline={t('heroLabel')} title={t('heroTitle')} message={t('heroMessage')} />
      <TopicList title={t('storageSection')} keyPrefix={TOPIC_KEY_PREFIX} topics={STORAGE_TOPICS} />
      <TopicList title={t('accessSection')} keyPrefix={TOPIC_KEY_PREFIX} topics={ACCESS_TOPICS} />
    </ScrollScreen>
  );
}
