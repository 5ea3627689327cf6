import { useTranslation } from 'react-i18next';
import { useRevokeLink } from '../../hooks/sharing/useShares';
import { useFormat } from '../../hooks/useFormat';
import IconTile from '../common/IconTile';
import RevocableRow from './RevocableRow';

export default function LinkRow({ document, link, title, hasDivider }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mutation = useRevokeLink(document);

  return (
    <RevocableRow
      mutation={mutation}
      input={{ linkId: link.id }}
      revokeLabel={t('sharing.links.revoke')}
      leading={<IconTile icon="link-outline" tone="warning" isSmall isRound />}
      title={title}
      titleLines={1}
      subtitle={t('sharing.links.until', { date: format.formatInstant(link.expiresAt) })}
      hasDivider={hasDivider}
    />
  );
}
