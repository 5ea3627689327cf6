/** Tracks the recipient's permission per document, in the order that the server accepted calls. */
export function createAccessOracle() {
  const permissions = new Map();
  const lastTimesWithoutEdit = new Map();

  return {
    observeCall(name, { documentId, permission = null }) {
      if (name === 'grantAccess' || name === 'revokeGrant') {
        if (permission !== 'edit' || permissions.get(documentId) !== 'edit') {
          lastTimesWithoutEdit.set(documentId, Date.now());
        }
        permissions.set(documentId, permission);
      }
    },
    getPermission: (documentId) => permissions.get(documentId) ?? null,
    hasEditPermissionSince: (documentId, sinceMs) =>
      permissions.get(documentId) === 'edit' &&
      (lastTimesWithoutEdit.get(documentId) ?? 0) < sinceMs,
  };
}
