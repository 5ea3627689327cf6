import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { AppError } from './errors';
import { documentSchema } from './schemas/document';
import { folderSchema } from './schemas/folder';
import { ITEM_SCHEDULE_FIELDS, itemSchema } from './schemas/item';
import { NOTE_CONTENT_FIELDS, noteSchema } from './schemas/note';

/**
 * The synced record types. `atomicFields` change together; `saveFunction` and `deleteFunction`
 * name the callables that apply a mutation.
 */
export const RECORD_TYPES = {
  folder: {
    schema: folderSchema,
    atomicFields: [],
    saveFunction: 'saveFolder',
    deleteFunction: 'deleteFolder',
  },
  document: {
    schema: documentSchema,
    atomicFields: [],
    saveFunction: 'saveDocument',
    deleteFunction: 'deleteDocument',
  },
  item: {
    schema: itemSchema,
    atomicFields: ITEM_SCHEDULE_FIELDS,
    saveFunction: 'saveItem',
    deleteFunction: 'deleteItem',
  },
  note: {
    schema: noteSchema,
    atomicFields: NOTE_CONTENT_FIELDS,
    saveFunction: 'saveNote',
    deleteFunction: 'deleteNote',
  },
};

/** Returns the fields of `record` that its owner writes. */
export function pickWritableFields(type, record) {
  return pick(record, Object.keys(RECORD_TYPES[type].schema.shape));
}

/** Returns the `fields` whose values differ from those of `original`. */
export function pickChangedFields(fields, original) {
  return pickBy(fields, (value, field) => !isEqual(value, original[field]));
}

/** Returns whether `changes` contains any of the atomic fields of `type`. */
export function hasAtomicChange(type, changes) {
  return RECORD_TYPES[type].atomicFields.some((field) => field in changes);
}

/** Returns `value` parsed by `schema`, or throws `invalid-input` for the first issue. */
export function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue.path.join('.');
  throw new AppError('invalid-input', `Invalid value at "${field}": ${issue.message}`, {
    details: { field, messageKey: issue.message },
  });
}

/** Returns the validated writable fields of `record` (null when new) with `changes` applied. */
export function applyChanges(type, record, changes) {
  return parseInput(RECORD_TYPES[type].schema, { ...pickWritableFields(type, record), ...changes });
}
