/** Messages that the app sends to the viewer page, as JSON `{ type, ...payload }`. */
export const APP_MESSAGES = {
  /** `{ mimeType, sizeBytes }`: displays the first page of a file. */
  open: 'open',
  /** `{ sizeBytes }`: requests the page count, preview and thumbnail of a PDF. */
  inspect: 'inspect',
  /** `{ base64 }`: answers `readRange`. */
  chunk: 'chunk',
  /** `{ password }`: answers `passwordRequired`. */
  password: 'password',
  /** `{ pageNumber, rotation }`: `rotation` is clockwise, in degrees. */
  showPage: 'showPage',
};

/** Messages that the viewer page sends to the app, in the same format. */
export const PAGE_MESSAGES = {
  ready: 'ready',
  /** `{ start, end }`, end exclusive. The next request acknowledges the previous chunk. */
  readRange: 'readRange',
  /** `{ isIncorrect }` */
  passwordRequired: 'passwordRequired',
  /** `{ pageCount }` */
  opened: 'opened',
  /** `{ pageNumber }` */
  rendered: 'rendered',
  /** `{ direction: 'left' | 'right' | 'up' | 'down' }`, only while not zoomed in. */
  swiped: 'swiped',
  /** `{ pageCount, isPasswordProtected, previewBase64, thumbnailBase64 }` */
  inspected: 'inspected',
  /** `{ name }`: the error's class name only, since its message can quote the file. */
  failed: 'failed',
};

export function encodeMessage(type, payload) {
  return JSON.stringify({ type, ...payload });
}

/** Returns the `chunk` message that answers a `readRange` message from `file`. */
export async function encodeChunkMessage(file, { start, end }, encodeBase64) {
  const bytes = await file.readRange(start, end);
  return encodeMessage(APP_MESSAGES.chunk, { base64: encodeBase64(bytes) });
}

/** The margin around a fitted page. The native preview uses it too, so that the two coincide. */
export const STAGE_PADDING = 6;

/** Applies to swipes in the page and to those on the native views around it. */
export const MIN_SWIPE_DISTANCE = 56;
