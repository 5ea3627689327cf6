import { buildDocumentFields, buildItemFields, buildNoteFields } from '../../dev/recordFields';
import {
  applyEdit,
  createEntry,
  getMutationCall,
  markDeleted,
  markHeld,
  mergeServerRecord,
  unmarkDeleted,
} from './entry';
import { ITEM_SCHEDULE_FIELDS } from './schemas/item';

const DEVICE_ID = 'phone';
const TOMBSTONE = { id: 'id', revision: 9, deletedAt: '2027-01-10T10:00:00.000Z', mutationIds: {} };
const LOCKED_CONTENT = {
  body: 'AAAA',
  locked: true,
  lockType: 'password',
  salt: 'AAAA',
  kdf: { algorithm: 'PBKDF2-SHA256', iterations: 100_000 },
};

const buildServerRecord = (fields) => ({ id: 'id', revision: 1, mutationIds: {}, ...fields });
const DOCUMENT = buildServerRecord(buildDocumentFields());
const NOTE = buildServerRecord(buildNoteFields({ body: 'original' }));

function editEntry(type, entry, changes) {
  const updatedAt = '2027-01-10T10:00:00.000Z';
  return applyEdit(type, entry, { changes, deviceId: DEVICE_ID, updatedAt });
}

const getInput = (type, entry) => getMutationCall(type, entry, DEVICE_ID).input;

describe('applyEdit', () => {
  it('sends only the changed fields', () => {
    const entry = editEntry('document', createEntry(DOCUMENT), { title: 'Visa', notes: '' });

    expect(getInput('document', entry).changes).toEqual({ title: 'Visa' });
  });

  it('returns the same entry when nothing changes', () => {
    const entry = createEntry(DOCUMENT);

    expect(editEntry('document', entry, { title: ' Passport ' })).toBe(entry);
  });

  it('sends all schedule fields when one changes', () => {
    const item = createEntry(buildServerRecord(buildItemFields()));

    const entry = editEntry('item', item, { start: '2027-02-01T10:00' });

    expect(Object.keys(getInput('item', entry).changes).sort()).toEqual(
      [...ITEM_SCHEDULE_FIELDS].sort(),
    );
  });

  it('continues after the last mutation id that the server applied', () => {
    const stored = createEntry({ ...DOCUMENT, mutationIds: { [DEVICE_ID]: 7 } });

    expect(getInput('document', editEntry('document', stored, { title: 'A' })).mutationId).toBe(8);
  });

  it('keeps the base revision of unsent note content', () => {
    const edited = editEntry('note', createEntry(NOTE), { body: 'mine' });
    const merged = mergeServerRecord('note', edited, { ...NOTE, revision: 2 }, DEVICE_ID);

    expect(getInput('note', editEntry('note', merged, { body: 'more' })).baseRevision).toBe(1);
  });

  it('leaves no plaintext in the entry when a note is locked', () => {
    const entry = editEntry('note', createEntry(NOTE), LOCKED_CONTENT);

    expect(JSON.stringify(entry)).not.toContain('original');
  });

  it('releases a held note when it is locked', () => {
    const held = markHeld(editEntry('note', createEntry(NOTE), { body: 'mine' }));

    expect(editEntry('note', held, LOCKED_CONTENT).pending.isHeld).toBe(false);
  });
});

describe('mergeServerRecord', () => {
  const edited = editEntry('document', createEntry(DOCUMENT), { title: 'Visa' });

  it('keeps an unsent edit over the fields from the server', () => {
    const serverRecord = { ...DOCUMENT, revision: 2, title: 'Other', notes: 'Renew' };

    const { record } = mergeServerRecord('document', edited, serverRecord, DEVICE_ID);

    expect(record).toMatchObject({ title: 'Visa', notes: 'Renew' });
  });

  it('clears only the fields that the server acknowledged', () => {
    const editedTwice = editEntry('document', edited, { notes: 'Renew' });
    const serverRecord = { ...DOCUMENT, revision: 2, mutationIds: { [DEVICE_ID]: 1 } };

    const entry = mergeServerRecord('document', editedTwice, serverRecord, DEVICE_ID);

    expect(getInput('document', entry).changes).toEqual({ notes: 'Renew' });
  });

  it('ignores an older revision', () => {
    const entry = createEntry({ ...DOCUMENT, revision: 5 });

    expect(mergeServerRecord('document', entry, DOCUMENT, DEVICE_ID)).toBe(entry);
  });

  it('lets a deletion win over an unsent edit', () => {
    expect(mergeServerRecord('document', edited, TOMBSTONE, DEVICE_ID)).toBeNull();
  });

  it('keeps unsent note content when the note was deleted', () => {
    const entry = editEntry('note', createEntry(NOTE), { body: 'mine' });

    expect(mergeServerRecord('note', entry, TOMBSTONE, DEVICE_ID).record.body).toBe('mine');
  });
});

describe('unmarkDeleted', () => {
  it('restores the edits that were pending before the deletion', () => {
    const edited = editEntry('document', createEntry(DOCUMENT), { title: 'Visa' });

    const entry = unmarkDeleted(markDeleted(edited, DEVICE_ID));

    expect(getInput('document', entry).changes).toEqual({ title: 'Visa' });
  });

  it('leaves nothing to send for an unedited record', () => {
    expect(unmarkDeleted(markDeleted(createEntry(DOCUMENT), DEVICE_ID)).pending).toBeNull();
  });
});
