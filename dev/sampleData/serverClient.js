import { AppError } from '../../src/domain/errors';
import { getFunctionsEmulatorUrl, resolveEmulatorUrl } from '../emulatorProxy';
import { createIdToken } from '../fakes/identityProvider';

const SIGN_IN_PATH = '/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=demo-api-key';

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  const content = response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : {};
  if (!response.ok) {
    const { code = 'unavailable', ...details } = content.error?.details ?? {};
    throw new AppError(code, `POST ${url} answered ${response.status}: ${text}`, { details });
  }
  return content;
}

/** Signs `account` in to the emulators, creates its profile and returns a client of the callables. */
export async function connectAccount(account) {
  const { localId: userId, idToken } = await postJson(resolveEmulatorUrl(SIGN_IN_PATH), {
    requestUri: 'http://localhost',
    postBody: `${new URLSearchParams({ providerId: 'google.com', id_token: createIdToken(account) })}`,
    returnSecureToken: true,
  });

  async function call(name, input = {}) {
    const url = `${getFunctionsEmulatorUrl()}/${name}`;
    return (await postJson(url, { data: input }, { Authorization: `Bearer ${idToken}` })).result;
  }

  await call('createProfile');
  return { ...account, userId, idToken, call };
}
