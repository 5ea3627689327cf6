import isEqual from 'lodash/isEqual';
import { getViewerPath } from '../../domain/appLinks';
import { listPinnedDocuments } from '../../domain/documentList';
import { maskDocumentNumber } from '../../domain/documentNumber';
import { subscribeToChanges } from '../subscribeToChanges';

// Both launchers show four shortcuts at most.
const MAX_SHORTCUT_COUNT = 4;

function createShortcut(document) {
  return {
    id: document.id,
    title: maskDocumentNumber(document.title, document.docNumber),
    href: getViewerPath(document.id),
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
    const documents = recordStore.listAllDocuments();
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

  return {
    start() {
      unsubscribe = subscribeToChanges(
        recordStore.state,
        ({ isLoaded, records }) => [isLoaded, records.document, records.sharedDocument],
        publishShortcuts,
      );
      publishShortcuts();
    },
    stop() {
      unsubscribe?.();
    },
  };
}
