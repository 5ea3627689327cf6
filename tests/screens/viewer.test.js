import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDocumentWithFile } from '../../dev/fakes/files/addDocumentWithFile';
import { createPdfBytes } from '../../dev/fakes/files/specimens';
import { FAKE_PDF_PASSWORD } from '../../dev/fakes/viewer/viewerPage';
import { PAGE_MESSAGES } from '../../src/domain/viewerProtocol';
import { createTestDevice } from '../support/createTestDevice';
import { uploadDocument } from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { runHeldTimers } from '../support/longTimers';
import { createPdf } from '../support/pdfFixtures';
import { pressControl } from '../support/screenSteps';

const PDF_BYTES = createPdfBytes({ pageCount: 2, sizeBytes: 300_000 });
const PREVIEW_LOAD_TIMEOUT_MS = 1000;
const PINNED_DOCUMENTS = [
  { title: 'Passport', pinnedAt: '2027-01-01T09:00:00.000Z' },
  { title: 'Boarding pass', pinnedAt: '2027-01-02T09:00:00.000Z' },
];

const getButton = (name) => screen.getByRole('button', { name });

function addDocument(device, fields, bytes = PDF_BYTES) {
  return addDocumentWithFile(device.getServices(), fields, { name: 'file.pdf', bytes });
}

/** Opens the viewer, offline, on the first of `documents`. */
async function openViewer({ documents = [{}], bytes } = {}) {
  const records = [];
  const app = await launchApp({
    async prepare(device) {
      device.setOnline(false);
      for (const fields of documents) records.push(await addDocument(device, fields, bytes));
    },
  });
  await app.navigate(`/document/viewer?id=${records[0].id}`);
  return { ...app, ...app.dependencies, getPage: app.dependencies.WebView.getPage };
}

async function displayPreview() {
  fireEvent(await screen.findByLabelText(/^Preview of/), 'display');
}

async function waitForPage() {
  await waitFor(() => expect(getButton('Rotate')).toBeEnabled());
}

async function openRenderedViewer(options) {
  const viewer = await openViewer(options);
  await displayPreview();
  await waitForPage();
  return viewer;
}

test('starts the web view after the preview, then replaces the preview with the file', async () => {
  const viewer = await openViewer();
  await screen.findByLabelText('Preview of Passport');
  const pageBeforePreview = viewer.getPage();
  await displayPreview();
  await waitForPage();

  expect(pageBeforePreview).toBeNull();
  expect(Buffer.compare(viewer.getPage().getBytes(), PDF_BYTES)).toBe(0);
  expect(screen.queryByLabelText('Preview of Passport')).toBeNull();
});

test('keeps the rotation when turning the page', async () => {
  const viewer = await openRenderedViewer();
  await pressControl('Rotate');
  await pressControl('Next page');

  expect(viewer.getPage().messages.at(-1)).toEqual({
    type: 'showPage',
    pageNumber: 2,
    rotation: 90,
  });
  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  expect(getButton('Next page')).toBeDisabled();
});

test('prompts for a password and shows an error for a wrong one (D7)', async () => {
  await openViewer({ bytes: createPdf([''], { password: FAKE_PDF_PASSWORD }) });
  fireEvent.changeText(await screen.findByLabelText('PDF password'), 'wrong');
  await pressControl('Open');
  expect(await screen.findByText('Wrong password, try again')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('PDF password'), FAKE_PDF_PASSWORD);
  await pressControl('Open');
  await waitForPage();
  expect(screen.queryByLabelText('PDF password')).toBeNull();
});

test('copies the document number', async () => {
  const viewer = await openViewer({ documents: [{ docNumber: 'XS2047719' }] });
  await pressControl('Copy document number');

  expect(viewer.clipboard.copiedTexts).toEqual(['XS2047719']);
});

test('passes the file to the system share sheet', async () => {
  const viewer = await openViewer();
  await pressControl('Share file');

  await waitFor(() => expect(viewer.systemShare.sharedFiles).toHaveLength(1));
});

