import pick from 'lodash/pick';
import { listDocuments, readFile } from './operations/documents';
import { switchApps } from './operations/environment';
import { closeNote, lockOpenNote, openEditor } from './operations/notes';
import { readStorageText } from './oracle/decryption';
import { sleep } from './virtualTime';

// Longer than the sync backoff and than any delayed request.
const QUIESCENCE_MS = 8 * 60_000;
const RECORD_TYPES = ['folder', 'document', 'item', 'note'];
const SHARED_FIELDS = ['title', 'notes', 'expiryDate', 'fileKey', 'sha256', 'revision'];

const isPinned = ({ pinnedAt, local }) => pinnedAt || local.pinnedAt;

async function endFaults(world, phones) {
  world.getFaultRate = () => 0;
  for (const phone of phones) {
    Object.assign(phone.disk, { fullRate: 0, writesUntilKill: 0 });
    phone.dependencies.network.setOnline(true);
  }
  for (const phone of phones) {
    await (phone.isRunning() ? closeNote({ world, phone }) : phone.launch());
  }
  await sleep(QUIESCENCE_MS);
}

function checkNothingPending({ oracle }, phone) {
  const record = RECORD_TYPES.flatMap(phone.listRecords).find(
    ({ isPending, isHeld }) => isPending && !isHeld,
  );
  if (record) {
    oracle.reportViolation('liveness', `${phone.name} has not sent ${JSON.stringify(record)}`);
  }
}

/** A pinned file that the server still offers arrives unless the user was asked to free space. */
function checkPinnedDownloads({ oracle }, phone) {
  const currentKeys = oracle.records.listLiveRecords('document').map(({ fileKey }) => fileKey);
  const filePaths = [...phone.dependencies.fileSystem.files.keys()];
  for (const { id, fileKey, local } of phone.listRecords('document').filter(isPinned)) {
    const isOffered = fileKey && !local.upload && currentKeys.includes(fileKey);
    const { downloads } = phone.services.files.downloadStore.getState();
    const isDiskFull = downloads[fileKey]?.error?.code === 'storage-full';
    if (
      isOffered &&
      !isDiskFull &&
      !filePaths.some((path) => path.endsWith(fileKey.split('/').at(-1)))
    ) {
      oracle.reportViolation('liveness', `${phone.name} has not downloaded the pinned ${id}`);
    }
  }
}

/** Does what the app asks of its user: retries failed uploads and locks held conflict copies. */
async function resolvePrompts(context) {
  const { phone } = context;
  for (const document of listDocuments(phone).filter(({ local }) => local.upload?.error)) {
    await phone.runAction(() => phone.services.uploads.retry(document));
  }
  for (const { id } of phone.listRecords('note').filter(({ isHeld }) => isHeld)) {
    openEditor(context, id);
    await lockOpenNote(context);
    await closeNote(context);
  }
}

async function resumePhones(phones) {
  phones.forEach((phone) => switchApps({ phone }));
  await sleep(QUIESCENCE_MS);
}

function checkRecipient({ oracle }, phone, ownerId) {
  const expectedDocuments = oracle.records
    .listLiveRecords('document')
    .filter(({ id }) => oracle.access.getPermission(id) !== null)
    .map((document) => ({
      ...pick(document, SHARED_FIELDS),
      id: `${ownerId}_${document.id}`,
      documentId: document.id,
      permission: oracle.access.getPermission(document.id),
    }));
  const storageText = readStorageText(phone);
  const filePaths = [...phone.dependencies.fileSystem.files.keys()].join();
  for (const { id } of oracle.records.listModels('document')) {
    const isShared = expectedDocuments.some(({ documentId }) => documentId === id);
    if (!isShared && (storageText.includes(`"documentId":"${id}"`) || filePaths.includes(id))) {
      oracle.reportViolation('no-revoked-document', `${phone.name} still has document ${id}`);
    }
  }
  oracle.records.checkConvergence(phone.name, listDocuments(phone), expectedDocuments);
}

function checkState(world, { ownerPhones, recipientPhone }) {
  const { oracle, server } = world;
  for (const phone of ownerPhones) {
    for (const type of RECORD_TYPES) {
      const records = phone.listRecords(type).filter(({ system }) => !system);
      const expectedRecords = oracle.records.listLiveRecords(type).filter(({ system }) => !system);
      oracle.records.checkConvergence(phone.name, records, expectedRecords);
    }
    oracle.notes.assertNoSecret(readStorageText(phone), `the storage of ${phone.name}`);
  }
  const documents = server.firestore.listDocuments().filter(({ data }) => !data.bytes);
  oracle.notes.assertNoSecret(JSON.stringify(documents), 'Firestore');
  checkRecipient(world, recipientPhone, ownerPhones[0].userId);
}

async function checkFiles(context, isExpected) {
  const { world, phone } = context;
  for (const document of listDocuments(phone).filter(isExpected)) {
    const { value: file, error } = await readFile(context, document);
    if (!file || file.isPreviousVersion) {
      const message = `${phone.name} cannot open the file of ${document.id}: ${error?.code}`;
      world.oracle.reportViolation('file-available', message);
    }
  }
}

/** Ends all faults, lets the phones settle and checks the outcome, also after an offline restart. */
export async function recoverAndVerify(world, devices) {
  const phones = [...devices.ownerPhones, devices.recipientPhone];
  await endFaults(world, phones);
  phones.forEach((phone) => checkNothingPending(world, phone));
  phones.forEach((phone) => checkPinnedDownloads(world, phone));
  await resumePhones(phones);
  for (const phone of phones) {
    await resolvePrompts({ world, phone });
  }
  await sleep(QUIESCENCE_MS);
  await world.server.runJobs();
  await resumePhones(phones);
  world.oracle.records.checkHistory();
  world.oracle.notes.checkHistory();
  checkState(world, devices);

  for (const phone of phones) {
    phone.dependencies.network.setOnline(false);
    await phone.runAction(phone.services.files.clearCache);
    await phone.launch();
    await checkFiles({ world, phone }, isPinned);
  }
  checkState(world, devices);
  for (const phone of phones) {
    phone.dependencies.network.setOnline(true);
    await checkFiles({ world, phone }, ({ fileKey }) => fileKey);
  }
}
