import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createDeviceDependencies } from '../../src/platform/createDeviceDependencies';
import { createNetwork } from '../../src/platform/network';
import { connectEmulators } from '../connectEmulators';
import { createFakePushService } from '../fakes/reminders/pushService';

/** The dependencies on a phone, which reaches the emulators through the dev server it loaded from. */
export function createDependencies(entryDependencies) {
  const network = createNetwork(entryDependencies);
  const { adapters } = connectEmulators({
    origin: `http://${Constants.expoConfig.hostUri}`,
    persistence: getReactNativePersistence(AsyncStorage),
    network,
  });
  return {
    ...createDeviceDependencies({ ...entryDependencies, ...adapters, network }),
    pushService: createFakePushService(),
  };
}
