import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDocumentFields, buildItemFields, buildNoteFields } from '../../dev/recordFields';
import { launchApp } from '../support/launchApp';

async function saveSyncedRecords(device) {
  const { records, sync } = device.getServices();
  await records.saveRecord('document', 'passport', buildDocumentFields({ title: 'My passport' }));
  await records.saveRecord('item', 'task', buildItemFields());
  await records.saveRecord('note', 'note', buildNoteFields());
  await sync.run();
}

it('shows an empty app after deleting the account and signing in again', async () => {
  const app = await launchApp({ prepare: saveSyncedRecords });
  const deletedUserId = app.getServices().user.id;
  expect(await screen.findByText('My passport')).toBeOnTheScreen();
  expect(app.getServices().sync.store.getState().pendingCount).toBe(0);

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete my account and data' }));
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account and data' }));

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  const { storage, keychain } = app.dependencies;
  const storedNames = [...storage.rows.keys(), ...keychain.secrets.keys()];
  expect(storedNames.filter((name) => name.includes(deletedUserId))).toEqual([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  const { recordStore, sync } = app.getServices();
  await act(() => sync.run());
  expect(sync.store.getState().status).toBe('idle');
  expect(['document', 'item', 'note'].flatMap((type) => recordStore.listRecords(type))).toEqual([]);
});
