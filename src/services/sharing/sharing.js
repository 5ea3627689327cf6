/** Returns the `{ ownerId, documentId }` that names an own or shared document on the server. */
function getAddress(document) {
  return { ownerId: document.ownerId, documentId: document.documentId ?? document.id };
}

/** The online-only sharing calls. `linkId` and `commentId` make a retry idempotent. */
export function createSharing({ api, records }) {
  const createCall = (name) => (document, input) =>
    api.call(name, { ...getAddress(document), ...input });

  let revokeCallCount = 0;

  /** Repeats a request that an earlier revocation refused, unless the user has revoked since. */
  async function grantAccess(document, input) {
    const callGrantAccess = createCall('grantAccess');
    const initialRevokeCallCount = revokeCallCount;
    try {
      return await callGrantAccess(document, input);
    } catch (error) {
      if (error.code !== 'grant-revoked' || revokeCallCount !== initialRevokeCallCount) {
        throw error;
      }
      const expectedRevocationCount = error.details.revocationCount;
      return callGrantAccess(document, { ...input, expectedRevocationCount });
    }
  }

  function revokeGrant(document, input) {
    revokeCallCount += 1;
    return createCall('revokeGrant')(document, input);
  }

  async function restorePreviousFile(document) {
    const { record } = await api.call('restorePreviousFile', {
      documentId: document.id,
      fileKey: document.previousFile.fileKey,
    });
    await records.applyServerRecord('document', record);
  }

  return {
    listShares: createCall('listShares'),
    grantAccess,
    revokeGrant,
    createShareLink: createCall('createShareLink'),
    revokeShareLink: createCall('revokeShareLink'),
    listComments: createCall('listComments'),
    addComment: createCall('addComment'),
    restorePreviousFile,
    getLinkUrl: (link) => `${api.baseUrl}${link.path}`,
  };
}
