import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createJpegBytes } from '../../dev/fakes/files/specimens';
import { buildDocumentFields } from '../../dev/recordFields';
import { chooseDate, choosePdf, listDocuments } from '../support/documentSteps';
import { launchWithDocuments } from '../support/launchWithDocuments';
import { pressControl, typeText } from '../support/screenSteps';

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
