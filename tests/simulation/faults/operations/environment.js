import { sleep } from '../virtualTime';

const DAY_MS = 86_400_000;

export function toggleNetwork({ world, phone }) {
  const { network } = phone.dependencies;
  network.setOnline(!network.isOnline() || world.random.isChosen(0.6));
}

export function switchApps({ phone }) {
  phone.dependencies.appState.setState('background');
  phone.dependencies.appState.setState('active');
}

export function pullToRefresh({ phone }) {
  phone.services.sync.run();
}

export function openSharedTab({ phone }) {
  phone.services.sharedDocuments.refresh();
}

export function skewClock({ world, phone }) {
  const maxSkewMs = world.random.pickValue([600_000, 3 * DAY_MS]);
  phone.dependencies.clock.setNowMs(Date.now() + world.random.getInteger(-maxSkewMs, maxSkewMs));
}

/** A nearly full disk refuses only some writes, which interrupts a sequence of them midway. */
export function toggleFullDisk({ world, phone }) {
  phone.disk.fullRate = phone.disk.fullRate > 0 ? 0 : world.random.pickValue([0, 0.2, 0.5, 1]);
}

export function scheduleKill({ world, phone }) {
  phone.disk.writesUntilKill = world.random.getInteger(1, world.random.pickValue([4, 40]));
}

export function killApp({ phone }) {
  phone.kill();
}

export async function expireSession({ phone }) {
  phone.dependencies.authClient.expireSession();
  await sleep(1000);
  phone.kill();
}

export function runServerJobs({ world }) {
  world.server.runJobs().catch(world.oracle.observeError);
}
