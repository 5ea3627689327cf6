import '@expo/metro-runtime';
import { router } from 'expo-router';
import { registerApp } from '../src/registerApp';
import { createChooserIdentityProvider } from './accounts/chooserIdentityProvider';
import { pollOutbox } from './pollOutbox';

// Each side imports modules that fail on the other, so only one may be evaluated.
const { createDependencies, mountOverlay } =
  process.env.EXPO_OS === 'web' ? require('./browser') : require('./phone');

const dependencies = createDependencies({
  identityProvider: createChooserIdentityProvider({ mountOverlay }),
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
