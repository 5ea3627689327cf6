import { act, screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { createJpegBytes, createPdfBytes } from '../../dev/fakes/files/specimens';
import { createAccountIdentity } from '../support/accounts';
import { createTestDevice } from '../support/createTestDevice';
import { choosePdf, listDocuments, uploadDocument } from '../support/documentSteps';
import { readFile } from '../support/files/readFile';
import { launchApp } from '../support/launchApp';
import { pressControl, typeText } from '../support/screenSteps';

const FORM_URL = '/document/form';

async function pickFiles(app, buttonName, files) {
  app.dependencies.pickers.enqueueFiles(files);
  await pressControl(buttonName);
  await waitFor(() => expect(screen.queryByText('Preparing your file…')).toBeNull());
}

/** Launches the app with a document that another phone uploaded. */
async function launchWithRemoteDocument({ fields, prepare }) {
  const account = createAccountIdentity();
  const otherDevice = await createTestDevice({ account });
  await otherDevice.signIn();
  const document = await uploadDocument(otherDevice, fields);
  return { app: await launchApp({ account, prepare }), document };
}

describe('the file field', () => {
  test('a refused file shows the reason and keeps the values and the earlier file', async () => {
    const app = await launchApp({ url: FORM_URL });
    await typeText('Title', 'Work visa');
    await choosePdf(app, 'visa.pdf');
    await pickFiles(app, 'PDF', [{ name: 'notes.pdf', bytes: Buffer.from('plain text') }]);

    expect(screen.getByText('Unsupported file')).toBeOnTheScreen();
    expect(screen.getByText('Choose a JPEG, PNG, HEIC or PDF file.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Work visa');
    expect(screen.getByText('visa')).toBeOnTheScreen();
  });

  test('a denied camera is disabled with a hint until Settings allows it', async () => {
    const { dependencies } = await launchApp({
      url: FORM_URL,
      prepare: (device) => device.dependencies.pickers.setCameraPermission('denied'),
    });
    await pressControl(/Open settings/i);
    expect(dependencies.systemSettings.callCounts.openAppSettings).toBe(1);
    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Photos' })).toBeEnabled();

    dependencies.pickers.setCameraPermission('granted');
    await act(async () => ['background', 'active'].forEach(dependencies.appState.setState));
    expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled();
  });

  test('photos that were added, reordered and removed are saved as one PDF', async () => {
    const app = await launchApp({ url: FORM_URL });
    const createPhoto = (width) => ({ bytes: createJpegBytes({ width, height: 842 }) });
    await typeText('Title', 'ID card');
    await pickFiles(app, 'Photos', [createPhoto(100), createPhoto(200)]);
    await pickFiles(app, 'Camera', [createPhoto(300)]);
    await pressControl('Move page 3 up');
    await pressControl('Remove page 1');
    await pressControl('Save document');
    await screen.findByText('Available offline');

    const bytes = await readFile(app.getServices(), listDocuments(app)[0]);
    const pages = (await PDFDocument.load(bytes)).getPages();
    expect(pages.map((page) => page.getWidth())).toEqual([300, 200]);
  });
});

describe('an upload', () => {
  async function saveDocument(app) {
    await pickFiles(app, 'PDF', [{ name: 'Visa.pdf', bytes: createPdfBytes() }]);
    await pressControl('Save document');
  }

  test('that fails offers Retry, which completes it', async () => {
    const app = await launchApp({ url: FORM_URL });
    app.connection.dropNextResponse('uploadChunk');
    await saveDocument(app);
    await screen.findByText('Upload failed');
    await pressControl('Retry');

    await waitFor(() => expect(listDocuments(app)[0].status).toBe('ready'));
    expect(screen.queryByText('Upload failed')).toBeNull();
  });

  test('waits offline while its file is already available', async () => {
    const app = await launchApp({ url: FORM_URL, prepare: (device) => device.setOnline(false) });
    await saveDocument(app);
    expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
    expect(await screen.findByText('Available offline')).toBeOnTheScreen();
    expect(await screen.findByTestId('document-preview', { hidden: true })).toBeOnTheScreen();
  });
});

describe('the state of a file', () => {
  test('the detail screen explains a missing file and downloads it on reconnect', async () => {
    const { app, document } = await launchWithRemoteDocument({
      prepare: (device) => device.setOnline(false),
    });
    await app.navigate(`/document/${document.id}`);
    expect(
      await screen.findByText('The file downloads when you’re back online.'),
    ).toBeOnTheScreen();

    await act(async () => app.setOnline(true));
    expect(await screen.findByText('Available offline')).toBeOnTheScreen();
    expect(await screen.findByTestId('document-preview', { hidden: true })).toBeOnTheScreen();
  });

  test('the detail screen explains a full disk, and Retry downloads once space is free', async () => {
    const { app, document } = await launchWithRemoteDocument({
      prepare: (device) => device.dependencies.fileSystem.setCapacityBytes(0),
    });
    await app.navigate(`/document/${document.id}`);
    expect(await screen.findByText(/This phone is out of space/)).toBeOnTheScreen();

    app.dependencies.fileSystem.setCapacityBytes(Infinity);
    await pressControl('Retry');
    expect(await screen.findByText('Available offline')).toBeOnTheScreen();
    expect(await screen.findByTestId('document-preview', { hidden: true })).toBeOnTheScreen();
  });

  test('a pinned card turns to Offline without being opened', async () => {
    const { app } = await launchWithRemoteDocument({
      fields: { pinnedAt: '2027-01-01T00:00:00.000Z' },
      prepare: (device) => device.setOnline(false),
    });
    expect(await screen.findByText('Online only')).toBeOnTheScreen();
    await act(async () => app.setOnline(true));
    expect(await screen.findByLabelText('Available offline')).toBeOnTheScreen();
  });
});
