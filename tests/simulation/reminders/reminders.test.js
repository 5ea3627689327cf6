import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';

const ENTRY_SOURCE = `
  import { simulateReminders } from './tests/simulation/reminders/simulateReminders';
  simulateReminders(JSON.parse(process.argv[2]))
    .catch(({ invariant, message }) => ({ invariant, message }))
    .then((result) => console.log(JSON.stringify(result)));
`;

const FAULTS = [
  {
    name: 'obsolete notifications are not cancelled',
    file: 'src/services/reminders/reconcileNotifications.js',
    original: 'await notifications.cancel(id);',
    replacement: '',
    invariant: 'over-limit',
  },
  {
    name: 'a checked-off occurrence still reminds',
    file: 'src/domain/upcomingReminders.js',
    original: 'isOccurrenceCompleted(item, occurrence)',
    replacement: 'false',
    invariant: 'obsolete',
  },
  {
    name: 'alarms are trusted after a force-stop',
    file: 'src/services/reminders/scheduler.js',
    original: 'let isAlarmStateUnknown = true;',
    replacement: 'let isAlarmStateUnknown = false;',
    invariant: 'unused-slots',
  },
  {
    name: 'the log is ignored after a move west',
    file: 'src/domain/upcomingReminders.js',
    original: '!deliveredIds.has(id)',
    replacement: 'true',
    invariant: 'duplicated',
  },
  {
    name: 'a reminder that a move east skips is dropped',
    file: 'src/domain/notificationPlan.js',
    original: 'reminder.fireAt <= nowMs',
    replacement: 'false',
    invariant: 'missed',
  },
  {
    name: 'the schedule limit has no warning',
    file: 'src/domain/notificationPlan.js',
    original: '[...selectedReminders, warning]',
    replacement: 'selectedReminders',
    invariant: 'missed',
  },
  {
    name: 'summer time is ignored',
    file: 'src/domain/time.js',
    original: 'readUtcOffsetMs(epochMs, zone)))',
    replacement: "readUtcOffsetMs(Date.parse('2027-01-01'), zone)))",
    invariant: 'mistimed',
    startDate: '2027-06-01',
  },
  {
    name: 'quiet hours silence urgent reminders',
    file: 'src/domain/reminderTimes.js',
    original: "style === 'urgent'",
    replacement: 'false',
    invariant: 'wrong-sound',
  },
  {
    name: 'a backup push ignores the log',
    file: 'src/services/reminders/backupPush.js',
    original: 'return isCovered',
    replacement: 'return false',
    invariant: 'duplicated',
  },
];

let outputDirectory;

function createFaultPlugin({ file, original, replacement }) {
  async function loadWithFault({ path: filePath }) {
    const source = await readFile(filePath, 'utf8');
    if (!source.includes(original)) {
      throw new Error(`Cannot inject a fault: ${file} does not contain "${original}"`);
    }
    return { contents: source.replaceAll(original, replacement) };
  }
  return {
    name: 'fault',
    setup: (bundler) => bundler.onLoad({ filter: new RegExp(`${file}$`) }, loadWithFault),
  };
}

/** Bundles the simulation, with `fault` applied to the source, and runs it in its own process. */
async function runSimulation(options, fault) {
  const outfile = path.join(outputDirectory, 'simulation.cjs');
  await build({
    stdin: { contents: ENTRY_SOURCE, resolveDir: process.cwd() },
    bundle: true,
    platform: 'node',
    loader: { '.js': 'jsx' },
    jsx: 'automatic',
    plugins: fault ? [createFaultPlugin(fault)] : [],
    outfile,
  });
  const { stdout } = await promisify(execFile)(process.execPath, [
    outfile,
    JSON.stringify(options),
  ]);
  return JSON.parse(stdout);
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'valise-reminders-'));
});

afterAll(() => rm(outputDirectory, { recursive: true }));

it('delivers each reminder once and on time for a year on two phones', async () => {
  const result = await runSimulation({ seed: 1 });

  expect(result.message).toBeUndefined();
  // Every kind of delivery occurred, so no invariant held for lack of cases.
  expect(Math.min(...Object.values(result))).toBeGreaterThan(0);
});

it.each(FAULTS)('reports "$invariant" when $name', async (fault) => {
  const result = await runSimulation({ seed: 1, startDate: fault.startDate }, fault);

  expect(result).toMatchObject({ invariant: fault.invariant });
});
