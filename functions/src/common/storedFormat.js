import cloneDeepWith from 'lodash/cloneDeepWith';
import { AppError } from '../../../src/domain/errors';

export const FORMAT_VERSION = 1;

/** Returns the data of `snapshot`, or null if absent. Throws for data of a newer format. */
export function parseSnapshot(snapshot) {
  if (!snapshot.exists) {
    return null;
  }
  const data = snapshot.data();
  if (data.formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'newer-format',
      `Stored formatVersion ${data.formatVersion} is greater than ${FORMAT_VERSION}`,
    );
  }
  return data;
}

/** Reads `refs` in one round trip. `reader` is the Firestore instance or a transaction. */
export async function readAll(reader, refs) {
  return refs.length === 0 ? [] : (await reader.getAll(...refs)).map(parseSnapshot);
}

export async function readOne(reader, ref) {
  const [data] = await readAll(reader, [ref]);
  return data;
}

/** Replaces each lone surrogate in `value` with U+FFFD, because Firestore stores only UTF-8. */
export function replaceLoneSurrogates(value) {
  return cloneDeepWith(value, (item) =>
    typeof item === 'string' ? item.toWellFormed() : undefined,
  );
}
