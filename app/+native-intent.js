import { isOAuthRedirect } from '../src/domain/appLinks';

/** Keeps Google's sign-in redirect, which `expo-auth-session` consumes, away from the router. */
export function redirectSystemPath({ path, initial }) {
  if (!isOAuthRedirect(path)) {
    return path;
  }
  return initial ? '/' : null;
}
