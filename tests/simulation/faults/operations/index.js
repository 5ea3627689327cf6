import * as documents from './documents';
import * as environment from './environment';
import * as notes from './notes';
import * as records from './records';

const OPERATIONS = { ...documents, ...environment, ...notes, ...records };

// Relative frequencies, by operation name.
const ENVIRONMENT_WEIGHTS = {
  toggleNetwork: 5,
  switchApps: 4,
  pullToRefresh: 6,
  openSharedTab: 2,
  skewClock: 1,
  toggleFullDisk: 3,
  scheduleKill: 3,
  killApp: 1,
  expireSession: 0.2,
  runServerJobs: 1,
};
const RECORD_WEIGHTS = { createRecord: 5, createDocument: 3, editRecord: 30, deleteRecord: 4 };
const NOTE_WEIGHTS = {
  typeText: 36,
  renameNote: 4,
  closeNote: 10,
  lockNote: 5,
  removeNoteLock: 4,
  deleteRecord: 5,
};
const FILE_WEIGHTS = {
  replaceFile: 8,
  togglePin: 5,
  viewDocument: 5,
  retryUpload: 5,
  clearCache: 1,
};
const SHARING_WEIGHTS = {
  createDocument: 6,
  shareDocument: 8,
  revokeAccess: 2,
  restorePreviousFile: 3,
  deleteRecord: 3,
};

const WORKLOADS = [
  [RECORD_WEIGHTS],
  [NOTE_WEIGHTS],
  [NOTE_WEIGHTS],
  [FILE_WEIGHTS, SHARING_WEIGHTS],
  [FILE_WEIGHTS, SHARING_WEIGHTS, NOTE_WEIGHTS, RECORD_WEIGHTS],
];

function listWeightedNames(weightTables) {
  return Object.entries(Object.assign({}, ENVIRONMENT_WEIGHTS, ...weightTables)).flatMap(
    ([name, weight]) => new Array(weight * 5).fill(name),
  );
}

/** Returns a function that picks the next `{ phone, name, operate }` of a random workload. */
export function createOperationPicker({ random }, { ownerPhones, recipientPhone }) {
  const workload = random.pickValue(WORKLOADS);
  const ownerNames = listWeightedNames(workload);
  const recipientNames = listWeightedNames([FILE_WEIGHTS]);
  const recipientRate = workload.includes(SHARING_WEIGHTS) ? 0.25 : 0;
  return (preferredPhoneName) => {
    const phone =
      ownerPhones.find(({ name }) => name === preferredPhoneName) ??
      (random.isChosen(recipientRate) ? recipientPhone : random.pickValue(ownerPhones));
    const name = random.pickValue(phone === recipientPhone ? recipientNames : ownerNames);
    return { phone, name, operate: OPERATIONS[name] };
  };
}
