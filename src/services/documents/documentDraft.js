const VALUE_NAME = 'documentDraft';

/**
 * Keeps the document form's values while a picker is open, because Android may destroy the
 * activity meanwhile. A draft is `{ documentId, isNew, initialValues, values }`.
 */
export function createDocumentDraft({ recordStore }) {
  let currentDraft = null;

  /** Returns the draft of an interrupted form, or null. It is offered at one start only. */
  async function takeDraft() {
    currentDraft = await recordStore.readValue(VALUE_NAME);
    if (currentDraft !== null) {
      await recordStore.writeValue(VALUE_NAME, null);
    }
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

  return { takeDraft, saveDraft, clearDraft, getDraft: () => currentDraft };
}
