import { addEventListener } from 'expo-linking';
import { usePathname } from 'expo-router';
import { TabActions } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { getLinkPath, isStackPath } from '../../domain/appLinks';

/** Makes Back from a link land on Documents, whichever tab was selected when the link arrived. */
export function useFirstTabBeneathLinks(tabNavigation) {
  const pathname = usePathname();
  const linkPathRef = useRef(null);

  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => {
      linkPathRef.current = getLinkPath(url);
    });
    return () => subscription.remove();
  }, []);

  // The router drops a link if the tab changes at the same time, so this waits for its screen.
  useEffect(() => {
    if (isStackPath(pathname) && linkPathRef.current?.startsWith(pathname)) {
      // Unlike `navigate`, `jumpTo` leaves the screens above the tabs open.
      tabNavigation.dispatch(TabActions.jumpTo('index'));
    }
    linkPathRef.current = null;
  }, [pathname, tabNavigation]);
}
