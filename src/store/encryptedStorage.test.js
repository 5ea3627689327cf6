import { createFakeDependencies } from '../../dev/fakes';
import { ROW_LIMIT_BYTES } from '../../dev/fakes/storage';
import { createEncryptedStorage } from './encryptedStorage';

test('an unreadable row leaves the other rows of its batch readable', async () => {
  const storage = createEncryptedStorage({ ...createFakeDependencies(), userId: 'user' });
  await storage.writeValues([
    ['small', 'text'],
    ['large', 'x'.repeat(ROW_LIMIT_BYTES)],
  ]);
  expect(await storage.readValues(['small', 'large'])).toEqual([
    { value: 'text' },
    { error: expect.objectContaining({ code: 'storage-failed' }) },
  ]);
});
