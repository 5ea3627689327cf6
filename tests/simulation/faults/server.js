import express from 'express';
import { invokeCallable } from '../../../functions/src/callables';
import { handleDownloadRequest } from '../../../functions/src/files/downloads';
import { JOBS } from '../../../functions/src/jobs';
import { createMemoryAuth } from '../../support/memoryFirebase/auth';
import { createMemoryFirestore } from '../../support/memoryFirebase/firestore';
import { sleep } from './virtualTime';

/** The part of Express's response that the download handler uses. */
function createResponseRecorder() {
  const result = { status: 200, headers: {}, body: null };
  const updateResult = (changes) => Object.assign(result, changes) && response;
  const response = {
    result,
    status: (status) => updateResult({ status }),
    set(name, value) {
      Object.assign(result.headers, typeof name === 'string' ? { [name]: value } : name);
      return response;
    },
    json: (value) => updateResult({ body: JSON.stringify(value) }),
    end: (body) => updateResult({ body }),
  };
  return response;
}

/** The real handlers on an in-memory database whose latency lets concurrent requests interleave. */
export function createServer({ random, oracle }) {
  const auth = createMemoryAuth();
  const firestore = createMemoryFirestore({
    beforeRequest: () => random.isChosen(0.15) && sleep(random.getInteger(1, 200)),
    onWrite: oracle.observeWrite,
  });
  const getContext = (userId) => ({ firestore, auth, userId, nowMs: Date.now() });

  function reportCrash(error) {
    if (error.name !== 'AppError') {
      oracle.reportViolation('no-crash', `The server threw ${error.stack}`);
    }
    throw error;
  }

  async function call(userId, name, input) {
    const result = await invokeCallable(name, input, getContext(userId)).catch(reportCrash);
    oracle.access.observeCall(name, input);
    return JSON.parse(JSON.stringify(result));
  }

  async function download(url, range) {
    const request = Object.create(express.request);
    Object.assign(request, { method: 'GET', url, headers: { range } });
    const response = createResponseRecorder();
    await handleDownloadRequest(request, response, getContext(null)).catch(reportCrash);
    const { status, headers, body } = response.result;
    return {
      status,
      headers: { get: (name) => headers[name] },
      arrayBuffer: async () => new Uint8Array(body).buffer,
    };
  }

  async function runJobs() {
    for (const { handler } of Object.values(JOBS)) {
      await handler(getContext(null));
    }
  }

  return { auth, firestore, call, download, runJobs };
}
