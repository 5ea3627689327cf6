import { SAMPLE_NOTE_PASSWORD, TEST_ACCOUNTS } from '../dev/accounts/testAccounts';
import { seedSampleData } from '../dev/sampleData';
import { buildAll } from './build';
import { startEmulators } from './emulators';
import { startNodeProgram, waitForExit } from './processes';
import { startScheduledJobs } from './scheduledJobs';

const DATA_DIRECTORY = '.cache/emulator-data';
const PORT = process.env.PORT ?? '8081';

function printInstructions() {
  const accountNames = Object.values(TEST_ACCOUNTS).map(({ displayName }) => displayName);
  console.log(`
Valise is starting.

  Browser   Open http://localhost:${PORT} in a phone-sized window.
  Phone     Install the development build once: cd dev && npx expo run:android --no-bundler
            (or run:ios). Then scan the QR code on this computer's network. The phone reaches
            the emulators through this server.
  Accounts  ${accountNames.join(', ')}. Locked notes open with "${SAMPLE_NOTE_PASSWORD}".
  Data      Saved on exit in ${DATA_DIRECTORY}. Delete that directory to start again.

Press Ctrl-C to stop.
`);
}

/** Runs the emulators and the dev server until Ctrl-C. `args` go to `expo start`. */
export async function main(args) {
  await buildAll();
  console.log('Starting the Firebase emulators');
  const emulators = await startEmulators({
    projectId: 'demo-valise',
    dataDirectory: DATA_DIRECTORY,
  });
  console.log('Preparing the test accounts');
  await seedSampleData();
  const scheduledJobs = startScheduledJobs();
  printInstructions();

  const expoArguments = ['start', '--dev-client', '--port', PORT, ...args];
  const exitCode = await waitForExit(
    startNodeProgram('expo/bin/cli', expoArguments, { cwd: 'dev' }),
  );
  console.log('Saving the emulator data');
  await scheduledJobs.stop();
  await emulators.stop();
  process.exitCode = exitCode;
}
