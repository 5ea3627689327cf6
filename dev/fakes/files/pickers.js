import { AppError } from '../../../src/domain/errors';
import { countCalls } from '../countCalls';
import { CACHE_DIRECTORY_URI } from './fileSystem';

/** Pickers that return queued files ({ name, bytes }) and, like real ones, leave plaintext copies. */
export function createFakePickers({ fileSystem }) {
  const selections = [];
  let pendingFiles = [];
  let cameraPermission = 'granted';
  let copyCount = 0;

  function createPickedFile({ name = null, bytes }) {
    copyCount += 1;
    const uri = `${CACHE_DIRECTORY_URI}Picker/${copyCount}`;
    fileSystem.files.set(uri, bytes);
    return { uri, name };
  }

  return {
    ...countCalls({
      async pickFiles(source) {
        if (source === 'camera' && cameraPermission === 'denied') {
          throw new AppError('camera-denied', 'The camera permission was not granted');
        }
        const files = selections.shift() ?? [];
        return (source === 'library' ? files : files.slice(0, 1)).map(createPickedFile);
      },
      takePendingFiles: async () => pendingFiles.splice(0),
      isCameraDenied: async () => cameraPermission === 'denied',
    }),
    createPickedFile,
    /** Sets the selection of the next picker. Without one, the user cancels. */
    enqueueFiles(files) {
      selections.push(files);
    },
    /** Sets the result of a picker during which Android destroyed the app. */
    setPendingFiles(files) {
      pendingFiles = files.map(createPickedFile);
    },
    setCameraPermission(permission) {
      cameraPermission = permission;
    },
  };
}
