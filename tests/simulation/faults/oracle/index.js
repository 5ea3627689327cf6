import { createAccessOracle } from './access';
import { createNoteOracle } from './notes';
import { createRecordOracle } from './records';

/**
 * The model of what users were shown and what the server committed. Nothing in this directory
 * imports product code. A violation is kept rather than thrown, since the product would catch it.
 */
export function createOracle() {
  let violation = null;

  function reportViolation(invariant, message) {
    violation ??= Object.assign(new Error(`[${invariant}] ${message}`), { invariant });
  }

  const access = createAccessOracle();
  const records = createRecordOracle({ reportViolation, access });
  const notes = createNoteOracle({ reportViolation, records });

  return {
    access,
    records,
    notes,
    reportViolation,
    observeWrite(path, data) {
      if (path.split('/').at(-2) === 'records' && data !== null) {
        records.observeVersion(data.type, data.record);
      }
    },
    observeError(error) {
      notes.assertNoSecret(`${error.message} ${error.cause}`, 'a crash report');
      if (error.name !== 'AppError') {
        reportViolation('no-crash', `The app threw ${error.stack}`);
      }
    },
    assertNoViolation() {
      if (violation) {
        throw violation;
      }
    },
  };
}
