import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../domain/errors';
import { reportUnexpectedError } from '../../services/errorReporting';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns the mutation that deletes the account and signs out. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const { errorReporter, network, session } = useServices();
  const { showToast } = useToast();
  return useMutation({
    gcTime: 0,
    async mutationFn() {
      // Only a request that was never sent is certain to have deleted nothing.
      if (!network.isOnline()) {
        throw new AppError(
          'offline',
          'deleteAccount was not called because the device is offline',
          {
            details: { messageKey: 'settings.deleteAccount.offline' },
          },
        );
      }
      await session.deleteAccount();
    },
    onSuccess: () => showToast(t('settings.deleteAccount.deleted')),
    onError: (error) => reportUnexpectedError(errorReporter, error),
  });
}
