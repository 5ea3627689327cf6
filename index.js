import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';
import { createDeviceDependencies } from './src/platform/createDeviceDependencies';
import { createErrorReporter } from './src/platform/errorReporter';
import { createFirebaseAdapters } from './src/platform/firebase';
import { createGoogleIdentityProvider } from './src/platform/googleIdentityProvider';
import { createNetwork } from './src/platform/network';
import { registerApp } from './src/registerApp';

const { firebase, functionsBaseUrl, googleClientIds, sentryDsn } = Constants.expoConfig.extra;

const errorReporter = createErrorReporter({ dsn: sentryDsn });
const network = createNetwork({ errorReporter });
const auth = initializeAuth(initializeApp(firebase), {
  persistence: getReactNativePersistence(AsyncStorage),
});

registerApp(
  createDeviceDependencies({
    errorReporter,
    network,
    identityProvider: createGoogleIdentityProvider({ clientId: googleClientIds[Platform.OS] }),
    ...createFirebaseAdapters({ auth, functionsBaseUrl, network }),
  }),
);
