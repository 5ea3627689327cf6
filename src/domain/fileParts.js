import { MIME_TYPES } from './fileType';

// The parts of a document's file are either one PDF or any number of photos.

export function isPdfPart(part) {
  return part.mimeType === MIME_TYPES.pdf;
}

/** Returns `parts` with `addedParts`: photos follow earlier photos, and anything else replaces. */
export function addParts(parts, addedParts) {
  return addedParts.reduce(
    (result, part) => (isPdfPart(part) || result.some(isPdfPart) ? [part] : [...result, part]),
    parts,
  );
}

/** Returns `parts` with the one at `index` moved by `offset` positions. */
export function movePart(parts, index, offset) {
  const result = [...parts];
  result.splice(index + offset, 0, ...result.splice(index, 1));
  return result;
}
