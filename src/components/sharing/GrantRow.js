import { useTranslation } from 'react-i18next';
import { useRevokeGrant } from '../../hooks/sharing/useShares';
import Avatar from '../common/Avatar';
import RevocableRow from './RevocableRow';

export default function GrantRow({ document, grant, hasDivider, onPress }) {
  const { t } = useTranslation();
  const mutation = useRevokeGrant(document);
  const { recipientUserId, recipientName, recipientEmail, permission } = grant;

  return (
    <RevocableRow
      mutation={mutation}
      input={{ recipientUserId }}
      revokeLabel={t('sharing.grants.revoke', { name: recipientName })}
      leading={<Avatar name={recipientName} />}
      title={recipientName}
      subtitle={`${t(`sharing.permissions.${permission}`)} · ${recipientEmail}`}
      accessibilityHint={t('sharing.grants.changeHint')}
      hasDivider={hasDivider}
      onPress={onPress}
    />
  );
}
