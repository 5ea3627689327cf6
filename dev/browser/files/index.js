import { createMediaAdapters } from '../../../src/platform/files/mediaAdapters';
import { createBrowserFileSystem } from './fileSystem';
import { createBrowserImageProcessor } from './imageProcessor';
import { createBrowserPickers } from './pickers';

export function createBrowserFileAdapters(core) {
  const fileSystem = createBrowserFileSystem();
  return {
    ...createMediaAdapters(core),
    fileSystem,
    pickers: createBrowserPickers({ fileSystem, crypto: core.crypto }),
    imageProcessor: createBrowserImageProcessor({ fileSystem }),
  };
}
