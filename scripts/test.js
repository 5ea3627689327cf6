import { buildAll } from './build';
import { startTemporaryEmulators } from './emulators';
import { startNodeProgram, waitForExit } from './processes';

// Jest's default is one worker on two cores, but most tests here wait for the emulators.
const DEFAULT_ARGUMENTS = ['--maxWorkers=2'];
const WORKER_ARGUMENT_PATTERN = /^(--maxWorkers|--runInBand|-w|-i)\b/;

/** Builds, starts the emulators and runs Jest with `args`. */
export async function runTests(args) {
  await buildAll();
  console.log('Starting the Firebase emulators');
  const emulators = await startTemporaryEmulators();
  const hasWorkerArgument = args.some((argument) => WORKER_ARGUMENT_PATTERN.test(argument));
  const jestArguments = hasWorkerArgument ? args : [...DEFAULT_ARGUMENTS, ...args];
  process.exitCode = await waitForExit(startNodeProgram('jest/bin/jest', jestArguments));
  await emulators.stop();
}

export const main = runTests;
