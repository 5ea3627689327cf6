import { createMediaAdapters } from '../../../src/platform/files/mediaAdapters';
import { createFakeFileSystem } from './fileSystem';
import { createFakeImageProcessor } from './imageProcessor';
import { createFakePickers } from './pickers';

/**
 * Fakes of the device. The MediaStore is the real one over `core.api`, because the server attaches
 * only files that it has verified; tests without a server pass `createFakeMediaAdapters()` instead.
 */
export function createFakeFileAdapters(core) {
  const fileSystem = core.fileSystem ?? createFakeFileSystem();
  const mediaAdapters = createMediaAdapters(core);
  return {
    mediaStore: core.mediaStore ?? mediaAdapters.mediaStore,
    rangeClient: core.rangeClient ?? mediaAdapters.rangeClient,
    fileSystem,
    pickers: createFakePickers({ fileSystem }),
    imageProcessor: createFakeImageProcessor({ fileSystem }),
  };
}
