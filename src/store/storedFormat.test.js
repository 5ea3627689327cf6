import { createFakeDependencies } from '../../dev/fakes';
import fixture from '../../tests/fixtures/device-records-v1.json';
import { createAppServices } from '../services/createAppServices';

let appServices;

async function startWithFixture(rowOverrides) {
  const device = createFakeDependencies();
  Object.entries({ ...fixture.rows, ...rowOverrides }).forEach((row) =>
    device.storage.rows.set(...row),
  );
  Object.entries(fixture.secrets).forEach((secret) => device.keychain.secrets.set(...secret));
  await device.authClient.signIn(JSON.stringify({ sub: 'user-1' }));
  device.api.handlers.listChanges = ({ cursor }) => ({ changes: [], cursor, hasMore: false });
  appServices = createAppServices(device);
  const account = await appServices.session.waitForAccount();
  await account?.sync.run();
  return account;
}

const findCallInput = (name) => appServices.api.calls.find((call) => call.name === name).input;

afterEach(() => appServices.stop());

describe('device data of format version 1', () => {
  it('opens its records', async () => {
    const { recordStore } = await startWithFixture();

    expect(recordStore.getRecord('document', 'passport')).toMatchObject({
      title: 'Zoë’s passport',
      expiryDate: '2031-03-01',
      docNumber: 'XS2047719',
    });
  });

  it('sends its pending change', async () => {
    await startWithFixture();

    expect(findCallInput('saveDocument')).toEqual({
      id: 'passport',
      deviceId: 'device-1',
      mutationId: 2,
      baseRevision: 2,
      changes: { docNumber: 'XS2047719' },
      fieldMutationIds: { docNumber: 2 },
    });
  });

  it('resumes from its sync cursor', async () => {
    await startWithFixture();

    expect(findCallInput('listChanges')).toEqual({ cursor: 5 });
  });

  it('applies its settings', async () => {
    await startWithFixture();

    expect(appServices.settings.store.getState().defaultStyle).toBe('urgent');
  });
});

it('refuses to sign in over an account list of a newer format', async () => {
  await startWithFixture({ 'valise/accounts': '2:[]' });
  appServices.api.handlers.createProfile = () => ({});

  await expect(appServices.session.signIn()).rejects.toMatchObject({ code: 'newer-format' });
  expect(appServices.storage.rows.get('valise/accounts')).toBe('2:[]');
});
