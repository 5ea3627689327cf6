import mapValues from 'lodash/mapValues';
import version1 from '../fixtures/firestoreVersion1.json';

/** Returns Firestore documents as format version 1 stored them, as data by path. */
export function loadVersion1Documents() {
  return mapValues(version1, (data) =>
    data.bytes ? { ...data, bytes: Buffer.from(data.bytes, 'base64') } : data,
  );
}
