import { createSettingsStore } from '../store/settingsStore';
import { createAppLock } from './appLock';
import { createAccountServices } from './createAccountServices';
import { createSession } from './session/session';
import { createSystemPrompts } from './systemPrompts';

/** Returns `dependencies` with the services that outlive a session, and starts restoring one. */
export function createAppServices(dependencies) {
  const context = {
    ...dependencies,
    settings: createSettingsStore(dependencies),
    systemPrompts: createSystemPrompts(),
  };
  const session = createSession(context, (account) => createAccountServices(context, account));
  const appLock = createAppLock({ ...context, session });
  appLock.start();
  session.start();

  function stop() {
    appLock.stop();
    return session.stop();
  }

  return { ...context, session, appLock, stop };
}
