import { JOBS } from '../../../functions/src/jobs';
import { createMemoryServer } from '../../support/memoryFirebase/server';
import { sleep } from './virtualTime';

/** The real handlers on an in-memory database whose latency lets concurrent requests interleave. */
export function createServer({ random, oracle }) {
  const server = createMemoryServer({
    beforeRequest: () => random.isChosen(0.15) && sleep(random.getInteger(1, 200)),
    onWrite: oracle.observeWrite,
  });
  const { auth, firestore, getContext } = server;

  function reportCrash(error) {
    if (error.name !== 'AppError') {
      oracle.reportViolation('no-crash', `The server threw ${error.stack}`);
    }
    throw error;
  }

  async function call(userId, name, input) {
    const result = await server.call(userId, name, input).catch(reportCrash);
    oracle.access.observeCall(name, input);
    return JSON.parse(JSON.stringify(result));
  }

  const download = (url, range) => server.download(url, range).catch(reportCrash);

  async function runJobs() {
    for (const { handler } of Object.values(JOBS)) {
      await handler(getContext(null));
    }
  }

  return { auth, firestore, call, download, runJobs };
}
