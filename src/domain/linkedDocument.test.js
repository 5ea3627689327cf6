import { getLinkedDocumentWarning } from './linkedDocument';

const START = '2027-02-12T11:20';

test.each([
  ['visa', '2027-02-11', 'expired'],
  ['visa', '2027-02-12', null],
  ['passport', '2027-02-11', 'expired'],
  ['passport', '2027-08-11', 'shortValidity'],
  ['passport', '2027-08-12', null],
  ['passport', null, null],
])('a %s that expires on %s gives the warning %s', (type, expiryDate, expected) => {
  expect(getLinkedDocumentWarning({ type, expiryDate }, { start: START }, START)).toBe(expected);
});

test('a document that expires during a trip counts as expired', () => {
  const trip = { start: '2027-02-12', end: '2027-02-20' };
  expect(
    getLinkedDocumentWarning({ type: 'visa', expiryDate: '2027-02-15' }, trip, trip.start),
  ).toBe('expired');
});

test('an undated task has no warning', () => {
  expect(getLinkedDocumentWarning({ type: 'visa', expiryDate: '2000-01-01' }, {}, null)).toBeNull();
});
