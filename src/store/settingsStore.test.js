import { createFakeStorage } from '../../dev/fakes/storage';
import { createSettingsStore } from './settingsStore';

it('has an updated setting after a restart', async () => {
  const storage = createFakeStorage();
  await createSettingsStore({ storage }).update({ appLock: true });

  const settings = createSettingsStore({ storage });
  await settings.load();

  expect(settings.store.getState().appLock).toBe(true);
});

it('keeps the old value when the write fails', async () => {
  const storage = createFakeStorage();
  const settings = createSettingsStore({ storage });
  storage.setFull(true);

  await expect(settings.update({ appLock: true })).rejects.toMatchObject({ code: 'storage-full' });
  expect(settings.store.getState().appLock).toBe(false);
});

it('refuses to overwrite settings of a newer format', async () => {
  const storage = createFakeStorage();
  storage.rows.set('valise/settings', '2:{}');

  const update = createSettingsStore({ storage }).update({ appLock: true });

  await expect(update).rejects.toMatchObject({ code: 'newer-format' });
  expect(storage.rows.get('valise/settings')).toBe('2:{}');
});
