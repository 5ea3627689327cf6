import { ImageManipulator } from 'expo-image-manipulator';
import { createFakeFileSystem } from '../../../dev/fakes/files/fileSystem';
import { createPngBytes } from '../../../dev/fakes/files/specimens';
import { createImageProcessor } from './imageProcessor';

jest.mock('expo-file-system', () => ({ Paths: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_URI = 'file:///photo';

/** Mocks the native module for a source of `size` in which every pixel is `rgba`. */
function createContext(size, rgba) {
  const fileSystem = createFakeFileSystem();
  const sharedObjects = [];
  const saves = [];
  const decodedFiles = [];

  function createSharedObject(properties) {
    sharedObjects.push({ ...properties, release: jest.fn() });
    return sharedObjects.at(-1);
  }

  function createBitmap({ width, height }) {
    async function saveAsync(options) {
      const uri = 'file:///cache/ImageManipulator/output';
      saves.push({ ...options, width, height });
      fileSystem.files.set(uri, createPngBytes({ width: 2, height: 1, rgba }));
      return { uri, width, height };
    }
    return createSharedObject({ width, height, saveAsync });
  }

  ImageManipulator.manipulate.mockImplementation((source) => {
    let targetSize = size;
    decodedFiles.push(fileSystem.files.get(source));
    const context = createSharedObject({
      resize(requestedSize) {
        targetSize = requestedSize;
        return context;
      },
      renderAsync: async () => createBitmap(targetSize),
    });
    return context;
  });

  const { openImage } = createImageProcessor({ fileSystem, crypto: { createId: () => 'id' } });
  return { openImage, fileSystem, sharedObjects, saves, decodedFiles };
}

test('scales the long side down and never up', async () => {
  const { openImage, saves } = createContext({ width: 3000, height: 4000 });
  const image = await openImage(SOURCE_URI, 'image/jpeg');
  await image.encode({ mimeType: 'image/jpeg', maxSide: 1600, quality: 0.8 });
  await image.encode({ mimeType: 'image/png', maxSide: Infinity, quality: 1 });
  expect(saves).toEqual([
    { format: 'jpeg', compress: 0.8, width: 1200, height: 1600 },
    { format: 'png', compress: 1, width: 3000, height: 4000 },
  ]);
});

test('leaves no plaintext and releases every native object once', async () => {
  const { openImage, fileSystem, sharedObjects } = createContext(
    { width: 400, height: 300 },
    [0, 0, 0, 0],
  );
  const image = await openImage(SOURCE_URI, 'image/png');
  await image.encode({ mimeType: 'image/jpeg', maxSide: 100, quality: 0.8 });
  image.release();
  expect(fileSystem.files.size).toBe(0);
  expect(new Set(sharedObjects.map(({ release }) => release.mock.calls.length))).toEqual(
    new Set([1]),
  );
});

test('composites a transparent image over white', async () => {
  const { openImage, decodedFiles } = createContext({ width: 2, height: 1 }, [255, 0, 0, 51]);
  await openImage(SOURCE_URI, 'image/png');
  const bmpBytes = decodedFiles.at(-1);
  expect(String.fromCharCode(...bmpBytes.subarray(0, 2))).toBe('BM');
  expect([...bmpBytes.subarray(54)]).toEqual([204, 204, 255, 204, 204, 255, 0, 0]);
});

test('reads only a small probe of an opaque PNG', async () => {
  const { openImage, saves } = createContext({ width: 1080, height: 2400 }, [0, 0, 0, 255]);
  await openImage(SOURCE_URI, 'image/png');
  expect(saves).toEqual([{ format: 'png', compress: 1, width: 58, height: 128 }]);
});

test('refuses an image that the system cannot decode as damaged', async () => {
  const { openImage } = createContext();
  const renderAsync = () => Promise.reject(new Error('Loading bitmap failed'));
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
  await expect(openImage(SOURCE_URI, 'image/jpeg')).rejects.toMatchObject({
    code: 'unsupported-file',
    details: { reason: 'damaged' },
  });
});
