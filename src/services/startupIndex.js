import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { selectFirstAgendaIds } from '../domain/agenda';
import { listPinnedDocuments, sortDocuments } from '../domain/documentList';
import { sortNotes } from '../domain/noteList';
import { getLocalDate } from '../domain/time';
import { STARTUP_IDS_VALUE } from '../store/recordStore';

const FIRST_ROW_COUNT = 20;
// Leaves the JavaScript thread to the first screen.
const UPDATE_DELAY_MS = 2000;

const listFirstIds = (records) => records.slice(0, FIRST_ROW_COUNT).map(({ id }) => id);

function selectStartupIds({ listRecords }, now) {
  const documents = listRecords('document');
  const currentDate = getLocalDate(now.nowMs, now.timeZone);
  return {
    folder: listFirstIds(listRecords('folder')),
    document: union(
      listFirstIds(listPinnedDocuments(documents)),
      listFirstIds(sortDocuments(documents, currentDate)),
    ),
    sharedDocument: listFirstIds(listPinnedDocuments(listRecords('sharedDocument'))),
    item: selectFirstAgendaIds(listRecords('item'), now),
    note: listFirstIds(sortNotes(listRecords('note'))),
  };
}

/**
 * Stores which records fill the first screen of each tab, so that the next start loads them before
 * the rest. The list is only a load order: a stale one delays rows and loses none.
 */
export function createStartupIndexServices({ recordStore, sync, appState, clock, errorReporter }) {
  let unsubscribers = [];
  let updateTimer = null;

  async function updateIndex() {
    const now = { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
    const startupIds = selectStartupIds(recordStore, now);
    if (!isEqual(startupIds, await recordStore.readValue(STARTUP_IDS_VALUE))) {
      await recordStore.writeValue(STARTUP_IDS_VALUE, startupIds);
    }
  }

  async function update() {
    if (recordStore.state.getState().isLoaded) {
      await updateIndex().catch(
        (error) => error.code !== 'signed-out' && errorReporter.report(error),
      );
    }
  }

  function handleSyncChange({ hasSyncedOnce }, previous) {
    if (hasSyncedOnce && !previous.hasSyncedOnce) {
      updateTimer = setTimeout(update, UPDATE_DELAY_MS);
    }
  }

  function start() {
    unsubscribers = [
      sync.store.subscribe(handleSyncChange),
      appState.subscribe((state) => state !== 'active' && update()),
    ];
  }

  function stop() {
    clearTimeout(updateTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { startupIndex: { start, stop, update } };
}
