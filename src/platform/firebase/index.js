import { getFunctions } from 'firebase/functions';
import { createApi } from './api';
import { createAuthClient } from './authClient';

/** The entry initialises `auth`, because its persistence depends on the runtime. */
export function createFirebaseAdapters({ auth, functionsBaseUrl, network }) {
  return {
    authClient: createAuthClient(auth),
    api: createApi({ functions: getFunctions(auth.app), baseUrl: functionsBaseUrl, network }),
  };
}
