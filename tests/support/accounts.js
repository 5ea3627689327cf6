import { randomUUID } from 'node:crypto';

/** Returns a Google identity that no other test uses. */
export function createAccountIdentity({ displayName = 'Test User' } = {}) {
  const subject = randomUUID();
  const firstName = displayName.split(' ')[0].toLowerCase().replace(/\W/g, '');
  return { subject, email: `${firstName}.${subject.slice(0, 8)}@example.com`, displayName };
}
