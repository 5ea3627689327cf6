import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** No tool that these scripts start reports usage or probes for a cloud metadata server. */
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

export function startProcess(command, args, { env, ...options } = {}) {
  return spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
}

/** Starts the Node program that `modulePath` resolves to, such as `expo/bin/cli`. */
export function startNodeProgram(modulePath, args, options) {
  return startProcess(process.execPath, [require.resolve(modulePath), ...args], options);
}

/** Resolves with the exit code of `child`, which is 1 when a signal ended it. */
export async function waitForExit(child) {
  if (child.exitCode === null && child.signalCode === null) {
    await once(child, 'exit');
  }
  return child.exitCode ?? 1;
}

export async function runExpo(args, options) {
  const exitCode = await waitForExit(startNodeProgram('expo/bin/cli', args, options));
  if (exitCode !== 0) {
    throw new Error(`"expo ${args.join(' ')}" exited with code ${exitCode}`);
  }
}
