const VALUE_NAME = 'documentDraft';

/**
 * Keeps the document form's values while a picker is open, because Android may destroy the
 * activity meanwhile. A draft is `{ documentId, isNew, initialValues, values }`.
 */
export function createDocumentDraft({ recordStore }) {
  let currentDraft = null;

  /** Loads and returns the draft that an interrupted form left, or null. */
  async function loadDraft() {
    currentDraft = await recordStore.readValue(VALUE_NAME);
    return currentDraft;
  }

  async function saveDraft(draft) {
    currentDraft = draft;
    await recordStore.writeValue(VALUE_NAME, draft);
  }

  async function clearDraft() {
    if (currentDraft !== null) {
      await saveDraft(null);
    }
  }

  return { loadDraft, saveDraft, clearDraft, getDraft: () => currentDraft };
}
