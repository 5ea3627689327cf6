import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

/** Provides the app's services, joined by those of the signed-in account. */
export function ServicesProvider({ appServices, children }) {
  const account = useStore(appServices.session.store, (state) => state.account);
  const services = useMemo(() => ({ ...appServices, ...account }), [appServices, account]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
