import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/errors';
import { toTimestamp } from '../../domain/time';
import { createBackoff } from '../createBackoff';
import { reportPermanentError, reportStorageError } from '../errorReporting';
import { subscribeToResume } from '../subscribeToResume';
import { createChangePuller } from './changePuller';
import { createMutationPusher } from './mutationPusher';

/** Decides when to exchange changes with the server, and reports the state of that. */
export function createSync(context) {
  const { recordStore, records, network, clock, errorReporter } = context;
  const sharedVersions = createStore(() => ({}));
  const puller = createChangePuller(context, {
    onSharedVersion: (version) => sharedVersions.setState({ version }),
  });
  const pusher = createMutationPusher(context, { onWriteStored: puller.skipOwnChange });
  const backoff = createBackoff(run);
  const store = createStore(() => ({
    status: 'idle',
    error: null,
    pendingCount: 0,
    rejectedCount: 0,
    lastSyncedAt: null,
    hasSyncedOnce: false,
  }));
  let unsubscribers = [];
  let activeRun = null;
  let isRunRequested = false;
  let isStopped = false;

  async function exchangeChanges() {
    const completedAt = await puller.loadCheckpoint();
    if (completedAt !== null && !store.getState().hasSyncedOnce) {
      store.setState({ hasSyncedOnce: true, lastSyncedAt: completedAt });
    }
    // A failure here must not block the pull, and the push repeats the attempt.
    await pusher.resolveNoteConflicts().catch((error) => reportStorageError(errorReporter, error));
    if (!network.isOnline()) {
      throw new AppError('offline', 'The device has no network connection');
    }
    store.setState({ status: 'syncing' });
    // Pulling first reveals that a note was locked elsewhere before its plaintext would be sent.
    try {
      await puller.pullChanges();
    } catch (error) {
      // A full disk must not keep edits from the server, nor deletions, which free space once sent.
      if (error.code === 'storage-full') {
        await pusher.pushMutations(
          ({ type, entry }) => type !== 'note' || entry.pending.isDeletion,
        );
      }
      throw error;
    }
    store.setState({ hasSyncedOnce: true });
    await pusher.pushMutations();
  }

  function handleFailure(error) {
    reportPermanentError(errorReporter, error);
    store.setState({ status: error.code === 'offline' ? 'offline' : 'failed', error });
    backoff.scheduleRetry();
  }

  async function runWhileRequested() {
    await recordStore.waitUntilLoaded();
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      backoff.cancelRetry();
      try {
        await exchangeChanges();
        backoff.reset();
        const lastSyncedAt = toTimestamp(clock.getNowMs());
        store.setState({ status: 'idle', error: null, lastSyncedAt });
        isRunRequested ||= pusher.hasSendableEntries();
      } catch (error) {
        if (!isStopped) {
          handleFailure(error);
        }
      }
    }
    activeRun = null;
  }

  /** Resolves after a run that started no earlier than this call. Never rejects. */
  function run() {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  /** Like `run`, and also resends the mutations that the server rejected. */
  async function retry() {
    await pusher.clearMutationErrors().catch(errorReporter.report);
    await run();
  }

  function handlePendingChange() {
    const { pendingEntries } = recordStore.state.getState();
    store.setState({
      pendingCount: pendingEntries.length,
      rejectedCount: pendingEntries.filter(({ entry }) => entry.pending.error !== null).length,
    });
    if (activeRun === null && pusher.hasSendableEntries()) {
      run();
    }
  }

  function start() {
    unsubscribers = [
      recordStore.state.subscribe(handlePendingChange),
      records.subscribeToUndoExpiry(handlePendingChange),
      subscribeToResume(context, run),
    ];
    run();
  }

  function stop() {
    isStopped = true;
    backoff.cancelRetry();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { store, run, retry, subscribeToSharedVersion: sharedVersions.subscribe, start, stop };
}
