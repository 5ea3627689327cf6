import '@expo/metro-runtime';
import { router } from 'expo-router';
import { registerApp } from '../src/registerApp';
import { createChooserIdentityProvider } from './accounts/chooserIdentityProvider';
import { createDependencies } from './createDependencies';
import { pollOutbox } from './pollOutbox';

const dependencies = createDependencies({
  identityProvider: createChooserIdentityProvider(),
  errorReporter: { report: (error) => console.warn('Reported error:', error) },
});
const appServices = registerApp(dependencies);

// Only the dev server has the outbox route; tests serve an export.
if (__DEV__) {
  pollOutbox(appServices);
}

// For the debugger console and the browser tests.
globalThis.valise = {
  dependencies,
  router,
  getServices: () => ({ ...appServices, ...appServices.session.store.getState().account }),
};
