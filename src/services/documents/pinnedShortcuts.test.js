import { buildDocumentFields } from '../../../dev/recordFields';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import { createDocumentServices } from '.';

async function createAccountWithPins(fieldList) {
  const account = await createTestAccount({ features: [createDocumentServices], nowMs: 0 });
  for (const [index, fields] of fieldList.entries()) {
    const id = `document-${index}`;
    const document = await account.records.saveRecord('document', id, buildDocumentFields(fields));
    account.clock.advance(1);
    await account.documents.setPinned(document, true);
  }
  return account;
}

const getTitles = ({ shortcuts }) => shortcuts.getItems().map(({ title }) => title);

test('the first four pinned documents become shortcuts', async () => {
  const account = await createAccountWithPins([...'ABCDE'].map((title) => ({ title })));
  expect(getTitles(account)).toEqual(['A', 'B', 'C', 'D']);
});

test('a shortcut opens the viewer and never contains the document number', async () => {
  const account = await createAccountWithPins([{ title: 'Visa XS2047', docNumber: 'XS2047' }]);
  expect(account.shortcuts.getItems()).toEqual([
    { id: 'document-0', title: 'Visa ••••', href: '/document/viewer?id=document-0' },
  ]);
});

test.each([
  ['Visa xs 20-47', 'XS2047', 'Visa ••••'],
  ['Visa XS2047', 'XS 2047', 'Visa ••••'],
  ['Visa 2031', '1', 'Visa 2031'],
])('the title %j with the number %j is shown as %j', async (title, docNumber, expectedTitle) => {
  expect(getTitles(await createAccountWithPins([{ title, docNumber }]))).toEqual([expectedTitle]);
});

test('deleting a document removes its shortcut', async () => {
  const account = await createAccountWithPins([{ title: 'A' }, { title: 'B' }]);
  await account.records.deleteRecord('document', 'document-0');
  expect(getTitles(account)).toEqual(['B']);
});

test('an edit that changes no shortcut makes no native call', async () => {
  const account = await createAccountWithPins([{ title: 'A' }]);
  const callCount = account.shortcuts.callCounts.setItems;
  await account.records.saveRecord('document', 'document-0', { notes: 'Renew in May' });
  expect(account.shortcuts.callCounts.setItems).toBe(callCount);
});
