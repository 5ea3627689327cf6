import { AppError } from '../../../src/domain/errors';
import { CALL_TIMEOUT_MS } from '../../../src/domain/limits';
import { sleep } from './virtualTime';

const FAULTS = ['droppedRequest', 'droppedResponse', 'duplicate', 'lateRequest', 'lateResponse'];
const MAX_DELAY_MS = 60_000;

/** One phone's path to `server`. A request meets a fault with `world.getFaultRate(name)`. */
export function createConnection(world, { phoneName, userId, network, getShownNote }) {
  const { random, server, oracle } = world;
  const getLatencyMs = () => random.getInteger(1, random.pickValue([20, 20, 300, 2500]));
  const getLateDelayMs = () => random.getInteger(CALL_TIMEOUT_MS, MAX_DELAY_MS);

  function createNetworkError() {
    return new AppError(network.isOnline() ? 'unavailable' : 'offline', 'The request failed');
  }

  async function transmitRequest({ name, label = name }, handleRequest) {
    if (!network.isOnline()) {
      throw createNetworkError();
    }
    const fault = random.isChosen(world.getFaultRate(name)) ? random.pickValue(FAULTS) : null;
    world.incrementCount(fault ?? 'faultlessRequest');
    world.log(() => `${phoneName} sends ${label} ${fault ?? ''}`);
    async function deliverRequest(delayMs) {
      await sleep(delayMs);
      const outcome = await handleRequest().then(
        (result) => ({ result }),
        (error) => ({ error }),
      );
      world.log(() => `server handled ${label} -> ${outcome.error ?? JSON.stringify(outcome)}`);
      return outcome;
    }
    if (fault === 'droppedRequest') {
      await sleep(getLatencyMs());
      throw createNetworkError();
    }
    if (fault === 'duplicate') {
      deliverRequest(random.pickValue([getLatencyMs, getLateDelayMs])());
    }
    const outcome = await deliverRequest(
      fault === 'lateRequest' ? getLateDelayMs() : getLatencyMs(),
    );
    await sleep(fault === 'lateResponse' ? getLateDelayMs() : getLatencyMs());
    if (fault === 'droppedResponse' || !network.isOnline()) {
      throw createNetworkError();
    }
    if (outcome.error) {
      throw outcome.error;
    }
    if (outcome.result.changes?.length > 0 || outcome.result.record) {
      world.onRecordDelivery?.(phoneName);
    }
    return outcome.result;
  }

  function call(name, input = {}) {
    const body = JSON.stringify(input);
    if (name !== 'uploadChunk') {
      oracle.notes.observeRequest(body);
    }
    if (name === 'saveNote') {
      oracle.notes.checkNoteRequest(input, getShownNote(input.id));
    }
    const label = `${name} ${name === 'uploadChunk' ? input.fileKey : body}`;
    return new Promise((resolve, reject) => {
      const failCall = () => reject(new AppError('timeout', `Call to ${name} timed out`));
      const timer = setTimeout(failCall, CALL_TIMEOUT_MS);
      transmitRequest({ name, label }, () => server.call(userId, name, JSON.parse(body)))
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  function fetch(url, { headers, signal }) {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      transmitRequest({ name: 'downloadFile' }, () => server.download(url, headers.Range)).then(
        resolve,
        () => reject(new TypeError('Network request failed')),
      );
    });
  }

  return { call, fetch };
}
