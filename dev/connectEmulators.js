import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { createFirebaseAdapters } from '../src/platform/firebase';

const FIREBASE_OPTIONS = { apiKey: 'demo-api-key', projectId: 'demo-valise' };

/** Returns the production Firebase adapters, connected through the emulator proxy at `origin`. */
export function connectEmulators({ origin, persistence, network, appName }) {
  const firebaseApp = initializeApp(FIREBASE_OPTIONS, appName);
  const auth = initializeAuth(firebaseApp, { persistence });
  connectAuthEmulator(auth, origin, { disableWarnings: true });
  const adapters = createFirebaseAdapters({
    auth,
    functionsBaseUrl: `${origin}/functions`,
    network,
  });
  return { firebaseApp, adapters };
}
