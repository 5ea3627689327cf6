import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '../../domain/errors';
import { MIME_TYPES } from '../../domain/fileType';

const MAX_SELECTION_COUNT = 20;
// Quality 1 makes the picker copy the original instead of decoding it before it has been checked.
const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: false };

function listPickedFiles(result) {
  return (result?.assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.name ?? asset.fileName ?? null,
  }));
}

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new AppError('camera-denied', 'The camera permission was not granted');
  }
  return ImagePicker.launchCameraAsync(IMAGE_OPTIONS);
}

/** The system photo picker runs outside the app and needs no permission. */
function launchLibrary() {
  return ImagePicker.launchImageLibraryAsync({
    ...IMAGE_OPTIONS,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_SELECTION_COUNT,
    shouldDownloadFromNetwork: true,
  });
}

function launchPdfPicker() {
  return DocumentPicker.getDocumentAsync({ type: MIME_TYPES.pdf, copyToCacheDirectory: true });
}

const LAUNCHERS = { camera: launchCamera, library: launchLibrary, pdf: launchPdfPicker };

export function createPickers() {
  return {
    /** Returns [{ uri, name }] of temporary copies, and none when the user cancels. */
    async pickFiles(source) {
      try {
        return listPickedFiles(await LAUNCHERS[source]());
      } catch (cause) {
        throw cause instanceof AppError
          ? cause
          : new AppError('picker-failed', `The ${source} picker failed with ${cause.code}`, {
              details: { reason: source },
            });
      }
    },

    /** Returns the selection of a picker during which Android destroyed the activity. */
    async takePendingFiles() {
      return listPickedFiles(await ImagePicker.getPendingResultAsync());
    },

    /** Returns whether only the system settings can still allow the camera. */
    async isCameraDenied() {
      const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
      return !granted && !canAskAgain;
    },
  };
}
