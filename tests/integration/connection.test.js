import { buildItemFields } from '../../dev/recordFields';
import { createSignedInDevice, createTestDevice } from '../support/createTestDevice';

test('the Firebase session survives a restart', async () => {
  const device = await createSignedInDevice();
  await device.restart();
  await expect(device.dependencies.api.call('listChanges', { cursor: 0 })).resolves.toMatchObject({
    hasMore: false,
  });
});

test('an expired ID token is refreshed', async () => {
  const device = await createSignedInDevice();
  await device.stop();
  device.expireIdToken();
  await device.start();
  await device.dependencies.api.call('listChanges', { cursor: 0 });
  expect(device.connection.requests.map(({ name }) => name)).toContain('token');
});

test('a call without a session rejects with unauthenticated', async () => {
  const { dependencies } = await createTestDevice();
  await expect(dependencies.api.call('listChanges', { cursor: 0 })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a call without a network rejects with offline', async () => {
  const device = await createSignedInDevice();
  device.setOnline(false);
  await expect(device.dependencies.api.call('listChanges', { cursor: 0 })).rejects.toMatchObject({
    code: 'offline',
  });
});

test('a refusal carries the code and details of the server', async () => {
  const { dependencies } = await createSignedInDevice();
  await expect(dependencies.api.call('listChanges', { cursor: 'first' })).rejects.toMatchObject({
    code: 'invalid-input',
    details: { field: 'cursor' },
  });
});

test('a call whose response is lost rejects although the server applied it', async () => {
  const { connection, dependencies } = await createSignedInDevice();
  const mutation = {
    id: 'task',
    deviceId: 'phone',
    mutationId: 1,
    baseRevision: 0,
    changes: buildItemFields(),
  };
  connection.dropNextResponse('saveItem');
  await expect(dependencies.api.call('saveItem', mutation)).rejects.toMatchObject({
    code: 'unavailable',
  });
  const { changes } = await dependencies.api.call('listChanges', { cursor: 0 });
  expect(changes.map(({ record }) => record.id)).toContain('task');
});
