import { randomInt } from 'node:crypto';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import firebaseConfig from '../firebase.json';
import { startProcess, stopProcess } from './processes';

const HOST = '127.0.0.1';
const READY_MESSAGE = 'All emulators ready';
const CLI_CONFIG_DIRECTORY = path.resolve('.cache/firebase-cli');
// Below the ephemeral range, so that no `listen(0)` takes a port before its emulator has started.
const PORT_RANGE = [20_000, 32_000];

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = net.createServer().on('error', () => resolve(false));
    server.listen(port, HOST, () => server.close(() => resolve(true)));
  });
}

async function findFreePorts(count) {
  const ports = [];
  for (let port = randomInt(...PORT_RANGE); ports.length < count; port += 1) {
    if (await isPortFree(port)) {
      ports.push(port);
    }
  }
  return ports;
}

/** A CLI profile of its own has no developer credentials, no analytics and no news to fetch. */
function writeCliProfile() {
  const profilePath = path.join(CLI_CONFIG_DIRECTORY, 'configstore/firebase-tools.json');
  fs.mkdirSync(path.dirname(profilePath), { recursive: true });
  fs.writeFileSync(profilePath, JSON.stringify({ usage: false, motd: { fetched: Date.now() } }));
}

function waitUntilReady(child, logPath) {
  return new Promise((resolve, reject) => {
    const logStream = fs.createWriteStream(logPath);
    child.stderr.pipe(logStream, { end: false });
    child.stdout.pipe(logStream, { end: false });
    child.stdout.on('data', (data) => data.includes(READY_MESSAGE) && resolve());
    child.on('error', (cause) =>
      reject(new Error('Cannot run "firebase". Install the Firebase CLI and Java.', { cause })),
    );
    child.on('close', () =>
      logStream.end(() =>
        reject(new Error(`The emulators did not start:\n${fs.readFileSync(logPath, 'utf8')}`)),
      ),
    );
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators and puts their addresses in `process.env`.
 * With `dataDirectory`, their data is loaded from it and saved to it by the returned `stop`.
 * `env` is added to the environment of the Firebase CLI.
 */
export async function startEmulators({
  projectId,
  configPath = 'firebase.json',
  dataDirectory,
  env,
}) {
  const { emulators } = JSON.parse(fs.readFileSync(configPath, 'utf8'));
  const args = ['emulators:start', '--only', 'auth,firestore,functions'];
  args.push('--project', projectId, '--config', configPath);
  if (dataDirectory) {
    args.push('--export-on-exit', dataDirectory);
    args.push(...(fs.existsSync(dataDirectory) ? ['--import', dataDirectory] : []));
  }
  writeCliProfile();
  // In a process group of its own, Ctrl-C does not reach Java before the data has been exported.
  const child = startProcess('firebase', args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY, FUNCTIONS_DISCOVERY_TIMEOUT: '60', ...env },
  });
  await waitUntilReady(child, `.cache/${projectId}-emulators.log`);

  Object.assign(process.env, {
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${emulators.auth.port}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${emulators.firestore.port}`,
    FUNCTIONS_EMULATOR_HOST: `${HOST}:${emulators.functions.port}`,
  });
  return { stop: () => stopProcess(child) };
}

/** Starts empty emulators on free ports, so that they can run beside those of `npm run dev`. */
export async function startTemporaryEmulators({ env } = {}) {
  const emulators = structuredClone(firebaseConfig.emulators);
  const listeners = Object.values(emulators).filter((emulator) => emulator.port);
  const ports = await findFreePorts(listeners.length + 1);
  listeners.forEach((emulator) => Object.assign(emulator, { port: ports.pop() }));
  emulators.firestore.websocketPort = ports.pop();

  // The CLI resolves every path against the directory of its configuration file.
  const configPath = `firebase.${process.pid}.json`;
  fs.writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  process.on('exit', () => fs.rmSync(configPath, { force: true }));
  return startEmulators({ projectId: 'demo-valise-test', configPath, env });
}
