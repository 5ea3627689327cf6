import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { createPdfBytes } from '../../../dev/fakes/files/specimens';
import { createFileAccount } from '../../../tests/support/files/createFileAccount';
import { waitUntil } from '../../../tests/support/waitUntil';
import { LIMITS } from '../../domain/limits';

// Every buffer or string that holds file content on a phone comes from one of these adapters or is
// passed to one. Tracking them weakly measures what is alive at once, apart from the fakes' "disk".

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');
const SAMPLING_INTERVAL = 40;

function trackBuffers({ fileSystem, crypto, rangeClient }) {
  const references = [];
  const knownBuffers = new WeakSet();
  let peakBytes = 0;
  let callCount = 0;

  function track(value) {
    const buffer = (value?.bytes ?? value)?.buffer;
    if (buffer && !knownBuffers.has(buffer)) {
      knownBuffers.add(buffer);
      references.push(new WeakRef(buffer));
    }
    return value;
  }

  async function sample() {
    // A WeakRef keeps its target until the end of the task that created or read it.
    await new Promise(setImmediate);
    collectGarbage();
    const liveBytes = references.reduce((sum, ref) => sum + (ref.deref()?.byteLength ?? 0), 0);
    peakBytes = Math.max(peakBytes, liveBytes);
  }

  for (const name of ['encrypt', 'decrypt', 'computeSha256']) {
    const method = crypto[name];
    crypto[name] = (...args) => track(method(...args.map(track)));
  }
  for (const [adapter, name] of [
    [fileSystem, 'readRange'],
    [fileSystem, 'writeRange'],
    [rangeClient, 'fetchRange'],
  ]) {
    const method = adapter[name];
    adapter[name] = async (...args) => {
      callCount += 1;
      if (callCount % SAMPLING_INTERVAL === 0) {
        await sample();
      }
      return track(await method(...args.map(track)));
    };
  }

  /** Returns the peak of live content during `task`, in copies of a 20 MB file. */
  return async function measureCopies(task) {
    peakBytes = 0;
    track(await task());
    await sample();
    return peakBytes / LIMITS.fileBytes;
  };
}

test('a 20 MB import holds about one copy, and an upload or download a fraction of one', async () => {
  const initialAccount = await createFileAccount();
  const measureCopies = trackBuffers(initialAccount);
  const account = await initialAccount.restart();
  const bytes = createPdfBytes({ sizeBytes: LIMITS.fileBytes });
  let document;

  account.network.setOnline(false);
  const importCopies = await measureCopies(async () => {
    document = await account.addDocument(bytes);
  });
  const uploadCopies = await measureCopies(async () => {
    account.network.setOnline(true);
    await waitUntil(() => account.getDocument(document).status === 'ready');
  });
  await account.files.clearCache();
  const openCopies = await measureCopies(async () => {
    const { readRange } = await account.files.openFile(account.getDocument(document));
    return readRange(0, 1024);
  });

  expect(importCopies).toBeGreaterThanOrEqual(1);
  expect(importCopies).toBeLessThan(1.25);
  expect(uploadCopies).toBeLessThan(0.25);
  expect(openCopies).toBeLessThan(0.25);
});
