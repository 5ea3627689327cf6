import { buildDocumentFields } from '../../dev/recordFields';
import { createTestAccount } from '../../tests/support/createTestAccount';
import { STARTUP_IDS_VALUE } from '../store/recordStore';
import { createStartupIndexServices } from './startupIndex';

const createAccount = () => createTestAccount({ features: [createStartupIndexServices] });

it('lists a pinned document that is beyond the first rows', async () => {
  const { records, recordStore, startupIndex, clock } = await createAccount();
  const pinnedAt = '2027-01-01T00:00:00.000Z';
  await records.saveRecord('document', 'pinned', buildDocumentFields({ pinnedAt }));
  clock.advance(1000);
  for (let index = 0; index < 30; index += 1) {
    await records.saveRecord('document', `document-${index}`, buildDocumentFields());
  }

  await startupIndex.update();

  const { document: documentIds } = await recordStore.readValue(STARTUP_IDS_VALUE);
  expect(documentIds).toHaveLength(21);
  expect(documentIds).toContain('pinned');
});

it('writes nothing when the first rows are unchanged', async () => {
  const { startupIndex, storage } = await createAccount();
  await startupIndex.update();
  const writeCount = storage.callCounts.multiSet;

  await startupIndex.update();

  expect(storage.callCounts.multiSet).toBe(writeCount);
});
