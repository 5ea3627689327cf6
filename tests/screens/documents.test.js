import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createJpegBytes } from '../../dev/fakes/files/specimens';
import { buildDocumentFields, buildItemFields } from '../../dev/recordFields';
import { DAY_MS } from '../../src/domain/time';
import {
  chooseDate,
  choosePdf,
  listDocuments,
  saveDocuments,
  uploadDocument,
} from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { pressControl, resumeApp, typeText } from '../support/screenSteps';

const NOW_MS = Date.parse('2027-01-10T14:00:00Z');
const PINNED_AT = '2027-01-01T00:00:00.000Z';

/** Launches the app offline with one document per entry of `fieldList`. */
function launchWithDocuments(fieldList, options) {
  return launchApp({
    nowMs: NOW_MS,
    ...options,
    prepare(device) {
      device.setOnline(false);
      return saveDocuments(device, fieldList);
    },
  });
}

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

describe('the form', () => {
  async function openNewForm() {
    const app = await launchWithDocuments([]);
    await pressControl('Add document');
    return app;
  }

  test('saving an empty form asks for a title and a file', async () => {
    await openNewForm();
    await pressControl('Save document');
    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText('Add a photo or a PDF')).toBeOnTheScreen();
  });

  test('the file suggests the title, the type the folder and the settings the style', async () => {
    const app = await launchWithDocuments([]);
    await act(() => app.getServices().settings.update({ defaultStyle: 'urgent' }));
    await pressControl('Add document');
    await choosePdf(app, 'Visa 03-2028 v1.2.PDF');
    await pressControl('Visa', 'radio');
    await pressControl('Save document');
    await screen.findByRole('button', { name: 'Share' });
    expect(listDocuments(app)).toMatchObject([
      { title: 'Visa 03-2028 v1.2', folderId: 'travel', reminderStyle: 'urgent' },
    ]);
  });

  test('correcting the issue date clears the error on the expiry date', async () => {
    await openNewForm();
    await chooseDate('Issued', '2030-01-02');
    await chooseDate('Expires', '2030-01-01');
    await pressControl('Save document');
    expect(await screen.findByText('Can’t be before the issue date')).toBeOnTheScreen();
    await chooseDate('Issued', '2020-01-02');
    expect(screen.queryByText('Can’t be before the issue date')).toBeNull();
  });

  test('a double tap on Save makes one document', async () => {
    const app = await openNewForm();
    await choosePdf(app);
    const saveButton = screen.getByRole('button', { name: 'Save document' });
    await act(async () => [1, 2].forEach(() => fireEvent.press(saveButton)));
    await screen.findByRole('button', { name: 'Share' });
    await app.goBack();
    expect(listDocuments(app)).toHaveLength(1);
    expect(app.getPathname()).toBe('/');
  });

  test('a failed save keeps the values and the file for the next attempt', async () => {
    const app = await openNewForm();
    const { storage, crypto } = app.dependencies;
    await typeText('Title', 'Work visa');
    const bytes = await choosePdf(app);
    storage.setFull(true);
    await pressControl('Save document');
    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();

    storage.setFull(false);
    await pressControl('Save document');
    await screen.findByRole('heading', { name: 'Work visa' });
    expect(listDocuments(app)[0].local.upload.sha256).toBe(crypto.computeSha256(bytes));
  });

  test('closing asks before typed text is discarded', async () => {
    await openNewForm();
    await typeText('Title', 'Work visa');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Work visa');
  });

  test('the values and the photo survive when the app is destroyed during a pick', async () => {
    const app = await openNewForm();
    const { pickers } = app.dependencies;
    await typeText('Title', 'ID card');
    const pickFiles = jest.spyOn(pickers, 'pickFiles').mockReturnValue(new Promise(() => {}));
    await pressControl('Camera');
    await waitFor(() => expect(pickFiles).toHaveBeenCalled());

    const photo = { bytes: await createJpegBytes() };
    await app.restart({ whileStopped: () => pickers.setPendingFiles([photo]) });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('ID card');
    expect(await screen.findByRole('button', { name: /^Remove (file|page)/ })).toBeOnTheScreen();
  });

  test('an import that ends after the form was discarded leaves no draft', async () => {
    const app = await openNewForm();
    const { pickers, fileImporter, documentDraft } = app.getServices();
    let finishPick;
    const pickFiles = jest
      .spyOn(pickers, 'pickFiles')
      .mockReturnValue(new Promise((resolve) => (finishPick = resolve)));
    const pickParts = jest.spyOn(fileImporter, 'pickParts');
    await pressControl('Camera');
    await waitFor(() => expect(pickFiles).toHaveBeenCalled());
    await pressControl('Close');
    await pressControl('Discard');

    finishPick([pickers.createPickedFile({ bytes: createJpegBytes() })]);
    await act(() => pickParts.mock.results[0].value);

    expect(documentDraft.getDraft()).toBeNull();
  });

  test('Close during a save does not offer to discard what is being saved', async () => {
    const app = await openNewForm();
    await choosePdf(app, 'Work visa.pdf');
    let finishWrites;
    const writeGate = new Promise((resolve) => (finishWrites = resolve));
    app.dependencies.storage.interceptWrites(() => writeGate);
    await pressControl('Save document');

    await pressControl('Close');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    finishWrites();

    expect(await screen.findByRole('heading', { name: 'Work visa' })).toBeOnTheScreen();
  });

  test('a saved form does not reopen at the next start', async () => {
    const app = await openNewForm();
    await choosePdf(app);
    await pressControl('Save document');
    await screen.findByRole('button', { name: 'Share' });
    expect(await app.getServices().documentDraft.takeDraft()).toBeNull();
  });

  test('an edit in Auckland leaves the expiry date the same in Honolulu (D1)', async () => {
    const fields = { expiryDate: '2031-03-01' };
    const app = await launchWithDocuments([fields], { timeZone: 'Pacific/Auckland' });
    await pressControl(/^Passport, Passport/);
    await pressControl('Edit');
    await typeText('Title', 'New passport');
    await pressControl('Save document');
    await screen.findByRole('heading', { name: 'New passport' });

    await app.restart({
      url: app.getPathname(),
      whileStopped: () => app.dependencies.clock.setTimeZone('Pacific/Honolulu'),
    });

    expect(await screen.findByText('1 Mar 2031')).toBeOnTheScreen();
    expect(listDocuments(app)).toMatchObject([fields]);
  });

  test('edits to a document that is deleted meanwhile can be saved as a new one', async () => {
    const app = await launchWithDocuments([{ title: 'Visa', docNumber: 'V123' }]);
    const [{ id }] = listDocuments(app);
    await app.navigate(`/document/${id}`);
    await app.navigate(`/document/form?id=${id}`);
    await typeText('Title', 'Work visa');
    await act(() => app.getServices().records.deleteRecord('document', id));
    expect(screen.getByText('This document was deleted on another phone')).toBeOnTheScreen();

    await pressControl('Save as new document');
    expect(listDocuments(app)).toEqual([]);
    await choosePdf(app);
    await pressControl('Save as new document');

    expect(await screen.findByRole('heading', { name: 'Work visa' })).toBeOnTheScreen();
    expect(listDocuments(app)).toMatchObject([{ title: 'Work visa', docNumber: 'V123' }]);
    expect(app.getPathname()).toBe(`/document/${listDocuments(app)[0].id}`);
  });

  test('an edit keeps a field that changed while the form was open', async () => {
    const app = await launchWithDocuments([{}]);
    const [{ id }] = listDocuments(app);
    await app.navigate(`/document/form?id=${id}`);
    await typeText('Title', 'New passport');
    await act(() => app.getServices().records.saveRecord('document', id, { notes: 'From B' }));
    await pressControl('Save document');
    await screen.findByRole('heading', { name: 'New passport' });
    expect(listDocuments(app)).toMatchObject([
      buildDocumentFields({ title: 'New passport', notes: 'From B' }),
    ]);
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
