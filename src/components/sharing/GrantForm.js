import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GRANT_PERMISSIONS } from '../../domain/schemas/sharing';
import { useGrantAccess } from '../../hooks/sharing/useShares';
import Button from '../common/Button';
import ControlledTextField from '../common/ControlledTextField';
import ErrorNotice from '../common/ErrorNotice';
import OptionCards from '../common/OptionCards';
import Text from '../common/Text';
import { PERMISSION_STYLES } from './permissions';

const EMAIL_ERROR_CODES = ['recipient-not-found', 'recipient-is-owner'];

/** `form` holds `{ email, permission }`. */
export default function GrantForm({ document, form, isDisabled }) {
  const { t } = useTranslation();
  const { mutate, error, isPending } = useGrantAccess(document);
  const { field: permission } = useController({ control: form.control, name: 'permission' });

  function handleError({ code }) {
    if (EMAIL_ERROR_CODES.includes(code)) {
      form.setError('email', { message: t(`errors.${code}`) });
    }
  }

  const grantAccess = form.handleSubmit((values) =>
    mutate(values, { onSuccess: () => form.reset(), onError: handleError }),
  );

  return (
    <>
      <ControlledTextField
        control={form.control}
        name="email"
        icon="mail-outline"
        label={t('sharing.grants.email')}
        placeholder={t('sharing.grants.emailPlaceholder')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        returnKeyType="done"
      />
      <OptionCards
        label={t('sharing.grants.permission')}
        options={GRANT_PERMISSIONS.map((value) => ({
          value,
          icon: PERMISSION_STYLES[value].icon,
          label: t(`sharing.permissions.${value}`),
          description: t(`sharing.grants.descriptions.${value}`),
        }))}
        value={permission.value}
        onChange={permission.onChange}
      />
      <ErrorNotice
        error={EMAIL_ERROR_CODES.includes(error?.code) ? null : error}
        onRetry={grantAccess}
      />
      <Button
        icon="person-add-outline"
        label={t('sharing.grants.submit')}
        isLoading={isPending}
        disabled={isDisabled}
        onPress={grantAccess}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('sharing.grants.disclosure')}
      </Text>
    </>
  );
}
