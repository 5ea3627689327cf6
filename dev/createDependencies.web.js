import { browserLocalPersistence } from 'firebase/auth';
import { createBrowserCore, createBrowserNetwork } from './browser/core';
import { keepCoveredScreenLayout } from './browser/coveredScreens';
import { createBrowserFileAdapters } from './browser/files';
import { createBrowserReminderAdapters } from './browser/reminders';
import { createBrowserViewerAdapters } from './browser/viewer';
import { connectEmulators } from './connectEmulators';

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
