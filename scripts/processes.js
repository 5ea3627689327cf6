import { spawn } from 'node:child_process';
import events from 'node:events';
import os from 'node:os';
import once from 'lodash/once';

/** No tool that these scripts start reports usage, advertises itself or probes for a cloud. */
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

const runningChildren = new Set();

function interruptProcess(child) {
  // A second SIGINT makes the Firebase CLI quit without saving its data.
  if (!child.killed) {
    child.kill('SIGINT');
  }
}

async function stopChildrenAndExit(signal) {
  await Promise.all([...runningChildren].map(stopProcess));
  process.exit(128 + os.constants.signals[signal]);
}

const installExitHandlers = once(() => {
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, stopChildrenAndExit));
  process.on('exit', () => runningChildren.forEach(interruptProcess));
});

/** Starts a child process that is stopped when this one is. */
export function startProcess(command, args, { env, ...options } = {}) {
  installExitHandlers();
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
  runningChildren.add(child);
  child.on('close', () => runningChildren.delete(child));
  return child;
}

/** Starts the Node program that `modulePath` resolves to, such as `expo/bin/cli`. */
export function startNodeProgram(modulePath, args, options) {
  return startProcess(process.execPath, [require.resolve(modulePath), ...args], options);
}

/** Resolves with the exit code of `child`, which is 1 when a signal ended it. */
export async function waitForExit(child) {
  if (child.exitCode === null && child.signalCode === null) {
    await events.once(child, 'exit');
  }
  return child.exitCode ?? 1;
}

export function stopProcess(child) {
  interruptProcess(child);
  return waitForExit(child);
}

export async function runExpo(args, options) {
  const exitCode = await waitForExit(startNodeProgram('expo/bin/cli', args, options));
  if (exitCode !== 0) {
    throw new Error(`"expo ${args.join(' ')}" exited with code ${exitCode}`);
  }
}
