import pick from 'lodash/pick';
import range from 'lodash/range';
import { buildDocumentFields, buildItemFields, buildNoteFields } from '../../dev/recordFields';
import { MAX_PAGE_BYTES, MAX_PAGE_CHANGE_COUNT } from '../../functions/src/records/listChanges';
import { ITEM_SCHEDULE_FIELDS } from '../../src/domain/schemas/item';
import { NOTE_CONTENT_FIELDS } from '../../src/domain/schemas/note';
import { expectConsistentDatabase, writeDocuments } from './support/database';
import { recordQueries } from './support/recordQueries';
import { createTestServer, expectRefusal, START_TIME } from './support/testServer';

const FIELDS_BY_TYPE = {
  folder: { name: 'Medical' },
  document: buildDocumentFields({ expiryDate: '2031-03-01' }),
  item: buildItemFields(),
  note: buildNoteFields(),
};
const PHONE_B = { deviceId: 'phone-b' };

let server;
let owner;

beforeEach(async () => {
  server = createTestServer();
  owner = await server.createUser('Olivia');
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

describe('createProfile', () => {
  test('creates the profile and the three system folders once', async () => {
    server.nowMs += 1000;
    const { user } = await owner.call('createProfile', {});
    const { changes } = await owner.call('listChanges', { cursor: 0 });

    expect(user).toMatchObject({ id: owner.id, displayName: 'Olivia', createdAt: START_TIME });
    expect(changes.map(({ record }) => [record.id, record.system, record.revision])).toEqual([
      ['travel', true, 1],
      ['identity', true, 1],
      ['other', true, 1],
    ]);
  });

  test('is required before a save', async () => {
    const client = server.getClient('uid-without-profile');

    await expectRefusal(client.save('folder', 'a', { name: 'A' }), 'profile-missing');
  });
});

describe.each(Object.entries(FIELDS_BY_TYPE))('a %s', (type, fields) => {
  test('is created once when its mutation is repeated (D5)', async () => {
    const first = await owner.save(type, 'a', fields, { mutationId: 1 });
    const second = await owner.save(type, 'a', fields, { mutationId: 1 });

    expect(first.record).toMatchObject({ ...fields, revision: 1, mutationIds: { 'phone-a': 1 } });
    expect(second).toEqual(first);
    await expectConsistentDatabase(server.firestore);
  });

  test('leaves a tombstone without content that a later edit does not revive', async () => {
    await owner.save(type, 'a', fields);
    const { record } = await owner.remove(type, 'a');

    expect(record).toEqual({
      id: 'a',
      revision: 2,
      deletedAt: START_TIME,
      mutationIds: { 'phone-a': 2 },
    });
    expect((await owner.save(type, 'a', fields, PHONE_B)).record).toEqual(record);
    expect((await owner.remove(type, 'a', PHONE_B)).record).toEqual(record);
    await expectConsistentDatabase(server.firestore);
  });
});

describe('mutations', () => {
  beforeEach(() => owner.save('item', 'a', buildItemFields()));

  test('edits to different fields merge, and the later arrival wins the same field', async () => {
    await owner.save('item', 'a', { title: 'From A', tags: ['a'] }, { baseRevision: 1 });
    const changes = { title: 'From B', description: 'b' };
    const { record } = await owner.save('item', 'a', changes, { ...PHONE_B, baseRevision: 1 });

    expect(record).toMatchObject({ title: 'From B', tags: ['a'], description: 'b', revision: 3 });
  });

  test("a delayed duplicate does not overwrite another device's edit", async () => {
    await owner.save('item', 'a', { title: 'From A' }, { mutationId: 5 });
    await owner.save('item', 'a', { title: 'From B' }, PHONE_B);
    await owner.save('item', 'a', { title: 'From A' }, { mutationId: 5 });
    await owner.save('item', 'a', { title: 'Older' }, { mutationId: 4 });

    expect(await owner.readRecord('a')).toMatchObject({ title: 'From B', revision: 3 });
  });

  test('a field that a later mutation repeats is not applied again', async () => {
    await owner.save('item', 'a', { title: 'First' }, { mutationId: 10 });
    await owner.save('item', 'a', { title: 'From B' }, PHONE_B);

    const { record } = await owner.save(
      'item',
      'a',
      { title: 'First', description: 'Second' },
      { mutationId: 11, fieldMutationIds: { title: 10, description: 11 } },
    );

    expect(record).toMatchObject({ title: 'From B', description: 'Second' });
  });

  test('concurrent edits are both applied', async () => {
    await Promise.all([
      owner.save('item', 'a', { title: 'From A' }),
      owner.save('item', 'a', { description: 'From B' }, PHONE_B),
    ]);

    expect(await owner.readRecord('a')).toMatchObject({ title: 'From A', description: 'From B' });
  });

  test('a deletion that arrives before the creation wins', async () => {
    await owner.remove('item', 'b', { mutationId: 2 });
    const { record } = await owner.save('item', 'b', buildItemFields(), { mutationId: 1 });

    expect(record.deletedAt).toBe(START_TIME);
    await expectConsistentDatabase(server.firestore);
  });

  test('a new id needs every field', async () => {
    await expectRefusal(owner.save('item', 'b', { title: 'Only a title' }), 'invalid-input');
  });

  test('schedule fields arrive together', async () => {
    await expectRefusal(owner.save('item', 'a', { start: '2027-07-10T17:00' }), 'invalid-input');
  });

  const flight = buildItemFields({
    kind: 'event',
    start: '2027-07-10T17:00',
    startTimeZone: 'Asia/Tokyo',
    end: '2027-07-10T10:30',
    endTimeZone: 'America/Los_Angeles',
  });

  test('an event may end at an earlier wall clock in another zone (R9)', async () => {
    const { record } = await owner.save('item', 'a', pick(flight, ITEM_SCHEDULE_FIELDS));

    expect(record).toMatchObject(flight);
  });

  test.each([
    ['end', { endTimeZone: 'Asia/Tokyo' }],
    ['start', { start: null }],
    ['start', { allDay: true }],
    ['startTimeZone', { startTimeZone: 'Mars/Olympus' }],
  ])('an incoherent schedule is refused at %s: %j', async (field, changes) => {
    await expectRefusal(owner.save('item', 'a', { ...flight, ...changes }), 'invalid-input', {
      field,
    });
  });

  test('a lone surrogate is stored as the replacement character', async () => {
    await owner.save('item', 'a', { title: 'Trip \ud83d' });

    expect((await owner.readRecord('a')).title).toBe('Trip \ufffd');
  });

  test('a system folder cannot be renamed or deleted, nor a folder made one', async () => {
    await expectRefusal(owner.save('folder', 'travel', { name: 'Trips' }), 'permission-denied');
    await expectRefusal(owner.remove('folder', 'other'), 'permission-denied');
    await expectRefusal(owner.save('folder', 'b', { name: 'B', system: true }), 'invalid-input');
  });
});

describe('note conflicts', () => {
  const saveBody = (body, options) =>
    owner.save('note', 'a', pick(buildNoteFields({ body }), NOTE_CONTENT_FIELDS), options);

  beforeEach(() => owner.save('note', 'a', buildNoteFields({ body: 'Flight' })));

  test("a body is not written over another device's change (N2)", async () => {
    const { record } = await saveBody('gate 14', { baseRevision: 1 });

    expect(await saveBody('seat 22C', { ...PHONE_B, baseRevision: 1 })).toEqual({
      record,
      isConflict: true,
    });
    expect(await owner.readRecord('a')).toEqual(record);
  });

  test('a device does not conflict with its own unacknowledged write', async () => {
    await saveBody('gate', { baseRevision: 1 });
    const { record, isConflict } = await saveBody('gate 14', { baseRevision: 1 });

    expect([record.body, isConflict]).toEqual(['gate 14', undefined]);
  });

  test('a repeated write is not a conflict after another device has built on it', async () => {
    await saveBody('gate 14', { baseRevision: 1, mutationId: 9 });
    await saveBody('gate 15', { ...PHONE_B, baseRevision: 2 });
    const { record, isConflict } = await saveBody('gate 14', { baseRevision: 1, mutationId: 9 });

    expect([record.body, isConflict]).toEqual(['gate 15', undefined]);
  });

  test("a body merges with another device's title", async () => {
    await owner.save('note', 'a', { title: 'Tokyo' }, { ...PHONE_B, baseRevision: 1 });
    const { record } = await saveBody('gate 14', { baseRevision: 1 });

    expect(record).toMatchObject({ title: 'Tokyo', body: 'gate 14' });
  });

  test('a body for a deleted note is a conflict', async () => {
    const { record } = await owner.remove('note', 'a', PHONE_B);

    expect(await saveBody('gate 14', { baseRevision: 1 })).toEqual({ record, isConflict: true });
  });
});

describe('listChanges', () => {
  async function listPages() {
    const pages = [await owner.call('listChanges', { cursor: 0 })];
    while (pages.at(-1).hasMore) {
      pages.push(await owner.call('listChanges', { cursor: pages.at(-1).cursor }));
    }
    return pages.map(({ changes }) => changes);
  }

  test('returns each record written after the cursor once, tombstones included', async () => {
    await owner.save('item', 'a', buildItemFields());
    const { cursor } = await owner.call('listChanges', { cursor: 0 });
    await owner.save('note', 'b', buildNoteFields());
    await owner.remove('item', 'a');
    await owner.save('note', 'b', { title: 'Edited' });

    expect((await owner.call('listChanges', { cursor })).changes).toMatchObject([
      { type: 'item', record: { id: 'a', deletedAt: START_TIME } },
      { type: 'note', record: { id: 'b', title: 'Edited' } },
    ]);
  });

  test('bounds a page by count', async () => {
    const ids = range(MAX_PAGE_CHANGE_COUNT - 2).map(String);
    const entries = ids.map((id, index) => [
      `users/${owner.id}/records/item_${id}`,
      { formatVersion: 1, type: 'item', sequence: index + 4, record: { id } },
    ]);
    await writeDocuments(server.firestore, Object.fromEntries(entries));
    const pages = await listPages();

    expect(pages.map((page) => page.length)).toEqual([MAX_PAGE_CHANGE_COUNT, 1]);
    expect(pages.flat().map(({ record }) => record.id)).toEqual(expect.arrayContaining(ids));
  });

  test('bounds a page by bytes, and gives a larger record a page of its own', async () => {
    await owner.save('note', 'a', buildNoteFields({ body: 'a'.repeat(100_000) }));
    await owner.save('note', 'b', buildNoteFields({ body: '旅'.repeat(100_000) }));
    await owner.save('note', 'c', buildNoteFields());
    const pages = await listPages();

    expect(pages.map((page) => page.at(-1).record.id)).toEqual(['a', 'b', 'c']);
    expect(Buffer.byteLength(pages[1][0].record.body)).toBeGreaterThan(MAX_PAGE_BYTES);
  });

  test('costs two look-ups and one empty query when nothing changed', async () => {
    await owner.save('item', 'a', buildItemFields());
    const { cursor } = await owner.call('listChanges', { cursor: 0 });
    const log = recordQueries();

    expect(await owner.call('listChanges', { cursor })).toEqual({
      changes: [],
      cursor,
      hasMore: false,
      sharedVersion: null,
    });
    expect([log.lookups, log.queries.length]).toEqual([[1, 1], 1]);
  });
});
