import { AppError } from '../../domain/errors';
import { createSharing } from './sharing';

const DOCUMENT = { ownerId: 'owner', id: 'passport' };
const INPUT = { email: 'ben@example.com', permission: 'view' };

/** Returns the service and the mock of `api.call`, whose first call fails with `code`. */
function createFailingSharing(code) {
  const error = new AppError(code, 'Injected failure', { details: { revocationCount: 2 } });
  const call = jest.fn().mockRejectedValueOnce(error).mockResolvedValue({});
  return { sharing: createSharing({ api: { call } }), call };
}

test('grantAccess repeats a request that an earlier revocation refused', async () => {
  const { sharing, call } = createFailingSharing('grant-revoked');
  await sharing.grantAccess(DOCUMENT, INPUT);

  expect(call).toHaveBeenLastCalledWith(
    'grantAccess',
    expect.objectContaining({ ...INPUT, expectedRevocationCount: 2 }),
  );
});

test('grantAccess does not repeat a request during which the user revoked', async () => {
  const { sharing } = createFailingSharing('grant-revoked');
  const request = sharing.grantAccess(DOCUMENT, INPUT);
  sharing.revokeGrant(DOCUMENT, { recipientUserId: 'ben' });

  await expect(request).rejects.toMatchObject({ code: 'grant-revoked' });
});

test('grantAccess does not repeat a request that timed out', async () => {
  const { sharing } = createFailingSharing('timeout');

  await expect(sharing.grantAccess(DOCUMENT, INPUT)).rejects.toMatchObject({ code: 'timeout' });
});
