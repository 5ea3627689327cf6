// Valid writable fields of each record type, with `overrides` applied.

export function buildDocumentFields(overrides) {
  return {
    title: 'Passport',
    type: 'passport',
    folderId: 'identity',
    tags: [],
    docNumber: null,
    issueDate: null,
    expiryDate: null,
    expiryReminderDays: null,
    reminderStyle: 'gentle',
    notes: '',
    pinnedAt: null,
    ...overrides,
  };
}

export function buildItemFields(overrides) {
  return {
    kind: 'task',
    title: 'Pack',
    description: '',
    start: null,
    end: null,
    allDay: false,
    startTimeZone: null,
    endTimeZone: null,
    repeat: 'none',
    reminderOffsetsMin: [],
    reminderStyle: 'gentle',
    tags: [],
    linkedDocumentId: null,
    state: 'open',
    lastCompletedOccurrence: null,
    ...overrides,
  };
}

export function buildNoteFields(overrides) {
  return {
    title: 'Packing list',
    body: '',
    locked: false,
    lockType: 'none',
    salt: null,
    kdf: null,
    tags: [],
    pinnedAt: null,
    conflictOf: null,
    ...overrides,
  };
}
