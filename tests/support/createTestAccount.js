import { createFakeDependencies } from '../../dev/fakes';
import { createAccountServices } from '../../src/services/createAccountServices';
import { createSystemPrompts } from '../../src/services/systemPrompts';
import { createSettingsStore } from '../../src/store/settingsStore';

export const TEST_USER = { id: 'user-1', email: 'user-1@example.com', displayName: 'Test User' };
const TEST_DEVICE_ID = 'device-1';

const stopFunctions = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map((stop) => stop())));

/**
 * Starts a signed-in account on a fake device with no server, and resolves with one flat object
 * of dependencies and services. `features` lists the `create<Area>Services` factories to run.
 * `restart()` resolves with new services on the same device.
 */
export async function createTestAccount(options = {}) {
  const { features = [], shouldWaitForLoad = true, dependencies, ...deviceOptions } = options;
  const device = dependencies ?? createFakeDependencies(deviceOptions);
  const settings = createSettingsStore(device);
  await settings.load();
  const context = { ...device, settings, systemPrompts: createSystemPrompts() };
  const account = { user: TEST_USER, deviceId: TEST_DEVICE_ID, onAccountDeleted: jest.fn() };
  const { services, stop } = createAccountServices(context, account, features);
  stopFunctions.push(stop);
  if (shouldWaitForLoad) {
    await services.recordStore.waitUntilLoaded();
  }

  async function restart(restartOptions) {
    await stop();
    return createTestAccount({ features, dependencies: device, ...restartOptions });
  }

  // `api` stays the fake, whose `handlers` and `calls` tests use.
  return { ...context, ...services, api: device.api, dependencies: device, stop, restart };
}
