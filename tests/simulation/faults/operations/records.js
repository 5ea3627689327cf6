import mapValues from 'lodash/mapValues';
import { buildItemFields } from '../../../../dev/recordFields';
import { sleep } from '../virtualTime';

const createText = ({ createSerial }) => `text-${createSerial()}`;
const createDate = ({ createSerial }) =>
  new Date(Date.UTC(2027, 5, createSerial())).toISOString().slice(0, 10);

/** The fields that the simulation edits. Every value is unique, so it identifies its edit. */
const VALUE_FACTORIES = {
  folder: { name: createText },
  document: { title: createText, notes: createText, expiryDate: createDate },
  item: { title: createText, description: createText, start: createDate },
};

export function createValues(world, type) {
  return mapValues(VALUE_FACTORIES[type], (createValue) => createValue(world));
}

/** Runs `save` and tells the oracle whether the user saw `changes` saved. */
export async function runEdit({ world, phone }, address, changes, save) {
  world.log(() => `${phone.name} edits ${JSON.stringify({ ...address, changes })}`);
  const edit = world.oracle.records.startEdit(phone.name, address, changes);
  edit.status = (await phone.runAction(save)).status;
}

function pickRecord({ world, phone }, types) {
  const type = world.random.pickValue(types);
  const openNoteId = phone.openNote?.editor.store.getState().noteId;
  const records = phone.listRecords(type).filter(({ system, id }) => !system && id !== openNoteId);
  return { type, record: world.random.pickValue(records) };
}

export async function createRecord(context) {
  const { world, phone } = context;
  const type = world.random.pickValue(['folder', 'item', 'item']);
  if (phone.listRecords(type).filter(({ system }) => !system).length < world.maxRecordCount) {
    const { records, crypto } = phone.services;
    const id = crypto.createId();
    const values = createValues(world, type);
    const fields = type === 'item' ? buildItemFields({ ...values, allDay: true }) : values;
    await runEdit(context, { type, id, revision: 0 }, values, () =>
      records.saveRecord(type, id, fields),
    );
  }
}

export async function editRecord(context) {
  const { world, phone } = context;
  const { type, record } = pickRecord(context, ['folder', 'document', 'document', 'item', 'item']);
  if (record) {
    const { id, revision } = record;
    const [field, value] = world.random.pickValue(Object.entries(createValues(world, type)));
    await runEdit(context, { type, id, revision }, { [field]: value }, () =>
      phone.services.records.saveRecord(type, id, { [field]: value }),
    );
  }
}

export async function deleteRecord(context) {
  const { world, phone } = context;
  const { type, record } = pickRecord(context, [...Object.keys(VALUE_FACTORIES), 'note']);
  if (!record) {
    return;
  }
  const { records } = phone.services;
  const isUndoable = world.random.isChosen(0.6);
  world.log(() => `${phone.name} deletes ${type} ${record.id}`);
  const deletion = world.oracle.records.startDeletion(type, record);
  const { status } = await phone.runAction(() =>
    records.deleteRecord(type, record.id, { isUndoable }),
  );
  deletion.status = status;
  if (status === 'succeeded' && isUndoable && world.random.isChosen(0.7)) {
    await sleep(world.random.getInteger(200, 8000));
    const undo = await phone.runAction(() => records.undoDeletion(type, record.id));
    world.log(() => `${phone.name} undoes the deletion: ${undo.status} ${undo.value}`);
    if (undo.value || undo.status === 'killed') {
      deletion.status = undo.value ? 'failed' : 'killed';
    }
  }
}
