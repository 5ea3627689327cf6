import isEqual from 'lodash/isEqual';

// A record that has no file or pin yet has null there, so only other values identify one edit.
const isUniqueValue = (value) => value !== null;

/**
 * The conflict rule: edits to different fields merge, the later arrival wins a field, a deletion
 * wins over an edit, and an edit applies at most once. The `status` of an edit or deletion is
 * 'succeeded' once shown as saved, 'failed' once refused, and otherwise indeterminate.
 */
export function createRecordOracle({ reportViolation, access }) {
  const models = new Map();

  function getModel(type, id) {
    if (!models.has(id)) {
      models.set(id, { type, id, versions: [], editsByField: new Map(), deletions: [] });
    }
    return models.get(id);
  }

  /** Registers `changes` made on a record that showed `revision`. The caller sets `status`. */
  function startEdit(phoneName, { type, id, revision }, changes) {
    const edit = { phoneName, revision, changes, startedAtMs: Date.now(), status: 'started' };
    const { editsByField } = getModel(type, id);
    for (const field of Object.keys(changes)) {
      editsByField.set(field, [...(editsByField.get(field) ?? []), edit]);
    }
    return edit;
  }

  function startDeletion(type, shownRecord) {
    const deletion = { shownRecord, status: 'started' };
    getModel(type, shownRecord.id).deletions.push(deletion);
    return deletion;
  }

  function checkFieldChange({ type, id, versions, editsByField }, field, value) {
    const description = `${field} of ${type} ${id} became ${JSON.stringify(value)}`;
    const edits = editsByField.get(field).filter(({ changes }) => changes[field] === value);
    if (edits.some(({ isRestoration }) => isRestoration)) {
      return;
    }
    if (edits.every(({ status }) => status === 'failed')) {
      reportViolation('no-phantom-edit', `${description}, which no user saved`);
    } else if (versions.some((version) => version[field] === value)) {
      reportViolation('applied-once', `${description} for the second time`);
    } else if (edits[0].phoneName === 'recipient' && access.getPermission(id) !== 'edit') {
      reportViolation('authorized-write', `${description} without the edit permission`);
    }
  }

  function observeVersion(type, record) {
    const model = getModel(type, record.id);
    const previous = model.versions.at(-1);
    if (previous?.deletedAt && !record.deletedAt) {
      reportViolation('deletion-wins', `${type} ${record.id} was revived`);
    }
    for (const field of record.deletedAt ? [] : model.editsByField.keys()) {
      if (record[field] !== previous?.[field] && isUniqueValue(record[field])) {
        checkFieldChange(model, field, record[field]);
      }
    }
    model.versions.push(record);
  }

  function isRequired(id, { status, phoneName, startedAtMs, isRestoration }) {
    const isAllowed = phoneName !== 'recipient' || access.hasEditPermissionSince(id, startedAtMs);
    return status === 'succeeded' && isAllowed && !isRestoration;
  }

  /** A phone's last saved edit, or a later indeterminate one, arrived, and no older one won. */
  function checkField({ type, id, versions }, field, allEdits) {
    const edits = allEdits.filter(({ status }) => status !== 'failed');
    const hasArrived = ({ revision, changes }) =>
      versions.some((version) => version.revision > revision && version[field] === changes[field]);
    const possibleValues = [];
    for (const phoneName of new Set(edits.map((edit) => edit.phoneName))) {
      const ownEdits = edits.filter((edit) => edit.phoneName === phoneName);
      const lastIndex = ownEdits.findLastIndex((edit) => isRequired(id, edit));
      const candidates = ownEdits.slice(Math.max(lastIndex, 0));
      if (lastIndex >= 0 && !candidates.some(hasArrived)) {
        const value = ownEdits[lastIndex].changes[field];
        reportViolation('no-lost-edit', `${field} ${value} of ${type} ${id} never arrived`);
      }
      const restorations = ownEdits.filter(({ isRestoration }) => isRestoration);
      possibleValues.push(...[...candidates, ...restorations].map(({ changes }) => changes[field]));
    }
    const finalValue = versions.at(-1)[field];
    if (edits.some((edit) => isRequired(id, edit)) && !possibleValues.includes(finalValue)) {
      reportViolation('no-lost-edit', `${field} of ${type} ${id} is the outdated ${finalValue}`);
    }
  }

  function checkModel(model) {
    const { type, id, versions, editsByField, deletions } = model;
    const isLive = versions.at(-1)?.deletedAt === null;
    const edits = [...editsByField.values()].flat();
    const wasSaved = versions.length > 0 || edits.some(({ status }) => status === 'succeeded');
    if (isLive && deletions.some(({ status }) => status === 'succeeded')) {
      reportViolation('deletion-wins', `The deleted ${type} ${id} is on the server`);
    } else if (isLive) {
      editsByField.forEach((fieldEdits, field) => checkField(model, field, fieldEdits));
    } else if (wasSaved && deletions.every(({ status }) => status === 'failed')) {
      reportViolation('no-lost-edit', `${type} ${id} is gone, but no user deleted it`);
    }
  }

  function listLiveRecords(type) {
    return [...models.values()]
      .filter((model) => model.type === type && model.versions.at(-1)?.deletedAt === null)
      .map(({ versions }) => versions.at(-1));
  }

  /** Checks that `records` are exactly `expectedRecords`, in the fields that those have. */
  function checkConvergence(phoneName, records, expectedRecords) {
    for (const id of new Set([...records, ...expectedRecords].map((record) => record.id))) {
      const record = records.find((candidate) => candidate.id === id);
      const expected = expectedRecords.find((candidate) => candidate.id === id);
      const isEqualField = (field) => isEqual(record[field], expected[field]);
      if (!record || !expected || record.isPending || !Object.keys(expected).every(isEqualField)) {
        const comparison = `${JSON.stringify(record)} instead of ${JSON.stringify(expected)}`;
        reportViolation('convergence', `${phoneName} has ${comparison}`);
      }
    }
  }

  return {
    startEdit,
    startDeletion,
    observeVersion,
    listLiveRecords,
    checkConvergence,
    listModels: (type) => [...models.values()].filter((model) => model.type === type),
    listVersions: (id) => models.get(id)?.versions ?? [],
    checkHistory: () => models.forEach(checkModel),
  };
}
