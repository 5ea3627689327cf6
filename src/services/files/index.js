import { createCacheCleaner } from './cacheCleaner';
import { createCacheHistory } from './cacheHistory';
import { createCacheMaintenance } from './cacheMaintenance';
import { createDocumentFiles } from './documentFiles';
import { createDownloader } from './downloader';
import { createEncryptedFiles } from './encryptedFiles';
import { createFileCache } from './fileCache';
import { createFileImporter } from './fileImporter';
import { createFileSharing } from './fileSharing';
import { createImageLoader } from './imageLoader';
import { createStoppableFileSystem } from './stoppableFileSystem';
import { createUploadBuilder } from './uploadBuilder';
import { createUploadQueue } from './uploadQueue';
import { createUploadTransfer } from './uploadTransfer';

/** Creates the account's `files`, `fileImporter` and `uploads` services. */
export function createFileServices(accountContext) {
  // Each component may depend on those above it.
  const context = { ...accountContext };
  context.fileSystem = createStoppableFileSystem(accountContext.fileSystem);
  context.encryptedFiles = createEncryptedFiles(context);
  context.fileCache = createFileCache(context);
  context.cacheHistory = createCacheHistory(context);
  context.cacheCleaner = createCacheCleaner(context);
  context.downloader = createDownloader(context);
  context.cacheMaintenance = createCacheMaintenance(context);
  context.imageLoader = createImageLoader(context);
  context.documentFiles = createDocumentFiles(context);
  context.uploadBuilder = createUploadBuilder(context);
  context.uploadTransfer = createUploadTransfer(context);
  const fileSharing = createFileSharing(context);
  const { fileSystem, fileCache, cacheCleaner, cacheMaintenance, downloader, imageLoader } =
    context;

  return {
    files: {
      ...context.documentFiles,
      cacheStore: fileCache.store,
      downloadStore: downloader.store,
      getLoadedImageUri: imageLoader.getLoadedUri,
      loadImageUri: imageLoader.loadUri,
      shareFile: fileSharing.shareFile,
      getUsage: cacheCleaner.getUsage,
      clearCache: () => cacheCleaner.cleanCache(0),
      runMaintenance: cacheMaintenance.run,
      start: cacheMaintenance.start,
      stop() {
        cacheMaintenance.stop();
        fileSharing.stop();
        fileSystem.stop();
      },
    },
    fileImporter: {
      ...createFileImporter(context),
      buildUpload: context.uploadBuilder.buildUpload,
    },
    uploads: createUploadQueue(context),
  };
}
