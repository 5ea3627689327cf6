import isEqual from 'lodash/isEqual';
import { listPinnedDocuments } from '../../domain/documentList';
import { maskDocumentNumber } from '../../domain/documentNumber';

// Both launchers show four shortcuts at most.
const MAX_SHORTCUT_COUNT = 4;

function createShortcut(document) {
  return {
    id: document.id,
    title: maskDocumentNumber(document.title, document.docNumber),
    href: `/document/viewer?id=${document.id}`,
  };
}

/** Keeps the launcher shortcuts equal to the first pinned documents. */
export function createPinnedShortcuts({ recordStore, shortcuts, errorReporter }) {
  let publishedItems = null;
  let unsubscribe = null;

  async function publishShortcuts() {
    if (!recordStore.state.getState().isLoaded) {
      return;
    }
    const documents = ['document', 'sharedDocument'].flatMap((type) =>
      recordStore.listRecords(type),
    );
    const items = listPinnedDocuments(documents).slice(0, MAX_SHORTCUT_COUNT).map(createShortcut);
    if (isEqual(items, publishedItems)) {
      return;
    }
    publishedItems = items;
    try {
      await shortcuts.setItems(items);
    } catch (error) {
      publishedItems = null;
      errorReporter.report(error);
    }
  }

  function handleStateChange(state, previousState) {
    if (
      state.isLoaded !== previousState.isLoaded ||
      state.records.document !== previousState.records.document ||
      state.records.sharedDocument !== previousState.records.sharedDocument
    ) {
      publishShortcuts();
    }
  }

  return {
    start() {
      unsubscribe = recordStore.state.subscribe(handleStateChange);
      publishShortcuts();
    },
    stop() {
      unsubscribe?.();
    },
  };
}
