import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { createPickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: false };
const PHOTO_RESULT = { canceled: false, assets: [{ uri: 'file:///a', fileName: 'card.heic' }] };
const PHOTO_FILES = [{ uri: 'file:///a', name: 'card.heic' }];
const pickers = createPickers();

beforeEach(() => {
  jest.resetAllMocks();
});

test('opens the camera once its permission is granted', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PHOTO_RESULT);
  expect(await pickers.pickFiles('camera')).toEqual(PHOTO_FILES);
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(IMAGE_OPTIONS);
});

test('does not open the camera without its permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickers.pickFiles('camera')).rejects.toMatchObject({ code: 'camera-denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('opens the library for an ordered selection of originals', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PHOTO_RESULT);
  expect(await pickers.pickFiles('library')).toEqual(PHOTO_FILES);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    ...IMAGE_OPTIONS,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 20,
    shouldDownloadFromNetwork: true,
  });
});

test('asks for a copy of a PDF, and returns nothing when cancelled', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.pickFiles('pdf')).toEqual([]);
  expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledWith({
    type: 'application/pdf',
    copyToCacheDirectory: true,
  });
});

test('turns a native failure into picker-failed', async () => {
  DocumentPicker.getDocumentAsync.mockRejectedValue(new Error('No activity'));
  await expect(pickers.pickFiles('pdf')).rejects.toMatchObject({ code: 'picker-failed' });
});

test.each([
  [PHOTO_RESULT, PHOTO_FILES],
  [{ code: 'ERR_FAILED', message: 'Failed' }, []],
  [null, []],
])('reads the pending result %j', async (result, expectedFiles) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await pickers.takePendingFiles()).toEqual(expectedFiles);
});

test.each([
  [{ granted: false, canAskAgain: true }, false],
  [{ granted: false, canAskAgain: false }, true],
  [{ granted: true, canAskAgain: false }, false],
])('reads the camera permission %j as denied: %s', async (permission, expected) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(permission);
  expect(await pickers.isCameraDenied()).toBe(expected);
});
