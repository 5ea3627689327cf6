import { browserLocalPersistence } from 'firebase/auth';
import { createBrowserCore, createBrowserNetwork } from './core';
import { keepCoveredScreenLayout } from './coveredScreens';
import { createBrowserFileAdapters } from './files';
import { createBrowserReminderAdapters } from './reminders';
import { createBrowserViewerAdapters } from './viewer';
import { connectEmulators } from '../connectEmulators';

/** The dependencies in a browser. */
export function createDependencies(entryDependencies) {
  keepCoveredScreenLayout();
  const network = createBrowserNetwork();
  const { adapters } = connectEmulators({
    origin: location.origin,
    persistence: browserLocalPersistence,
    network,
  });
  const core = createBrowserCore({ ...entryDependencies, ...adapters, network });
  return {
    ...core,
    ...createBrowserFileAdapters(core),
    ...createBrowserViewerAdapters(core),
    ...createBrowserReminderAdapters(core),
  };
}
