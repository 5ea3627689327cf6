const OAUTH_REDIRECT_PATTERN = /^\/oauthredirect\b/;
const NON_RESUMABLE_PATTERN = /^\/(sign-in)?([?#]|$)/;

/** Returns the in-app path of `url`: `valise://item/1` and `/item/1` both give `/item/1`. */
export function getLinkPath(url) {
  return `/${url.replace(/^[a-z][a-z0-9+.-]*:/i, '').replace(/^\/+/, '')}`;
}

/** Returns whether `url` is Google's answer to a sign-in, which is not a route. */
export function isOAuthRedirect(url) {
  return OAUTH_REDIRECT_PATTERN.test(getLinkPath(url));
}

/** Returns the path to open after sign-in for `url`, or null when the Documents tab is enough. */
export function getResumablePath(url) {
  const path = getLinkPath(url);
  return isOAuthRedirect(url) || NON_RESUMABLE_PATTERN.test(path) ? null : path;
}

/** Returns the in-app path of the full-screen viewer of an own or shared document. */
export function getViewerPath(documentId) {
  return `/document/viewer?id=${documentId}`;
}

/** Returns whether `path` is a screen above the tabs. A tab's path has one segment. */
export function isStackPath(path) {
  return /^\/[\w-]+\/[\w-]/.test(path);
}
