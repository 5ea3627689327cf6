import max from 'lodash/max';
import { useTranslation } from 'react-i18next';
import { useShares } from '../../hooks/sharing/useShares';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import ListRow from '../common/ListRow';

const RECIPIENT_KEYS = ['sharedByLink', 'sharedWithOne', 'sharedWithTwo'];

/** Who can open an own `document`. It never says "Not shared" without the server's answer. */
export default function ShareStatusRow({ document, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { shares, error } = useShares(document);

  function getText() {
    if (shares === null) {
      const onlineKey = error ? 'sharing.status.failedHint' : 'sharing.status.loadingHint';
      return {
        title: t('sharing.status.loading'),
        subtitle: t(isOnline ? onlineKey : 'sharing.status.offlineHint'),
      };
    }
    const { grants, links } = shares;
    if (grants.length + links.length === 0) {
      return { title: t('sharing.status.private'), subtitle: t('sharing.status.privateHint') };
    }
    const [first, second] = grants.map(({ recipientName }) => recipientName.split(' ')[0]);
    const key = RECIPIENT_KEYS[grants.length] ?? 'sharedWithMany';
    const lastExpiresAt = max(links.map((link) => link.expiresAt));
    return {
      title: t(`sharing.status.${key}`, { first, second, count: grants.length - 1 }),
      subtitle: lastExpiresAt
        ? t('sharing.status.linkUntil', { date: format.formatInstantDate(lastExpiresAt) })
        : t('sharing.status.noLink'),
    };
  }

  return (
    <ListRow
      hasChevron
      hasDivider
      icon="people-outline"
      tone="info"
      onPress={onPress}
      {...getText()}
    />
  );
}
