import express from 'express';
import { invokeCallable } from '../../../functions/src/callables';
import { handleDownloadRequest } from '../../../functions/src/files/downloads';
import { createMemoryAuth } from './auth';
import { createMemoryFirestore } from './firestore';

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

/** The real handlers on an in-memory database. `options` are those of `createMemoryFirestore`. */
export function createMemoryServer(options) {
  const auth = createMemoryAuth();
  const firestore = createMemoryFirestore(options);
  const getContext = (userId) => ({ firestore, auth, userId, nowMs: Date.now() });

  /** Resolves with the part of a fetch response that the range client reads. */
  async function download(url, range) {
    const request = Object.create(express.request);
    Object.assign(request, { method: 'GET', url, headers: { range } });
    const response = createResponseRecorder();
    await handleDownloadRequest(request, response, getContext(null));
    const { status, headers, body } = response.result;
    return {
      status,
      headers: { get: (name) => headers[name] },
      arrayBuffer: async () => new Uint8Array(body).buffer,
    };
  }

  const call = (userId, name, input) => invokeCallable(name, input, getContext(userId));
  return { auth, firestore, getContext, call, download };
}
