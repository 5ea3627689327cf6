import { saveDocuments } from './documentSteps';
import { launchApp } from './launchApp';

export const NOW_MS = Date.parse('2027-01-10T14:00:00Z');

/** Launches the app offline with one document per entry of `fieldList`. */
export function launchWithDocuments(fieldList, options) {
  return launchApp({
    nowMs: NOW_MS,
    ...options,
    prepare(device) {
      device.setOnline(false);
      return saveDocuments(device, fieldList);
    },
  });
}
