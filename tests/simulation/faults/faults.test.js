import range from 'lodash/range';
import * as mutations from '../../../functions/src/records/mutations';
import * as sharedVersions from '../../../functions/src/sharing/sharedVersions';
import * as entry from '../../../src/domain/entry';
import * as fileRetention from '../../../src/domain/fileRetention';
import * as noteConflict from '../../../src/domain/noteConflict';
import * as records from '../../../src/services/records';
import * as encryptedStorage from '../../../src/store/encryptedStorage';
import { OPERATIONS_PER_SEED, simulateFaults } from './simulateFaults';

const QUICK_SEEDS = range(1, 21);
// A fault must show within this many seeds; most show in the first few.
const SEARCH_SEEDS = range(1, 61);

afterEach(() => jest.restoreAllMocks());

test.each(QUICK_SEEDS)('every invariant holds with seed %i', async (seed) => {
  expect(await simulateFaults({ seed })).toMatchObject({ operation: OPERATIONS_PER_SEED });
});

test('a seed replays exactly', async () => {
  async function recordTrace() {
    const lines = [];
    await simulateFaults({ seed: 1, writeTrace: (line) => lines.push(line) });
    // The server's download tokens and shared versions are random and influence nothing.
    return lines.map((line) => line.replace(/(downloadFile\/|"sharedVersion":")[\w-]+/, ''));
  }

  expect(await recordTrace()).toEqual(await recordTrace());
});

/** Replaces the export `name` of `module` with `wrapper(original, ...args)`. */
function wrapExport(module, name, wrapper) {
  const original = module[name];
  jest.spyOn(module, name).mockImplementation((...args) => wrapper(original, ...args));
}

const INJECTED_FAULTS = [
  {
    fault: 'a pull discards unsent edits',
    invariant: /no-lost-edit|note-text-survives|deletion-wins/,
    inject: () =>
      wrapExport(entry, 'mergeServerRecord', (merge, type, stored, ...args) =>
        merge(type, stored && { ...stored, pending: null }, ...args),
      ),
  },
  {
    fault: 'the server applies a repeated mutation again',
    invariant: /applied-once/,
    inject() {
      let requestCount = 0;
      wrapExport(mutations, 'saveRecord', (save, type, mutation, context) => {
        const isRepeatable = type !== 'note' && mutation.baseRevision > 0;
        requestCount += 1;
        const result = save(type, mutation, context);
        const repeatedMutation = { ...mutation, deviceId: `request-${requestCount}` };
        return isRepeatable ? result.then(() => save(type, repeatedMutation, context)) : result;
      });
    },
  },
  {
    fault: 'note content is overwritten without a conflict',
    invariant: /note-text-survives|no-locked-text/,
    inject: () => wrapExport(noteConflict, 'hasNoteConflict', (_, note) => Boolean(note.deletedAt)),
  },
  {
    fault: 'an edit keeps the previous version in storage',
    invariant: /no-locked-text/,
    inject: () =>
      wrapExport(entry, 'applyEdit', (applyEdit, type, stored, options) => ({
        ...applyEdit(type, stored, options),
        previousRecord: stored.record,
      })),
  },
  {
    fault: 'a failed write is shown as saved',
    invariant: /no-lost-edit|note-text-survives|convergence|deletion-wins/,
    inject: () =>
      wrapExport(encryptedStorage, 'createEncryptedStorage', (create, context) => {
        const storage = create(context);
        const writeValues = (pairs) => Promise.allSettled([storage.writeValues(pairs)]);
        return { ...storage, writeValues };
      }),
  },
  {
    fault: 'a revoked document stays on the phone',
    invariant: /no-revoked-document/,
    inject: () =>
      wrapExport(records, 'createRecords', (create, context) => ({
        ...create(context),
        removeSharedDocument: async () => undefined,
      })),
  },
  {
    fault: 'a change to a document renews no shared version',
    invariant: /no-revoked-document|convergence/,
    inject: () => wrapExport(sharedVersions, 'readRecipientIds', async () => []),
  },
  {
    fault: 'pinned files are not downloaded',
    invariant: /liveness|file-available/,
    inject: () =>
      wrapExport(fileRetention, 'listRequiredDocuments', (_, { documents }) =>
        documents.filter(({ local }) => local.upload),
      ),
  },
];

async function runSeeds(seeds) {
  for (const seed of seeds) {
    await simulateFaults({ seed });
  }
}

test.each(INJECTED_FAULTS)('it detects that $fault', async ({ invariant, inject }) => {
  inject();

  await expect(runSeeds(SEARCH_SEEDS)).rejects.toMatchObject({
    invariant: expect.stringMatching(invariant),
  });
});
