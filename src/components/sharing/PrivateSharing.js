import { useTranslation } from 'react-i18next';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import GrantForm from './GrantForm';
import GrantRow from './GrantRow';
import LinkRow from './LinkRow';

/** `shares` is null while it is unknown. */
export default function PrivateSharing({ document, shares, form, isDisabled }) {
  const { t } = useTranslation();

  return (
    <>
      <GrantForm document={document} form={form} isDisabled={isDisabled} />
      {shares && (
        <>
          <SectionHeader title={t('sharing.grants.heading')} />
          <Card>
            {shares.grants.map((grant, index) => (
              <GrantRow
                key={grant.id}
                document={document}
                grant={grant}
                hasDivider={index > 0}
                onPress={() =>
                  form.reset(
                    { email: grant.recipientEmail, permission: grant.permission },
                    { keepDefaultValues: true },
                  )
                }
              />
            ))}
            {shares.links.map((link, index) => (
              <LinkRow
                key={link.id}
                document={document}
                link={link}
                title={t('sharing.links.anyone')}
                hasDivider={shares.grants.length + index > 0}
              />
            ))}
            {shares.grants.length + shares.links.length === 0 && (
              <ListRow
                icon="lock-closed-outline"
                tone="success"
                title={t('sharing.grants.nobody')}
                subtitle={t('sharing.grants.nobodyHint')}
              />
            )}
          </Card>
        </>
      )}
    </>
  );
}
