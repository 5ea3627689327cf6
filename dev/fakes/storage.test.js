import { createFakeStorage, ROW_LIMIT_BYTES } from './storage';

test('a row over the limit can be written but not read', async () => {
  const storage = createFakeStorage();
  await storage.setItem('key', 'é'.repeat(ROW_LIMIT_BYTES / 2 + 1));
  await expect(storage.getItem('key')).rejects.toThrow('Row too big');
});

test('a full disk keeps the previous value', async () => {
  const storage = createFakeStorage();
  await storage.setItem('key', 'old');
  storage.setFull(true);
  await expect(storage.setItem('key', 'new')).rejects.toThrow('disk is full');
  expect(await storage.getItem('key')).toBe('old');
});
