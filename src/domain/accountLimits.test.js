import { countRecords } from './accountLimits';

const createMap = (...ids) => new Map(ids.map((id) => [id, { id }]));

test('system folders and shared documents do not count as records', () => {
  const records = {
    folder: createMap('travel', 'identity', 'other', 'health'),
    document: createMap('passport'),
    sharedDocument: createMap('owner_visa'),
    item: createMap('flight'),
    note: createMap('codes'),
  };
  expect(countRecords(records)).toBe(4);
});
