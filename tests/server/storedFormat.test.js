import mapValues from 'lodash/mapValues';
import { resolveShareLink } from '../../functions/src/sharing/shareLinks';
import { DAY_MS } from '../../src/domain/time';
import {
  COLLECTION_IDS,
  dumpDatabase,
  expectConsistentDatabase,
  getCollectionId,
  scanDatabase,
  writeDocuments,
} from './support/database';
import { loadVersion1Documents } from './support/fixtures';
import { readBody, serveHttpHandlers } from './support/httpHandlers';
import { createScenario, populateAllCollections } from './support/scenario';
import { buildFile, createTestServer, expectRefusal } from './support/testServer';

const ADDRESS = { ownerId: 'uid-Olivia', documentId: 'passport' };
const DOCUMENT_PATH = 'users/uid-Olivia/records/document_passport';
const documents = loadVersion1Documents();

let server;
let owner;

beforeEach(() => {
  server = createTestServer();
  owner = server.getClient('uid-Olivia');
});
afterEach(() => server.close());

test('the server writes the collections and fields of the version 1 fixture', async () => {
  const listFields = (dump) =>
    new Set(
      Object.entries(dump).flatMap(([path, data]) =>
        [...Object.keys(data), ...Object.keys(data.record ?? {}).map((key) => `record.${key}`)].map(
          (field) => `${getCollectionId(path)} ${field}`,
        ),
      ),
    );
  await populateAllCollections(server, await createScenario(server));
  const dump = await scanDatabase(server.firestore);

  expect(listFields(dump)).toEqual(listFields(documents));
  expect(new Set(Object.keys(dump).map(getCollectionId))).toEqual(new Set(COLLECTION_IDS));
  expect(new Set(Object.values(dump).map((data) => data.formatVersion))).toEqual(new Set([1]));
});

describe('version 1 documents', () => {
  beforeEach(() => writeDocuments(server.firestore, documents));

  test('sync and accept edits', async () => {
    await owner.save('item', 'item-1', { title: 'Edited' }, { mutationId: 100 });

    expect(await owner.readRecord('note-1')).toMatchObject({ body: 'gate 14' });
    expect(await owner.readRecord('item-1')).toMatchObject({ title: 'Edited', revision: 2 });
    await expectConsistentDatabase(server.firestore);
  });

  test('give a recipient the file and the comments, and resolve a link', async () => {
    const viewer = server.getClient('uid-Vera');
    const [{ fileKey }] = (await viewer.call('listShared')).documents;
    const { token } = documents['shareLinks/uid-Olivia_passport_link-1'];
    const http = await serveHttpHandlers(server);
    const bytes = await http.download(viewer, fileKey).then(readBody).finally(http.close);

    expect(bytes).toEqual(buildFile(ADDRESS, { fileId: 'current' }).bytes);
    expect((await viewer.call('listComments', ADDRESS)).comments[0].body).toBe('Looks fine');
    expect((await resolveShareLink(token, server.getContext())).title).toBe('Passport');
  });
});

describe('documents of a newer version', () => {
  test('are refused and left unchanged', async () => {
    const newerDocuments = mapValues(documents, (data) => ({ ...data, formatVersion: 2 }));
    await writeDocuments(server.firestore, newerDocuments);
    const options = { mutationId: 100 };

    await expectRefusal(owner.call('listChanges', { cursor: 0 }), 'newer-format');
    await expectRefusal(owner.save('item', 'item-1', { title: 'x' }, options), 'newer-format');
    await expectRefusal(owner.remove('document', 'passport', options), 'newer-format');
    await expectRefusal(owner.upload(buildFile(ADDRESS)), 'newer-format');
    expect(await dumpDatabase(server.firestore)).toEqual(newerDocuments);
  });

  test('fail the clean-up without being changed or blocking other documents', async () => {
    const newerEntry = { ...documents[DOCUMENT_PATH], formatVersion: 2 };
    await writeDocuments(server.firestore, { ...documents, [DOCUMENT_PATH]: newerEntry });
    server.nowMs += 31 * DAY_MS;

    await expect(server.runJob('removeExpiredData')).rejects.toThrow('formatVersion 2');
    const dump = await dumpDatabase(server.firestore);
    expect(dump[DOCUMENT_PATH]).toEqual(newerEntry);
    expect(dump['users/uid-Olivia/files/passport_upload']).toBeUndefined();
  });
});