test('boosts the screen only while it is open and the app is active', async () => {
  const { screenControls, appState } = await openViewer();
  const boostStates = [screenControls.isBoosted()];
  for (const state of ['inactive', 'active']) {
    await act(async () => appState.setState(state));
    boostStates.push(screenControls.isBoosted());
  }
  await pressControl('Close');

  expect([...boostStates, screenControls.isBoosted()]).toEqual([true, false, true, false]);
});

test('shows the next pinned document on a swipe and on a press of the pager', async () => {
  const viewer = await openRenderedViewer({ documents: PINNED_DOCUMENTS });
  await act(() => viewer.getPage().send(PAGE_MESSAGES.swiped, { direction: 'left' }));
  expect(screen.getByRole('heading', { name: 'Boarding pass' })).toBeOnTheScreen();

  await pressControl('Pinned document 2 of 2. Show Passport');
  expect(screen.getByRole('heading', { name: 'Passport' })).toBeOnTheScreen();
});

test('keeps the preview and recovers on Retry when the web view process ends', async () => {
  const viewer = await openRenderedViewer();
  await act(async () => viewer.getPage().terminate());
  expect(screen.getByText('The viewer stopped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Preview of Passport')).toBeOnTheScreen();
  expect(viewer.getPage()).toBeNull();

  await pressControl('Retry');
  await waitForPage();
});

test('explains a damaged file', async () => {
  const viewer = await openRenderedViewer();
  await act(() => viewer.getPage().send(PAGE_MESSAGES.failed, { name: 'FormatError' }));

  expect(screen.getByText('This file can’t be shown')).toBeOnTheScreen();
});

test('explains a file that is not on this phone, and opens it on reconnecting', async () => {
  const otherDevice = await createTestDevice();
  const { sync, uploads } = await otherDevice.signIn();
  const { id } = await addDocument(otherDevice, {});
  await sync.run();
  await uploads.run();
  const app = await launchApp({
    account: otherDevice.account,
    url: `/document/viewer?id=${id}`,
    prepare: (device) => device.setOnline(false),
  });
  await screen.findByRole('button', { name: 'Rotate' });
  await runHeldTimers(PREVIEW_LOAD_TIMEOUT_MS);
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();

  await act(async () => app.setOnline(true));
  await waitForPage();
  expect(screen.getByText('Available offline')).toBeOnTheScreen();
});

test.each([
  ['is not on this phone', (device) => device.setOnline(false), ['button', { name: 'Retry' }]],
  ['is downloading', (device) => device.connection.setHanging('getFileUrl'), ['progressbar']],
])('gives the preview to the zoomable page while the file %s', async (_, blockFile, roleQuery) => {
  const otherDevice = await createTestDevice();
  const document = await otherDevice.signIn().then(() => uploadDocument(otherDevice));
  let previewUri;
  const app = await launchApp({
    account: otherDevice.account,
    url: `/document/viewer?id=${document.id}`,
    async prepare(device) {
      previewUri = await device.getServices().files.readPreviewUri(document);
      blockFile(device);
    },
  });
  await displayPreview();
  await screen.findByRole(...roleQuery);
  await waitFor(() => expect(screen.queryByLabelText(/^Preview of/)).toBeNull());

  const pageBytes = Buffer.from(app.dependencies.WebView.getPage().getBytes());
  expect(previewUri).toBe(`data:image/jpeg;base64,${pageBytes.toString('base64')}`);
});

test('says so when the document does not exist', async () => {
  await launchApp({ url: '/document/viewer?id=unknown' });

  expect(await screen.findByText('Document not found')).toBeOnTheScreen();
});

test('decrypts the preview of a pinned card before it is pressed, and no other', async () => {
  const documents = [];
  const app = await launchApp({
    async prepare(device) {
      device.setOnline(false);
      documents.push(await addDocument(device, PINNED_DOCUMENTS[0]), await addDocument(device, {}));
    },
  });
  const [pinnedKey, otherKey] = documents.map(({ local }) => local.upload.previewKey);
  const { files } = app.getServices();

  await waitFor(() => expect(files.getLoadedImageUri(pinnedKey)).not.toBeNull());

  expect(files.getLoadedImageUri(otherKey)).toBeNull();
});
