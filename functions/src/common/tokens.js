import { randomBytes } from 'node:crypto';

/** Returns 32 URL-safe characters that encode 192 random bits. */
export function createToken() {
  return randomBytes(24).toString('base64url');
}

export function isToken(value) {
  return typeof value === 'string' && /^[\w-]{32}$/.test(value);
}
