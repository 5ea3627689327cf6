import { isSharedDocument } from '../../domain/documentList';
import { toTimestamp } from '../../domain/time';

/** Creates the use cases that change a document. */
export function createDocuments({ records, clock }) {
  /** Pins or unpins an own document on every device, or a shared one on this device only. */
  async function setPinned(document, isPinned) {
    const pinnedAt = isPinned ? toTimestamp(clock.getNowMs()) : null;
    if (isSharedDocument(document)) {
      await records.updateLocal('sharedDocument', document.id, (local) => ({ ...local, pinnedAt }));
    } else {
      await records.saveRecord('document', document.id, { pinnedAt });
    }
  }

  return { setPinned };
}
