import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { createGoogleIdentityProvider } from './googleIdentityProvider';

jest.mock('expo-application', () => ({ applicationId: 'com.example.valise' }));
jest.mock('expo-auth-session', () => ({
  Prompt: jest.requireActual('expo-auth-session').Prompt,
  AuthRequest: jest.fn(),
  exchangeCodeAsync: jest.fn(),
}));

const SUCCESS = { type: 'success', params: { code: 'authorization-code' } };
const CLIENT = { clientId: 'client-id', redirectUri: 'com.example.valise:/oauthredirect' };

function requestIdToken(promptResult) {
  AuthRequest.mockImplementation(() => ({
    codeVerifier: 'verifier',
    promptAsync: async () => promptResult,
  }));
  return createGoogleIdentityProvider({ clientId: 'client-id' }).requestIdToken();
}

beforeEach(() => exchangeCodeAsync.mockReset().mockResolvedValue({ idToken: 'id-token' }));

test('requests an authorization code with PKCE', async () => {
  await requestIdToken(SUCCESS);
  expect(AuthRequest).toHaveBeenLastCalledWith({
    ...CLIENT,
    scopes: ['openid', 'email', 'profile'],
    prompt: 'select_account',
    usePKCE: true,
  });
});

test('exchanges the code and its verifier for the ID token', async () => {
  expect(await requestIdToken(SUCCESS)).toBe('id-token');
  expect(exchangeCodeAsync).toHaveBeenCalledWith(
    { ...CLIENT, code: 'authorization-code', extraParams: { code_verifier: 'verifier' } },
    expect.objectContaining({ tokenEndpoint: 'https://oauth2.googleapis.com/token' }),
  );
});

test.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', params: { error: 'access_denied' } },
])('resolves with null for the cancellation %j', async (promptResult) => {
  expect(await requestIdToken(promptResult)).toBeNull();
});

test('rejects when the authorization fails', async () => {
  const error = new Error('state_mismatch');
  await expect(requestIdToken({ type: 'error', params: {}, error })).rejects.toBe(error);
});

test('rejects when the code exchange fails', async () => {
  exchangeCodeAsync.mockRejectedValue(new Error('invalid_grant'));
  await expect(requestIdToken(SUCCESS)).rejects.toThrow('invalid_grant');
});
