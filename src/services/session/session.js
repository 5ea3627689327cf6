import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { reportPermanentError } from '../errorReporting';
import { subscribeToResume } from '../subscribeToResume';
import { createDeviceAccounts } from './deviceAccounts';

/**
 * Who is signed in. Start-up trusts the cached account and waits for neither Firebase Auth nor the
 * network. `account` keeps its services after sign-out, for screens that are still unmounting.
 */
export function createSession(context, createAccountServices) {
  const { identityProvider, authClient, api, settings, systemPrompts, errorReporter } = context;
  const deviceAccounts = createDeviceAccounts(context);
  const store = createStore(() => ({
    status: 'restoring',
    user: null,
    hasExpired: false,
    account: null,
  }));
  const runTransition = pLimit(1);
  let stopAccount = null;
  let unsubscribers = [];
  let isStopped = false;

  const getSignedInUserId = () => store.getState().user?.id ?? null;

  async function openAccount({ user, deviceId }) {
    if (isStopped) {
      return;
    }
    const onAccountDeleted = () => signOut().catch(errorReporter.report);
    const { services, stop } = createAccountServices({ user, deviceId, onAccountDeleted });
    stopAccount = stop;
    // The first screen then renders once, with its rows, and not as a skeleton before that.
    await services.recordStore.waitForStartupRecords();
    store.setState({ status: 'signedIn', user, hasExpired: false, account: services });
  }

  async function closeAccount({ hasExpired }) {
    store.setState({ status: 'signedOut', user: null, hasExpired });
    await stopAccount();
    // Stopping cancels the timers that would remove the plaintext copies of shared files.
    await context.fileSystem.removeTemporaryFiles().catch(errorReporter.report);
  }

  function clearNotificationsAndShortcuts() {
    return Promise.all([context.notifications.clearAll(), context.shortcuts.setItems([])]);
  }

  async function eraseAccount(userId) {
    if (getSignedInUserId() === null) {
      await clearNotificationsAndShortcuts().catch(errorReporter.report);
    }
    await deviceAccounts.eraseAccountData(userId);
  }

  async function resumeErasures() {
    const accounts = await deviceAccounts.listAccounts();
    for (const { user } of accounts.filter(({ state }) => state === 'erasing')) {
      await eraseAccount(user.id);
    }
  }

  /** A deleted account looks like an expired session, so only the server can tell them apart. */
  async function eraseDeletedAccounts() {
    const accounts = await deviceAccounts.listAccounts();
    for (const { user } of accounts.filter(({ state }) => state === 'expired')) {
      const { status } = await api.call('getAccountStatus', { userId: user.id });
      if (status === 'deleted') {
        await runTransition(async () => {
          await deviceAccounts.setAccountState(user.id, 'erasing');
          await eraseAccount(user.id);
          store.setState({ hasExpired: false });
        });
      }
    }
  }

  function checkExpiredAccounts() {
    return eraseDeletedAccounts().catch((error) => reportPermanentError(errorReporter, error));
  }

  async function expireSession(authUserId) {
    const userId = getSignedInUserId();
    if (userId !== null && userId !== authUserId) {
      await closeAccount({ hasExpired: true });
      await deviceAccounts.setAccountState(userId, 'expired');
      checkExpiredAccounts();
    }
  }

  function handleAuthChange(authUserId) {
    // Changes while signed out come from this service's own sign-in and sign-out.
    if (getSignedInUserId() !== null) {
      runTransition(expireSession, authUserId).catch(errorReporter.report);
    }
  }

  async function restoreAccount() {
    const [accounts] = await Promise.all([deviceAccounts.listAccounts(), settings.load()]);
    const activeAccount = accounts.find(({ state }) => state === 'active');
    if (activeAccount) {
      await openAccount(activeAccount);
    } else {
      const hasExpired = accounts.some(({ state }) => state === 'expired');
      store.setState({ status: 'signedOut', hasExpired });
    }
  }

  async function start() {
    await runTransition(restoreAccount).catch((error) => {
      errorReporter.report(error);
      store.setState({ status: 'signedOut' });
    });
    if (!isStopped) {
      unsubscribers = [
        authClient.subscribe(handleAuthChange),
        subscribeToResume(context, checkExpiredAccounts),
      ];
      await runTransition(resumeErasures).catch(errorReporter.report);
      await checkExpiredAccounts();
    }
  }

  async function completeSignIn(idToken) {
    await settings.load();
    await resumeErasures();
    const user = await authClient.signIn(idToken);
    await api.call('createProfile', {});
    const accounts = await deviceAccounts.listAccounts();
    const otherAccounts = accounts.filter((account) => account.user.id !== user.id);
    for (const account of otherAccounts) {
      await deviceAccounts.setAccountState(account.user.id, 'expired');
      await clearNotificationsAndShortcuts();
    }
    await openAccount(
      await deviceAccounts.updateAccount(user.id, (account) => ({
        user,
        deviceId: account?.deviceId ?? context.crypto.createId(),
        state: 'active',
      })),
    );
  }

  /** Resolves without signing in when the user cancels the prompt. */
  async function signIn() {
    const idToken = await systemPrompts.run(() => identityProvider.requestIdToken());
    if (idToken !== null) {
      await runTransition(() => getSignedInUserId() ?? completeSignIn(idToken));
    }
  }

  /** Ends the session and erases everything of the account from this device. */
  function signOut() {
    return runTransition(async () => {
      const userId = getSignedInUserId();
      if (userId === null) {
        return;
      }
      // The marker lets an interrupted erasure resume. A full disk must not prevent erasing.
      await deviceAccounts.setAccountState(userId, 'erasing').catch(errorReporter.report);
      await closeAccount({ hasExpired: false });
      await Promise.all([authClient.signOut(), eraseAccount(userId)]);
    });
  }

  async function deleteAccount() {
    try {
      await api.call('deleteAccount', {});
    } catch (error) {
      // This code means that an earlier attempt succeeded and its response was lost.
      if (error.code !== 'account-deleted') {
        throw error;
      }
    }
    await signOut();
  }

  /** Resolves, once the session is restored, with the account's services or null. */
  function waitForAccount() {
    return runTransition(() => (getSignedInUserId() === null ? null : store.getState().account));
  }

  async function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    await stopAccount?.();
  }

  return { store, start, stop, signIn, signOut, deleteAccount, waitForAccount };
}
