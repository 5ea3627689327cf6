import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import ListRow from '../common/ListRow';
import OptionSheet from '../common/OptionSheet';

export default function AppearanceRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.appearance' });
  const { settings } = useServices();
  const { showErrorToast } = useToast();
  const appearance = useSettings((state) => state.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    {
      value: 'system',
      label: t('system'),
      subtitle: t('systemDescription'),
      icon: 'phone-portrait-outline',
    },
    { value: 'light', label: t('light'), icon: 'sunny-outline', tone: 'warning' },
    { value: 'dark', label: t('dark'), icon: 'moon-outline', tone: 'info' },
  ];
  return (
    <>
      <ListRow
        hasDivider
        hasChevron
        icon="contrast"
        tone="info"
        title={t('title')}
        value={t(appearance)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('title')}
        options={options}
        value={appearance}
        onChange={(value) => settings.update({ appearance: value }).catch(showErrorToast)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
