import once from 'lodash/once';
import { createRecordStore } from '../store/recordStore';
import { createAccountApi } from './api';
import { createDocumentServices } from './documents';
import { createFileServices } from './files';
import { createItemServices } from './items';
import { createNoteServices } from './notes';
import { createRecords } from './records';
import { createReminderServices } from './reminders';
import { createSharingServices } from './sharing';
import { createStartupIndexServices } from './startupIndex';
import { subscribeToResume } from './subscribeToResume';
import { createSync } from './sync/sync';

const FEATURE_FACTORIES = [
  createDocumentServices,
  createFileServices,
  createItemServices,
  createNoteServices,
  createReminderServices,
  createSharingServices,
  createStartupIndexServices,
];

/** Creates and starts the services of one signed-in account. */
export function createAccountServices(
  appContext,
  { user, deviceId, onAccountDeleted },
  featureFactories = FEATURE_FACTORIES,
) {
  const api = createAccountApi({ api: appContext.api, onAccountDeleted });
  const recordStore = createRecordStore({ ...appContext, userId: user.id });
  const records = createRecords({ ...appContext, recordStore, user, deviceId });
  const sync = createSync({ ...appContext, api, recordStore, records, deviceId });
  const coreServices = { user, api, recordStore, records, sync };
  const services = Object.assign(
    {},
    coreServices,
    ...featureFactories.map((createFeature) => createFeature({ ...appContext, ...coreServices })),
  );

  recordStore.load();
  const unsubscribeFromResume = subscribeToResume(
    appContext,
    () => recordStore.state.getState().loadError && recordStore.load(),
  );
  Object.values(services).forEach((service) => service.start?.());

  async function stop() {
    unsubscribeFromResume();
    const stopResults = Object.values(services).map((service) => service.stop?.());
    await Promise.all([...stopResults, recordStore.close()]);
  }

  return { services, stop: once(stop) };
}
