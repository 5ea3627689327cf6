import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

function isCancellation(result) {
  return ['cancel', 'dismiss'].includes(result.type) || result.params?.error === 'access_denied';
}

/** Google sign-in in the system browser: the authorization code flow with PKCE. */
export function createGoogleIdentityProvider({ clientId }) {
  const redirectUri = `${applicationId}:/oauthredirect`;

  async function requestIdToken() {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email', 'profile'],
      prompt: Prompt.SelectAccount,
      usePKCE: true,
    });
    const result = await request.promptAsync(DISCOVERY);
    if (isCancellation(result)) {
      return null;
    }
    if (result.type !== 'success') {
      throw result.error ?? new Error(`Google authorization ended with type "${result.type}"`);
    }
    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier },
      },
      DISCOVERY,
    );
    if (!idToken) {
      throw new Error('The Google token response has no id_token');
    }
    return idToken;
  }

  return { requestIdToken };
}
