/** Returns the `{ ownerId, documentId }` that names an own or shared document on the server. */
function getAddress(document) {
  return { ownerId: document.ownerId, documentId: document.documentId ?? document.id };
}

/** The online-only sharing calls. `linkId` and `commentId` make a retry idempotent. */
export function createSharing({ api, records }) {
  const createCall = (name) => (document, input) =>
    api.call(name, { ...getAddress(document), ...input });

  async function restorePreviousFile(document) {
    const { record } = await api.call('restorePreviousFile', {
      documentId: document.id,
      fileKey: document.previousFile.fileKey,
    });
    await records.applyServerRecord('document', record);
  }

  return {
    listShares: createCall('listShares'),
    grantAccess: createCall('grantAccess'),
    revokeGrant: createCall('revokeGrant'),
    createShareLink: createCall('createShareLink'),
    revokeShareLink: createCall('revokeShareLink'),
    listComments: createCall('listComments'),
    addComment: createCall('addComment'),
    restorePreviousFile,
    getLinkUrl: (link) => `${api.baseUrl}${link.path}`,
  };
}
