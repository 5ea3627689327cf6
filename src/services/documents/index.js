import { createDocumentDraft } from './documentDraft';
import { createDocuments } from './documents';
import { createPinnedShortcuts } from './pinnedShortcuts';

export function createDocumentServices(context) {
  return {
    documents: createDocuments(context),
    documentDraft: createDocumentDraft(context),
    pinnedShortcuts: createPinnedShortcuts(context),
  };
}
