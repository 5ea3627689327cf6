import { AppError } from '../../domain/errors';

const MUTATING_METHODS = ['writeRange', 'copyFile', 'moveFile', 'removeFile'];

/** Wraps `fileSystem` so that work still in flight at sign-out cannot recreate erased files. */
export function createStoppableFileSystem(fileSystem) {
  let isStopped = false;
  const guardedMethods = MUTATING_METHODS.map((name) => [
    name,
    async (...args) => {
      if (isStopped) {
        throw new AppError('cancelled', `${name} was called after the account services stopped`);
      }
      return fileSystem[name](...args);
    },
  ]);
  return {
    ...fileSystem,
    ...Object.fromEntries(guardedMethods),
    stop() {
      isStopped = true;
    },
  };
}
