/**
 * Returns whether content that `deviceId` wrote on `baseRevision` conflicts with the server's
 * `note`. `contentRevisions` holds the revision of each device's last content write, so a device
 * never conflicts with itself.
 */
export function hasNoteConflict({ deletedAt, contentRevisions = {} }, { deviceId, baseRevision }) {
  return (
    Boolean(deletedAt) ||
    Object.entries(contentRevisions).some(
      ([writerId, revision]) => writerId !== deviceId && revision > baseRevision,
    )
  );
}
