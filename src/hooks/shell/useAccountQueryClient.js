import { focusManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

// `api.call` detects being offline and times out by itself, and screens offer Retry.
const CALL_OPTIONS = { networkMode: 'always', retry: false };

/** Returns the query client. Its cache is dropped whenever the signed-in account changes. */
export function useAccountQueryClient() {
  const { appState } = useServices();
  const userId = useSession((state) => state.user?.id);
  const queryClient = useMemo(
    () => new QueryClient({ defaultOptions: { queries: CALL_OPTIONS, mutations: CALL_OPTIONS } }),
    [],
  );

  useEffect(() => () => queryClient.clear(), [queryClient, userId]);
  useEffect(
    () => appState.subscribe((state) => focusManager.setFocused(state === 'active')),
    [appState],
  );
  return queryClient;
}
