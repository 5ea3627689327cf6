import { createDocumentFormSchema, createFormValues, findFutureReminderDays } from './documentForm';
import { pickChangedFields } from './recordTypes';

function parseForm(overrides, { isFileRequired = false } = {}) {
  const values = { ...createFormValues({ reminderStyle: 'gentle' }), title: 'Visa', ...overrides };
  return createDocumentFormSchema({ isFileRequired }).safeParse(values);
}

const getMessages = (result) => result.error.issues.map(({ message }) => message);

test('a new document needs a file', () => {
  expect(getMessages(parseForm({}, { isFileRequired: true }))).toEqual(['validation.fileRequired']);
});

test('the expiry date cannot precede the issue date', () => {
  const result = parseForm({ issueDate: '2027-03-02', expiryDate: '2027-03-01' });
  expect(getMessages(result)).toEqual(['validation.expiryBeforeIssue']);
});

test('a document can be issued and expire on the same date', () => {
  expect(parseForm({ issueDate: '2027-03-01', expiryDate: '2027-03-01' }).success).toBe(true);
});

test('a blank number is stored as null', () => {
  expect(parseForm({ docNumber: '  ' }).data.docNumber).toBeNull();
});

test('an edit contains only the changed fields, cleared ones included', () => {
  const initialValues = { title: 'Visa', tags: ['trip'], expiryDate: '2031-03-01' };
  const fields = { title: 'Visa', tags: ['trip'], expiryDate: null };
  expect(pickChangedFields(fields, initialValues)).toEqual({ expiryDate: null });
});

test.each([
  ['2027-01-13', 1],
  ['2027-05-01', 90],
  ['2027-01-11', null],
])('on the afternoon of 10 January, the largest offset left for %s is %s', (date, expectedDays) => {
  const now = { nowMs: Date.parse('2027-01-10T14:00:00Z'), timeZone: 'Europe/Lisbon' };
  expect(findFutureReminderDays(date, now)).toBe(expectedDays);
});
