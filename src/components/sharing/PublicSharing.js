import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LINK_EXPIRY_DAYS } from '../../domain/schemas/sharing';
import { useRequestId } from '../../hooks/sharing/useRequestId';
import { useCreateLink } from '../../hooks/sharing/useShares';
import Button from '../common/Button';
import ChipRow from '../common/ChipRow';
import ErrorNotice from '../common/ErrorNotice';
import Field from '../common/Field';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';
import LinkCard from './LinkCard';

const DEFAULT_EXPIRY_DAYS = 7;

export default function PublicSharing({ document, links, isDisabled }) {
  const { t } = useTranslation();
  const [expiresInDays, setExpiresInDays] = useState(DEFAULT_EXPIRY_DAYS);
  const { getRequestId, resetRequestId } = useRequestId();
  const { mutate, reset, variables, error, isPending } = useCreateLink(document);

  // After a lost response the link still appears in `links`, which completes the request.
  const isCreated = !isPending && links.some(({ id }) => id === variables?.linkId);
  useEffect(() => {
    if (isCreated) {
      resetRequestId();
      reset();
    }
  }, [isCreated, resetRequestId, reset]);

  function createLink() {
    mutate({ linkId: getRequestId(expiresInDays), expiresInDays });
  }

  return (
    <>
      <Notice
        icon="globe-outline"
        title={t('sharing.links.warningTitle')}
        message={t('sharing.links.warningMessage')}
      />
      <Field label={t('sharing.links.expiry')}>
        <ChipRow
          columns={LINK_EXPIRY_DAYS.length}
          label={t('sharing.links.expiry')}
          options={LINK_EXPIRY_DAYS.map((value) => ({
            value,
            label: t('sharing.links.days', { count: value }),
          }))}
          value={expiresInDays}
          onChange={setExpiresInDays}
        />
      </Field>
      <ErrorNotice error={error} onRetry={createLink} />
      <Button
        icon="link-outline"
        label={t('sharing.links.create')}
        isLoading={isPending}
        disabled={isDisabled}
        onPress={createLink}
      />
      {links.length > 0 && <SectionHeader title={t('sharing.links.heading')} />}
      {[...links].reverse().map((link) => (
        <LinkCard key={link.id} document={document} link={link} />
      ))}
    </>
  );
}
