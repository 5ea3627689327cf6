import pickBy from 'lodash/pickBy';
import { CALLABLES } from '../../functions/src/callables';
import { JOBS } from '../../functions/src/jobs';
import { dumpDatabase, restoreDatabase } from './support/database';
import { serveHttpHandlers } from './support/httpHandlers';
import { buildValidInputs, createScenario } from './support/scenario';
import {
  buildChunkInput,
  buildFile,
  buildReplaceInput,
  createTestServer,
  expectRefusal,
  getOutcome,
} from './support/testServer';

const ROLES = ['anonymous', 'unrelated', 'revoked', 'viewer', 'editor', 'owner'];

const NO_TOKEN = 'unauthenticated';
const DENIED = 'permission-denied';
const OK = 'ok';
// The call succeeds, but neither reads nor changes anything of the document's owner.
const ISOLATED = 'isolated';

const OWN_ACCOUNT = [NO_TOKEN, ISOLATED, ISOLATED, ISOLATED, ISOLATED, OK];
const OWNER_ONLY = [NO_TOKEN, DENIED, DENIED, DENIED, DENIED, OK];
const EDITORS = [NO_TOKEN, DENIED, DENIED, DENIED, OK, OK];
const VIEWERS = [NO_TOKEN, DENIED, DENIED, OK, OK, OK];

// One outcome per entry of ROLES. `deleteAccount` is last, because it removes the Auth users.
const CALLABLE_MATRIX = {
  createProfile: OWN_ACCOUNT,
  getAccountStatus: [ISOLATED, ISOLATED, ISOLATED, ISOLATED, ISOLATED, OK],
  registerPushToken: OWN_ACCOUNT,
  saveFolder: OWN_ACCOUNT,
  saveDocument: OWN_ACCOUNT,
  saveItem: OWN_ACCOUNT,
  saveNote: OWN_ACCOUNT,
  deleteFolder: OWN_ACCOUNT,
  deleteDocument: OWN_ACCOUNT,
  deleteItem: OWN_ACCOUNT,
  deleteNote: OWN_ACCOUNT,
  listChanges: OWN_ACCOUNT,
  uploadChunk: EDITORS,
  getUploadStatus: EDITORS,
  removeFile: EDITORS,
  replaceFile: EDITORS,
  restorePreviousFile: OWNER_ONLY,
  getFileUrl: VIEWERS,
  createShareLink: OWNER_ONLY,
  revokeShareLink: OWNER_ONLY,
  grantAccess: OWNER_ONLY,
  revokeGrant: OWNER_ONLY,
  listShares: OWNER_ONLY,
  listShared: [NO_TOKEN, ISOLATED, ISOLATED, OK, OK, OK],
  addComment: VIEWERS,
  listComments: VIEWERS,
  deleteAccount: OWN_ACCOUNT,
};

// The status of a request for the file. A URL is its own credential, so each role uses the last one
// that a callable gave it, or else puts an id that it may know where the token belongs.
const HTTP_MATRIX = {
  downloadFile: [410, 410, 403, 200, 200, 200],
  s: [410, 410, 410, 410, 410, 200],
};

let server;
let http;
let scenario;
let initialDump;

beforeAll(async () => {
  server = createTestServer();
  http = await serveHttpHandlers(server);
  scenario = await createScenario(server);
  initialDump = await dumpDatabase(server.firestore);
});
beforeEach(() => restoreDatabase(server, initialDump));
afterAll(async () => {
  http.close();
  await server.close();
});

test('every exported function has a row, or is a scheduled job', () => {
  const exportedFunctions = Object.entries(jest.requireActual('../../functions/lib'));
  const listExports = (trigger) =>
    exportedFunctions.filter(([, { __endpoint }]) => __endpoint[trigger]).map(([name]) => name);

  expect(listExports('callableTrigger').sort()).toEqual(Object.keys(CALLABLE_MATRIX).sort());
  expect(Object.keys(CALLABLES).sort()).toEqual(Object.keys(CALLABLE_MATRIX).sort());
  expect(listExports('httpsTrigger').sort()).toEqual(Object.keys(HTTP_MATRIX).sort());
  expect(listExports('scheduleTrigger').sort()).toEqual(Object.keys(JOBS).sort());
  expect(exportedFunctions).toHaveLength(
    Object.keys({ ...CALLABLE_MATRIX, ...HTTP_MATRIX, ...JOBS }).length,
  );
});

