import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildItemFields } from '../../dev/recordFields';
import { DAY_MS } from '../../src/domain/time';
import { choosePdf, listDocuments, uploadDocument } from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { launchWithDocuments } from '../support/launchWithDocuments';
import { pressControl, resumeApp, typeText } from '../support/screenSteps';

const PINNED_AT = '2027-01-01T00:00:00.000Z';

describe('the list', () => {
  test('a search without matches differs from an empty account and can be cleared', async () => {
    await launchWithDocuments([{ title: 'Visa' }]);
    fireEvent.changeText(await screen.findByLabelText('Search title, tag or type'), 'nothing');
    expect(screen.getByText('Visa')).toBeOnTheScreen();

    expect(await screen.findByText('No matching documents')).toBeOnTheScreen();
    expect(screen.queryByText('No documents yet')).toBeNull();
    await pressControl('Clear search and filters');
    expect(screen.getByText('Visa')).toBeOnTheScreen();
  });

  test('at most 40 of 500 rows are mounted', async () => {
    await launchWithDocuments(Array.from({ length: 500 }, (_, index) => ({ title: `D${index}` })));
    expect((await screen.findAllByTestId('document-row')).length).toBeLessThanOrEqual(40);
  });

  test('a badge turns red when the app resumes on the day after expiry', async () => {
    const app = await launchWithDocuments([{ expiryDate: '2027-01-10' }]);
    expect(await screen.findByText('Expires today')).toBeOnTheScreen();
    app.dependencies.clock.advance(DAY_MS);
    await resumeApp(app);
    expect(await screen.findByText(/^Expired /)).toBeOnTheScreen();
  });

  test('a document pinned from its row gets a card that opens the viewer', async () => {
    const app = await launchWithDocuments([{ docNumber: 'XS 204-7719' }]);
    fireEvent(await screen.findByTestId('document-row'), 'longPress');
    await pressControl('Pin');
    await pressControl(/•••• 7719/);
    expect(app.getPathname()).toBe('/document/viewer');
  });

  test('a pinned card shows the time of its next linked event', async () => {
    const app = await launchWithDocuments([{ pinnedAt: PINNED_AT }]);
    const event = buildItemFields({
      kind: 'event',
      start: '2027-01-10T18:40',
      startTimeZone: 'Europe/Lisbon',
      endTimeZone: 'Europe/Lisbon',
      linkedDocumentId: listDocuments(app)[0].id,
    });
    await act(() => app.getServices().records.saveRecord('item', 'flight', event));
    expect(await screen.findByText('Today, 18:40')).toBeOnTheScreen();
  });

  test('a shortcut opens the viewer from a cold start, above the Documents tab', async () => {
    const app = await launchWithDocuments([{ pinnedAt: PINNED_AT }]);
    const { shortcuts } = app.dependencies;
    await app.restart({ whileStopped: () => shortcuts.setInitial(shortcuts.getItems()[0]) });
    await waitFor(() => expect(app.getPathname()).toBe('/document/viewer'));
    await app.goBack();
    expect(app.getPathname()).toBe('/');
  });

  test('a failed first sync is not shown as an empty account', async () => {
    const app = await launchApp({
      isSignedIn: false,
      async prepare(device) {
        device.connection.dropNextResponse('listChanges');
        await device.appServices.session.signIn();
      },
    });
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
    await pressControl('Retry');
    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
    expect(listDocuments(app)).toEqual([]);
  });
});

describe.each([
  ['offline', (device) => device.setOnline(false)],
  ['with a server that never answers', (device) => device.connection.setHanging(true)],
])('a cold start %s, three days after the token expired', (_, breakConnection) => {
  test.each([
    ['pinned', PINNED_AT],
    ['opened', null],
  ])('shows the list and a file that was %s (D3)', async (_state, pinnedAt) => {
    const app = await launchApp({ prepare: (device) => uploadDocument(device, { pinnedAt }) });
    await app.restart({
      whileStopped(device) {
        device.expireIdToken(3 * DAY_MS);
        breakConnection(device);
      },
    });

    await pressControl(/^Passport, Passport/);
    expect(await screen.findByText('Available offline')).toBeOnTheScreen();
    const { files, crypto } = app.getServices();
    const [document] = listDocuments(app);
    const file = await files.openFile(document);
    expect(crypto.computeSha256(await file.readRange(0, file.sizeBytes))).toBe(document.sha256);
  });
});

describe('folders', () => {
  test('a new folder is selected and receives the next document', async () => {
    const app = await launchWithDocuments([{}]);
    await pressControl('New folder');
    await typeText('Folder name', 'Health');
    await pressControl('Create folder');
    expect(await screen.findByText('Nothing in Health yet')).toBeOnTheScreen();

    await pressControl('Add document');
    await choosePdf(app);
    await pressControl('Save document');
    expect(await screen.findByText('Passport · Health')).toBeOnTheScreen();
  });

  test('a name that is taken is refused', async () => {
    await launchWithDocuments([{}]);
    await pressControl('New folder');
    await typeText('Folder name', ' travel ');
    await pressControl('Create folder');
    expect(await screen.findByText('You already have a folder with that name')).toBeOnTheScreen();
  });

  async function openFolderEditor() {
    const app = await launchWithDocuments([{ folderId: 'health' }]);
    await act(() => app.getServices().records.saveRecord('folder', 'health', { name: 'Health' }));
    await pressControl(/^Health/, 'radio');
    await pressControl('Edit folder');
  }

  test('a folder can be renamed', async () => {
    await openFolderEditor();
    await typeText('Folder name', 'Medical');
    await pressControl('Save');
    expect(await screen.findByRole('radio', { name: /^Medical/ })).toBeChecked();
  });

  test('deleting a folder moves its documents to Other', async () => {
    await openFolderEditor();
    await pressControl('Delete folder');
    await pressControl('Delete');
    await waitFor(() => expect(screen.getByRole('radio', { name: /^All/ })).toBeChecked());
    expect(screen.getByRole('radio', { name: /^Other/ })).toHaveTextContent('Other1');
  });
});

describe('the detail screen', () => {
  test('the number can be copied', async () => {
    const app = await launchWithDocuments([{ docNumber: 'XS2047719' }]);
    await pressControl(/^Passport, Passport/);
    await pressControl('Copy document number');
    expect(app.dependencies.clipboard.copiedTexts).toEqual(['XS2047719']);
  });

  test('a double tap on a row opens it once', async () => {
    const app = await launchWithDocuments([{}]);
    const row = await screen.findByTestId('document-row');
    await act(async () => [1, 2].forEach(() => fireEvent.press(row)));
    await pressControl('Back');
    expect(app.getPathname()).toBe('/');
  });

  test('deleting needs a confirmation and returns to the list', async () => {
    const app = await launchWithDocuments([{}]);
    await pressControl(/^Passport, Passport/);
    await pressControl('Delete');
    expect(listDocuments(app)).toHaveLength(1);
    await pressControl('Delete document');
    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  test.each(['/document/unknown', '/document/form?id=unknown'])('%s is not found', async (url) => {
    await launchApp({ url });
    expect(await screen.findByText('Document not found')).toBeOnTheScreen();
  });
});
