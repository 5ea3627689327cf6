import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListRow from '../../src/components/common/ListRow';
import ScrollScreen from '../../src/components/common/ScrollScreen';
import TabHeader from '../../src/components/common/TabHeader';
import ReminderSettingsRows from '../../src/components/reminders/ReminderSettingsRows';
import AccountHero from '../../src/components/settings/AccountHero';
import AppearanceRow from '../../src/components/settings/AppearanceRow';
import AppLockRow from '../../src/components/settings/AppLockRow';
import SettingsSection from '../../src/components/settings/SettingsSection';
import SignOutRow from '../../src/components/settings/SignOutRow';
import StorageRow from '../../src/components/settings/StorageRow';
import { useServices } from '../../src/hooks/useServices';

export default function SettingsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const { appVersion } = useServices();
  return (
    <ScrollScreen header={<TabHeader title={t('title')} />}>
      <AccountHero />
      <SettingsSection title={t('sections.reminders')}>
        <ReminderSettingsRows />
      </SettingsSection>
      <SettingsSection title={t('sections.device')}>
        <AppLockRow />
        <AppearanceRow />
        <StorageRow />
      </SettingsSection>
      <SettingsSection title={t('sections.account')}>
        <SignOutRow />
        <ListRow
          hasDivider
          hasChevron
          isDestructive
          icon="trash-outline"
          title={t('deleteAccount.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </SettingsSection>
      <SettingsSection title={t('sections.about')}>
        <ListRow
          hasChevron
          icon="shield-checkmark-outline"
          tone="info"
          title={t('privacy.title')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          hasDivider
          icon="information-circle-outline"
          tone="neutral"
          title={t('version')}
          value={appVersion}
        />
      </SettingsSection>
    </ScrollScreen>
  );
}
