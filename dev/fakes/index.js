import { createFakeCore } from './core';
import { createFakeFileAdapters } from './files';
import { createNodeCrypto } from './nodeCrypto';
import { createFakeReminderAdapters } from './reminders';
import { createFakeViewerAdapters } from './viewer';

/**
 * Creates one fake device for Node. `options` takes `platformName`, `nowMs` (which freezes the
 * clock), `timeZone`, and any dependency to use in place of its fake.
 */
export function createFakeDependencies({ nowMs, timeZone, ...overrides } = {}) {
  const core = createFakeCore({ crypto: createNodeCrypto(), nowMs, timeZone, ...overrides });
  return {
    ...core,
    ...createFakeFileAdapters(core),
    ...createFakeViewerAdapters(core),
    ...createFakeReminderAdapters(core),
    ...overrides,
  };
}
