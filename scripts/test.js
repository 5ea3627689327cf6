import { getFunctionsEmulatorUrl } from '../dev/emulatorProxy';
import { CALLABLES } from '../functions/src/callables';
import { buildAll } from './build';
import { startTemporaryEmulators } from './emulators';
import { startNodeProgram, waitForExit } from './processes';

// Jest's default is one worker on two cores, but most tests here wait for the emulators.
const DEFAULT_ARGUMENTS = ['--maxWorkers=2'];
const WORKER_ARGUMENT_PATTERN = /^(--maxWorkers|--runInBand|-w|-i)\b/;
const FUNCTION_NAMES = [...Object.keys(CALLABLES), 'downloadFile', 's'];
// The emulator starts another process for each concurrent request to a function. On a busy CPU,
// that cold start can exceed the app's call timeout. One request at a time needs one process each.
const EMULATOR_ENVIRONMENT = { FUNCTIONS_EMULATOR_PARALLEL: '1' };

/** Starts the process of each function, with a request that it refuses. */
async function warmUpFunctions() {
  for (const name of FUNCTION_NAMES) {
    const response = await fetch(`${getFunctionsEmulatorUrl()}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: {} }),
    });
    await response.arrayBuffer();
  }
}

/** Builds, starts the emulators and runs Jest with `args`. */
export async function runTests(args) {
  await buildAll();
  console.log('Starting the Firebase emulators');
  const emulators = await startTemporaryEmulators({ env: EMULATOR_ENVIRONMENT });
  // A selection of tests calls few functions, so it does not wait for all of them to start.
  if (args.length === 0) {
    await warmUpFunctions();
  }
  const hasWorkerArgument = args.some((argument) => WORKER_ARGUMENT_PATTERN.test(argument));
  const jestArguments = hasWorkerArgument ? args : [...DEFAULT_ARGUMENTS, ...args];
  process.exitCode = await waitForExit(startNodeProgram('jest/bin/jest', jestArguments));
  await emulators.stop();
}

export const main = runTests;
