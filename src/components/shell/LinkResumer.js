import { addEventListener } from 'expo-linking';
import { router, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getResumablePath } from '../../domain/appLinks';
import { useSession } from '../../hooks/useSession';

/** Opens, after sign-in, the link that launched the app or arrived while signed out. */
export default function LinkResumer() {
  const status = useSession((state) => state.status);
  const href = useUnstableGlobalHref();
  const pendingPathRef = useRef(getResumablePath(href));
  const wasSignedOutRef = useRef(false);

  useEffect(() => {
    if (status === 'signedOut') {
      wasSignedOutRef.current = true;
      const subscription = addEventListener('url', ({ url }) => {
        pendingPathRef.current = getResumablePath(url) ?? pendingPathRef.current;
      });
      return () => subscription.remove();
    }
    if (status === 'signedIn') {
      if (wasSignedOutRef.current && pendingPathRef.current) {
        router.navigate(pendingPathRef.current);
      }
      pendingPathRef.current = null;
    }
    return undefined;
  }, [status]);

  return null;
}
