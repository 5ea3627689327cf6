import { countCalls } from './countCalls';

/** Returns the JSON ID token that the Auth emulator accepts as a Google credential. */
export function createIdToken({ subject, email, displayName }) {
  return JSON.stringify({ sub: subject, email, email_verified: true, name: displayName });
}

export function createFakeIdentityProvider(initialAccount) {
  let account = initialAccount;
  let nextError = null;
  return {
    ...countCalls({
      async requestIdToken() {
        const error = nextError;
        nextError = null;
        if (error) {
          throw error;
        }
        return account && createIdToken(account);
      },
    }),
    /** The account that the user picks in the prompt; null cancels the prompt. */
    setAccount(value) {
      account = value;
    },
    failNextRequest(error = new Error('The identity provider rejected the request')) {
      nextError = error;
    },
  };
}
