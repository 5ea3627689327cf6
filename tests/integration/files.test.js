import {
  addDocumentWithFile,
  buildUploadFromFile,
} from '../../dev/fakes/files/addDocumentWithFile';
import { createJpegBytes, createPdfBytes } from '../../dev/fakes/files/specimens';
import { getUploadStatus } from '../../src/domain/documentFile';
import { FILE_CHUNK_BYTES, LIMITS } from '../../src/domain/limits';
import { createSignedInDevice } from '../support/createTestDevice';
import { computeSha256, readFileSha256 } from '../support/files/readFile';
import { waitUntil } from '../support/waitUntil';

// A 20 MB file takes 80 sequential calls to emulators that other suites are using too.
const UPLOAD_TIMEOUT_MS = 180_000;
jest.setTimeout(UPLOAD_TIMEOUT_MS + 60_000);

const getDocument = (device, id) => device.getServices().recordStore.getRecord('document', id);
const countRequests = (device, name) =>
  device.connection.requests.filter((request) => request.name === name).length;

function waitForStatus(device, id, status) {
  return waitUntil(
    () => {
      const document = getDocument(device, id);
      return document && getUploadStatus(document) === status && document;
    },
    { timeoutMs: UPLOAD_TIMEOUT_MS },
  );
}

/** Resolves once the server has handled `callCount` calls of `functionName`. The last never returns. */
function withholdResponse({ dependencies: { api } }, functionName, callCount = 1) {
  const { call } = api;
  let handledCount = 0;
  return new Promise((resolve) => {
    api.call = async (name, input) => {
      const result = await call(name, input);
      const isWithheld = name === functionName && (handledCount += 1) === callCount;
      return isWithheld ? new Promise(() => resolve()) : result;
    };
  });
}

async function uploadDocument(device, bytes, fields) {
  const { id } = await addDocumentWithFile(device.getServices(), fields, { bytes });
  return waitForStatus(device, id, 'ready');
}

test('a 20 MB file reaches a second device byte for byte', async () => {
  const bytes = createPdfBytes({ sizeBytes: LIMITS.fileBytes });
  const device = await createSignedInDevice();
  const { id } = await uploadDocument(device, bytes);
  const secondDevice = await createSignedInDevice({ account: device.account });
  const sha256 = await readFileSha256(secondDevice.getServices(), getDocument(secondDevice, id));
  expect(sha256).toBe(computeSha256(bytes));
});

test('added and pinned files open offline after the OS purges its cache (D4)', async () => {
  const otherDevice = await createSignedInDevice();
  const passport = await uploadDocument(otherDevice, createJpegBytes());
  const device = await createSignedInDevice({ account: otherDevice.account });
  const visa = await uploadDocument(device, createPdfBytes(), { title: 'Visa' });
  const { records, files, fileSystem } = device.getServices();
  await records.saveRecord('document', passport.id, { pinnedAt: new Date().toISOString() });
  await files.runMaintenance();

  fileSystem.purgeCache();
  device.setOnline(false);
  await device.restart();
  const services = device.getServices();
  await services.files.runMaintenance();

  expect(await readFileSha256(services, getDocument(device, visa.id))).toBe(visa.sha256);
  expect(await readFileSha256(services, getDocument(device, passport.id))).toBe(passport.sha256);
  expect(await services.files.readPreviewUri(getDocument(device, passport.id))).not.toBeNull();
});

test.each(['saveDocument', 'uploadChunk', 'replaceFile'])(
  'a lost %s response and a relaunch leave one ready document (D5)',
  async (functionName) => {
    const bytes = createPdfBytes();
    const fields = {
      title: 'Work visa',
      docNumber: 'V-1',
      tags: ['trip'],
      expiryDate: '2031-03-01',
    };
    const device = await createSignedInDevice();
    const committed = withholdResponse(device, functionName);
    const { id } = await addDocumentWithFile(device.getServices(), fields, { bytes });
    await committed;
    await device.restart();
    await waitForStatus(device, id, 'ready');

    const secondDevice = await createSignedInDevice({ account: device.account });
    expect(secondDevice.getServices().recordStore.listRecords('document')).toEqual([
      expect.objectContaining({ ...fields, id, status: 'ready', sha256: computeSha256(bytes) }),
    ]);
  },
);

test('an upload that a relaunch interrupts sends each chunk once', async () => {
  const chunkCount = 8;
  const imageCount = 2;
  const bytes = createPdfBytes({ sizeBytes: chunkCount * FILE_CHUNK_BYTES });
  const device = await createSignedInDevice();
  const committed = withholdResponse(device, 'uploadChunk', chunkCount / 2);
  const { id } = await addDocumentWithFile(device.getServices(), {}, { bytes });
  await committed;
  await device.restart();
  await waitForStatus(device, id, 'ready');
  expect(countRequests(device, 'uploadChunk')).toBe(imageCount + chunkCount);
});

test('an unfinished replacement leaves other phones with the old file (X3)', async () => {
  const device = await createSignedInDevice();
  const original = await uploadDocument(device, createPdfBytes({ text: 'OLD' }));
  const services = device.getServices();
  const bytes = createPdfBytes({ text: 'NEW' });
  const address = { ownerId: services.user.id, documentId: original.id };
  const upload = await buildUploadFromFile(services, { bytes }, address);
  device.connection.setHanging('replaceFile');
  await services.records.saveRecord('document', original.id, {}, { local: { upload } });
  await waitUntil(() => countRequests(device, 'replaceFile') === 2);

  const secondDevice = await createSignedInDevice({ account: device.account });
  const document = getDocument(secondDevice, original.id);
  expect(getUploadStatus(document)).toBe('ready');
  expect(await readFileSha256(secondDevice.getServices(), document)).toBe(original.sha256);
  expect(await readFileSha256(services, getDocument(device, original.id))).toBe(
    computeSha256(bytes),
  );
});
