import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

const NO_SHARES = { grants: [], links: [], commentCount: 0 };

const getQueryKey = (document) => ['shares', document.ownerId, document.id];

/** Queries the grants and links of an own `document`. One without a file cannot have any. */
export function useShares(document) {
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const hasFile = Boolean(document.fileKey);
  const { data, error, refetch } = useQuery({
    queryKey: getQueryKey(document),
    queryFn: () => sharing.listShares(document),
    enabled: hasFile && isOnline,
  });
  return { shares: hasFile ? (data ?? null) : NO_SHARES, error, refetch };
}

/**
 * A mutation that calls `sharing[name]`. Success applies `getChanges(shares, result, input)` to the
 * cached shares and shows `getMessage(result)`.
 */
function useShareMutation(document, { name, getChanges, getMessage }) {
  const { sharing, haptics } = useServices();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(document);

  return useMutation({
    mutationFn: (input) => sharing[name](document, input),
    onSuccess: (result, input) => {
      queryClient.setQueryData(queryKey, (shares = NO_SHARES) => ({
        ...shares,
        ...getChanges(shares, result, input),
      }));
      haptics.playSuccess();
      showToast(getMessage(result));
    },
    // A call that timed out may still have taken effect.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useGrantAccess(document) {
  const { t } = useTranslation();
  return useShareMutation(document, {
    name: 'grantAccess',
    getChanges: ({ grants }, { grant }) => ({
      grants: sortBy(unionBy([grant], grants, 'id'), 'createdAt'),
    }),
    getMessage: ({ grant }) => t('sharing.grants.granted', { name: grant.recipientName }),
  });
}

export function useRevokeGrant(document) {
  const { t } = useTranslation();
  return useShareMutation(document, {
    name: 'revokeGrant',
    getChanges: ({ grants }, _result, { recipientUserId }) => ({
      grants: grants.filter((grant) => grant.recipientUserId !== recipientUserId),
    }),
    getMessage: () => t('sharing.grants.revoked'),
  });
}

export function useCreateLink(document) {
  const { t } = useTranslation();
  return useShareMutation(document, {
    name: 'createShareLink',
    getChanges: ({ links }, { link }) => ({ links: unionBy(links, [link], 'id') }),
    getMessage: () => t('sharing.links.created'),
  });
}

export function useRevokeLink(document) {
  const { t } = useTranslation();
  return useShareMutation(document, {
    name: 'revokeShareLink',
    getChanges: ({ links }, _result, { linkId }) => ({
      links: links.filter((link) => link.id !== linkId),
    }),
    getMessage: () => t('sharing.links.revoked'),
  });
}