describe('forged fields', () => {
  test.each([
    { ownerId: 'uid-Olivia' },
    { fileKey: 'uid-Olivia/passport/current' },
    { previewKey: 'uid-Olivia/passport/preview' },
    { status: 'ready' },
    { permission: 'edit' },
    { role: 'owner' },
    { revision: 99 },
  ])('saveDocument refuses %j in its changes', async (forgedFields) => {
    const { unrelated } = scenario.users;
    const { documentId } = await unrelated.addDocument();

    await expectRefusal(unrelated.save('document', documentId, forgedFields), 'invalid-input');
  });

  test('no callable accepts a field that names another user or a role', async () => {
    for (const [name, input] of Object.entries(buildValidInputs(scenario))) {
      for (const field of ['userId', 'ownerId', 'authorId', 'role', 'permission']) {
        if (!(field in input)) {
          const call = scenario.users.viewer.call(name, { ...input, [field]: 'uid-Olivia' });
          await expectRefusal(call, 'invalid-input');
        }
      }
    }
    expect(await dumpDatabase(server.firestore)).toEqual(initialDump);
  });

  test.each(['fileKey', 'previewKey', 'thumbnailKey'])(
    "replaceFile refuses another document's file as %s",
    async (field) => {
      const { unrelated } = scenario.users;
      const ownFile = await unrelated.upload(
        buildFile(await unrelated.addDocument({}, 'passport')),
      );
      const input = buildReplaceInput(ownFile, { [field]: scenario.preview.fileKey });

      await expectRefusal(unrelated.call('replaceFile', input), DENIED);
    },
  );

  test('a grant covers one document, not the other documents of its owner', async () => {
    const { owner, editor } = scenario.users;
    const otherAddress = await owner.addDocument();
    const { fileKey } = await owner.attachFile(otherAddress);

    await expectRefusal(editor.call('getFileUrl', { fileKey }), DENIED);
    await expectRefusal(editor.upload(buildFile(otherAddress)), DENIED);
  });

  test("an editor cannot read, continue, attach or remove the owner's upload", async () => {
    const { editor } = scenario.users;
    const { upload } = scenario;

    await expectRefusal(editor.call('getFileUrl', { fileKey: upload.fileKey }), 'not-found');
    await expectRefusal(editor.call('uploadChunk', buildChunkInput(upload)), DENIED);
    await expectRefusal(editor.call('replaceFile', buildReplaceInput(upload)), DENIED);
    await expectRefusal(editor.call('removeFile', { fileKey: upload.fileKey }), DENIED);
  });

  test('only the owner can download the previous file', async () => {
    const { owner, editor } = scenario.users;
    const { fileKey } = scenario.previousFile;

    await expectRefusal(editor.call('getFileUrl', { fileKey }), 'not-found');
    expect((await http.download(owner, fileKey)).status).toBe(200);
  });

  test('a refusal does not reveal whether a document exists', async () => {
    const address = { ...scenario.address, documentId: 'unknown' };

    await expectRefusal(scenario.users.unrelated.call('listComments', address), DENIED);
  });
});

describe('HTTP functions', () => {
  test('downloadFile answers each role as its row says', async () => {
    const { fileKey } = scenario.file;
    const statuses = [];
    for (const role of ROLES) {
      const lastUrl =
        role === 'revoked' ? scenario.revokedUrl : { path: `/downloadFile/${fileKey}` };
      const { path } = await scenario.users[role]
        .call('getFileUrl', { fileKey })
        .catch(() => lastUrl);
      statuses.push((await http.request(path)).status);
    }

    expect(statuses).toEqual(HTTP_MATRIX.downloadFile);
  });

  test.each(['', '/details', '/preview', '/file', '/download'])(
    's answers each role at /<token>%s as its row says',
    async (suffix) => {
      const statuses = [];
      for (const role of ROLES) {
        const path = await scenario.users[role].call('listShares', scenario.address).then(
          ({ links }) => links[0].path,
          () => `/s/${scenario.link.id}`,
        );
        statuses.push((await http.request(path + suffix)).status);
      }

      expect(statuses).toEqual(HTTP_MATRIX.s);
    },
  );

  test('the token of one function does not work at the other', async () => {
    const { fileKey } = scenario.file;
    const { path } = await scenario.users.viewer.call('getFileUrl', { fileKey });

    expect((await http.request(`/s/${path.split('/').at(-1)}/file`)).status).toBe(410);
    expect((await http.request(`/downloadFile/${scenario.link.token}`)).status).toBe(410);
  });
});

describe('callables', () => {
  const UPLOAD_CALLABLES = ['uploadChunk', 'getUploadStatus', 'removeFile', 'replaceFile'];

  async function dumpOwnerData() {
    const dump = await dumpDatabase(server.firestore);
    return pickBy(dump, (data, path) => JSON.stringify([path, data]).includes('uid-Olivia'));
  }

  // An upload is private to its uploader, so the editor acts on one of its own.
  async function buildInput(name, role) {
    if (role !== 'editor' || !UPLOAD_CALLABLES.includes(name)) {
      const input = buildValidInputs(scenario)[name];
      return name === 'addComment' ? { ...input, commentId: role } : input;
    }
    const upload = await scenario.users.editor.upload(buildFile(scenario.address));
    const uploadChunk = buildChunkInput(buildFile(scenario.address));
    return { ...buildValidInputs({ ...scenario, upload }), uploadChunk }[name];
  }

  test.each(Object.keys(CALLABLE_MATRIX))('%s answers each role as its row says', async (name) => {
    const expectedOutcomes = CALLABLE_MATRIX[name];
    const firstAllowedIndex = expectedOutcomes.indexOf(OK);
    const initialOwnerData = await dumpOwnerData();
    const outcomes = [];
    const callAs = async (role) => {
      const call = scenario.users[role].call(name, await buildInput(name, role));
      outcomes.push(await getOutcome(call));
      return call.catch((error) => error.details);
    };

    for (const role of ROLES.slice(0, firstAllowedIndex)) {
      expect(JSON.stringify(await callAs(role))).not.toMatch(/olivia|X1234567|gate 14/i);
    }
    expect(await dumpOwnerData()).toEqual(initialOwnerData);
    for (const role of ROLES.slice(firstAllowedIndex)) {
      await callAs(role);
    }

    expect(outcomes).toEqual(expectedOutcomes.map((value) => (value === ISOLATED ? OK : value)));
  });
});
