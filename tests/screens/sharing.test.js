import { act, screen, waitFor } from '@testing-library/react-native';
import { buildUploadFromFile } from '../../dev/fakes/files/addDocumentWithFile';
import { createPdfBytes } from '../../dev/fakes/files/specimens';
import { createAccountIdentity } from '../support/accounts';
import { createSignedInDevice } from '../support/createTestDevice';
import { choosePdf, listDocuments, saveDocuments, uploadDocument } from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { pressControl, typeText } from '../support/screenSteps';

function createUserDevice(displayName) {
  return createSignedInDevice({ account: createAccountIdentity({ displayName }) });
}

describe('the owner', () => {
  async function openDetail(prepare = (device) => uploadDocument(device)) {
    const app = await launchApp({ prepare });
    await pressControl(/^Passport, Passport/);
    return app;
  }

  async function openShareSheet(prepare) {
    const app = await openDetail(prepare);
    await pressControl('Share');
    return app;
  }

  test('creates, copies and revokes a public link', async () => {
    const app = await openShareSheet();
    await pressControl('Public', 'tab');
    await pressControl('1 day', 'radio');
    await pressControl('Create link');
    await pressControl('Copy link');
    const [url] = app.dependencies.clipboard.copiedTexts;
    expect(url).toMatch(/\/s\/[\w-]{32}$/);
    expect((await fetch(url)).status).toBe(200);

    await pressControl('Revoke link');
    await waitFor(() => expect(screen.queryByText('Active links')).not.toBeOnTheScreen());
    expect(await (await fetch(url)).text()).toContain('Link no longer available');
  });

  test('sees the link and no error when only the response was lost', async () => {
    const app = await openShareSheet();
    await pressControl('Public', 'tab');
    app.connection.dropNextResponse('createShareLink');
    await pressControl('Create link');
    expect(await screen.findByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen(),
    );
  });

  test.each([
    ['an unknown', () => createAccountIdentity().email, 'No account with that e-mail'],
    ['their own', (app) => ` ${app.account.email.toUpperCase()} `, /your own address/],
    ['a malformed', () => 'sam@', 'Enter a valid e-mail address'],
  ])('is told about %s address, which stays in the field', async (_, getEmail, message) => {
    const email = getEmail(await openShareSheet());
    await typeText('Their account e-mail', email);
    await pressControl('Give access');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Their account e-mail').props.value).toBe(email);
  });

  test('changes a permission from the access list and then revokes it', async () => {
    const { email } = (await createUserDevice('Ben Recipient')).account;
    await openShareSheet(async (device) => {
      const document = await uploadDocument(device);
      await device.getServices().sharing.grantAccess(document, { email, permission: 'view' });
    });
    await pressControl(/^Ben Recipient/);
    await pressControl(/Can edit/, 'radio');
    await pressControl('Give access');
    expect(await screen.findByText(`Can edit · ${email}`)).toBeOnTheScreen();

    await pressControl('Revoke access for Ben Recipient');
    expect(await screen.findByText('Only you')).toBeOnTheScreen();
  });

  test('gives access again after a revocation, at the first try', async () => {
    const recipient = await createUserDevice('Ben Recipient');
    const { email } = recipient.account;
    await openShareSheet(async (device) => {
      const { sharing } = device.getServices();
      const document = await uploadDocument(device);
      await sharing.grantAccess(document, { email, permission: 'edit' });
      await sharing.revokeGrant(document, { recipientUserId: recipient.getServices().user.id });
    });
    await typeText('Their account e-mail', email);
    await pressControl('Give access');
    expect(await screen.findByText(`Can view · ${email}`)).toBeOnTheScreen();
  });

  test('cannot share before the file has uploaded', async () => {
    await openShareSheet((device) => saveDocuments(device, [{}]));
    expect(await screen.findByText('The file hasn’t finished uploading')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Give access' })).toBeDisabled();
  });

  test('sees an unknown share status offline, and the real one after reconnecting', async () => {
    const app = await openDetail(async (device) => {
      await uploadDocument(device);
      device.setOnline(false);
    });
    expect(await screen.findByText('Connect to see who has access')).toBeOnTheScreen();
    await act(async () => app.setOnline(true));
    expect(await screen.findByText('Not shared')).toBeOnTheScreen();
  });

  test('sees who replaced the file and restores their own', async () => {
    const editor = await createUserDevice('Ben Editor');
    let original;
    const app = await openDetail(async (device) => {
      original = await uploadDocument(device);
      const { sharing, sync } = device.getServices();
      await sharing.grantAccess(original, { email: editor.account.email, permission: 'edit' });
      const services = editor.getServices();
      await services.sharedDocuments.refresh();
      const [shared] = listDocuments(editor, 'sharedDocument');
      const file = { bytes: await createPdfBytes({ pageCount: 3 }) };
      const upload = await buildUploadFromFile(services, file, shared);
      await services.records.updateLocal('sharedDocument', shared.id, () => ({ upload }));
      await services.uploads.run();
      await sync.run();
    });
    expect(await screen.findByText('Ben Editor replaced the file')).toBeOnTheScreen();

    await pressControl('Restore');
    await pressControl('Restore file');
    await screen.findByText('Your file is back');
    expect(listDocuments(app)[0].fileKey).toBe(original.fileKey);
  });

  test('is told about a replacement by an editor whose account is deleted', async () => {
    await openDetail(async (device) => {
      const { local, ...document } = await uploadDocument(device);
      const replacedAt = document.updatedAt;
      const previousFile = {
        replacedAt,
        replacedByName: null,
        expiresAt: '2100-01-01T00:00:00.000Z',
      };
      device.setOnline(false);
      await device
        .getServices()
        .records.applyServerRecord('document', { ...document, previousFile });
    });
    expect(await screen.findByText('A deleted account replaced the file')).toBeOnTheScreen();
  });
});

describe('a recipient', () => {
  /** Opens the detail screen of a document that another account shared with `permission`. */
  async function openSharedDocument(permission, { hangingFunction = false } = {}) {
    const owner = await createUserDevice('Ana Owner');
    const document = await uploadDocument(owner, { title: 'Family visa' });
    const app = await launchApp({
      url: '/shared',
      prepare: ({ account: { email } }) =>
        owner.getServices().sharing.grantAccess(document, { email, permission }),
    });
    app.connection.setHanging(hangingFunction);
    await pressControl(/^Family visa/);
    await screen.findByText('Available offline');
    return { app, owner: owner.getServices(), document };
  }

  test('keeps the text of a failed comment, and the retry posts it once', async () => {
    const { app, owner, document } = await openSharedDocument('view');
    app.connection.dropNextResponse('addComment');
    await typeText('Add a comment', 'Renew this soon');
    await pressControl('Send comment');
    await screen.findByText('Not sent');
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Renew this soon');

    await pressControl('Retry');
    await screen.findByText('Renew this soon');
    expect((await owner.sharing.listComments(document)).comments).toHaveLength(1);
  });

  test('sees a comment that was sent while the comments were still loading', async () => {
    const { app } = await openSharedDocument('view', { hangingFunction: 'listComments' });
    app.connection.setHanging(false);
    await typeText('Add a comment', 'Renew this soon');
    await pressControl('Send comment');
    expect(await screen.findByText('Renew this soon')).toBeOnTheScreen();
  });

  test('is told when a comment is over 500 characters', async () => {
    await openSharedDocument('view');
    await typeText('Add a comment', 'x'.repeat(501));
    await pressControl('Send comment');
    expect(await screen.findByText(/500 characters/)).toBeOnTheScreen();
  });

  test('with edit permission replaces the file', async () => {
    const { app, owner, document } = await openSharedDocument('edit');
    await pressControl('Replace file');
    await choosePdf(app);
    await pressControl('Use this file');
    await waitFor(() =>
      expect(listDocuments(app, 'sharedDocument')[0].fileKey).not.toBe(document.fileKey),
    );
    await owner.sync.run();
    const { previousFile } = owner.recordStore.getRecord('document', document.id);
    expect(previousFile.fileKey).toBe(document.fileKey);
  });

  test("cannot open the owner's form", async () => {
    const { app } = await openSharedDocument('edit');
    await app.navigate(`/document/form?id=${listDocuments(app, 'sharedDocument')[0].id}`);
    expect(await screen.findByText('Document not found')).toBeOnTheScreen();
  });

  test('finds a pinned shared document on the Documents tab after an offline restart', async () => {
    const { app } = await openSharedDocument('view');
    await pressControl('Pin');
    await screen.findByText('Pinned');
    await app.restart({ whileStopped: () => app.setOnline(false) });
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Family visa')).toBeOnTheScreen();
  });

  test.each([
    [
      'revokes',
      (owner, document, recipientUserId) =>
        owner.sharing.revokeGrant(document, { recipientUserId }),
    ],
    ['deletes', (owner, { id }) => owner.records.deleteRecord('document', id).then(owner.sync.run)],
  ])('loses the row and the cached file when the owner %s it (S2)', async (_, endAccess) => {
    const { app, owner, document } = await openSharedDocument('view');
    const { user, files } = app.getServices();
    expect((await files.getUsage()).totalBytes).toBeGreaterThan(0);

    await endAccess(owner, document, user.id);
    await app.goBack();

    expect(await screen.findByText('Nothing shared with you yet')).toBeOnTheScreen();
    await waitFor(async () => expect((await files.getUsage()).totalBytes).toBe(0));
  });

  test('keeps the row and can retry when the listing fails (S2)', async () => {
    const { app } = await openSharedDocument('view');
    app.connection.dropNextResponse('listShared');
    await app.goBack();
    expect(await screen.findByText('Couldn’t update this list')).toBeOnTheScreen();
    expect(screen.getByText('Family visa')).toBeOnTheScreen();
    await pressControl('Retry');
    await waitFor(() =>
      expect(screen.queryByText('Couldn’t update this list')).not.toBeOnTheScreen(),
    );
  });
});
