import { getFunctionsEmulatorUrl } from '../../dev/emulatorProxy';
import { connectAccount } from '../../dev/sampleData/serverClient';
import { LIMITS } from '../../src/domain/limits';
import { createAccountIdentity } from '../support/accounts';
import { readBody } from './support/httpHandlers';
import { createClient, expectRefusal } from './support/testServer';

// These tests reach the built bundle over HTTP, through the Functions emulator.

async function signIn(identity = createAccountIdentity()) {
  const { userId, call } = await connectAccount(identity);
  return createClient(userId, call);
}

async function callAnonymously(name, data) {
  const response = await fetch(`${getFunctionsEmulatorUrl()}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  return response.json();
}

test('a call without an ID token is refused', async () => {
  expect((await callAnonymously('createProfile', {})).error).toMatchObject({
    status: 'UNAUTHENTICATED',
    details: { code: 'unauthenticated' },
  });
});

test('a refusal carries its code and details', async () => {
  const owner = await signIn();

  await expectRefusal(owner.addDocument({ title: ' ' }), 'invalid-input', {
    field: 'title',
    messageKey: 'validation.titleRequired',
  });
});

test('a 20 MB file arrives byte for byte, also from another origin', async () => {
  const owner = await signIn();
  const file = await owner.attachFile(await owner.addDocument(), { sizeBytes: LIMITS.fileBytes });
  const { path } = await owner.call('getFileUrl', { fileKey: file.fileKey });
  const origin = 'http://localhost:8081';
  const response = await fetch(getFunctionsEmulatorUrl() + path, { headers: { Origin: origin } });

  expect((await readBody(response)).equals(file.bytes)).toBe(true);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': origin,
    'access-control-expose-headers': 'Content-Range, X-Content-Sha256',
    'x-content-sha256': file.sha256,
  });
}, 180_000);

test("a deleted account's token is refused, and signing in again creates a new account", async () => {
  const identity = createAccountIdentity();
  const owner = await signIn(identity);
  await owner.call('deleteAccount', {});
  const { user } = await (await signIn(identity)).call('createProfile', {});

  await expectRefusal(owner.addDocument(), 'account-deleted');
  expect(await callAnonymously('getAccountStatus', { userId: owner.id })).toEqual({
    result: { status: 'deleted' },
  });
  expect(user.id).not.toBe(owner.id);
  expect(user.accountSubject).toBe(identity.subject);
});
