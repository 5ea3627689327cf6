/** Returns handlers of the sync callables on an in-memory account, and its live documents. */
export function createServer() {
  const rows = new Map();
  let sequence = 0;

  function applyMutation(type, { id, deviceId, mutationId }, changes) {
    const stored = rows.get(id)?.record ?? { id, revision: 0, deletedAt: null, mutationIds: {} };
    if (stored.deletedAt !== null || stored.mutationIds[deviceId] >= mutationId) {
      return { record: stored };
    }
    const mutationIds = { ...stored.mutationIds, [deviceId]: mutationId };
    const record = { ...stored, ...changes, revision: stored.revision + 1, mutationIds };
    sequence += 1;
    rows.set(id, { type, record, sequence });
    return { record };
  }

  const deletion = { deletedAt: '2027-01-01T00:00:00.000Z' };
  return {
    handlers: {
      saveItem: (input) => applyMutation('item', input, input.changes),
      saveDocument: (input) => applyMutation('document', input, input.changes),
      deleteItem: (input) => applyMutation('item', input, deletion),
      deleteDocument: (input) => applyMutation('document', input, deletion),
      registerPushToken: () => ({}),
      listChanges: ({ cursor }) => ({
        changes: [...rows.values()].filter((row) => row.sequence > cursor),
        cursor: sequence,
        hasMore: false,
      }),
    },
    listDocuments: () =>
      [...rows.values()]
        .filter(({ type, record }) => type === 'document' && record.deletedAt === null)
        .map(({ record }) => record),
  };
}
