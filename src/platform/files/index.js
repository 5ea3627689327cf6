import { createFileSystem } from './fileSystem';
import { createImageProcessor } from './imageProcessor';
import { createMediaAdapters } from './mediaAdapters';
import { createPickers } from './pickers';

export function createFileAdapters(core) {
  const fileSystem = createFileSystem();
  return {
    ...createMediaAdapters(core),
    fileSystem,
    pickers: createPickers(),
    imageProcessor: createImageProcessor({ fileSystem, crypto: core.crypto }),
  };
}
