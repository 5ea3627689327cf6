import pick from 'lodash/pick';
import set from 'lodash/set';
import sumBy from 'lodash/sumBy';
import pLimit from 'p-limit';
import { createQuery, selectDocuments } from './query';
import { assertDocumentSize, copyValue, getDocumentBytes } from './values';

const GRPC_NOT_FOUND = 5;
const GRPC_ALREADY_EXISTS = 6;

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));
const getLastSegment = (path) => path.slice(path.lastIndexOf('/') + 1);

function applyWrite(storedData, { method, path, data }) {
  if (method === 'create' && storedData) {
    throw Object.assign(new Error(`Document ${path} exists`), { code: GRPC_ALREADY_EXISTS });
  }
  if (method !== 'update') {
    return data;
  }
  if (!storedData) {
    throw Object.assign(new Error(`Document ${path} does not exist`), { code: GRPC_NOT_FOUND });
  }
  const updatedData = copyValue(storedData);
  Object.entries(data).forEach(([field, value]) => set(updatedData, field.split('.'), value));
  return updatedData;
}

function createWriter(writes) {
  const createMethod = (method) => (ref, data) => {
    writes.push({ method, path: ref.path, data: method === 'delete' ? null : copyValue(data) });
  };
  const methods = ['set', 'create', 'update', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, createMethod(method)]));
}

/**
 * The part of the Admin SDK's Firestore that the handlers use, in memory. Transactions run one at
 * a time. `counts` holds the billed reads, writes and deletes. `beforeRequest()` is awaited before
 * each read, commit and transaction; `onWrite(path, data)` gets each committed change.
 */
export function createMemoryFirestore({ beforeRequest, onWrite } = {}) {
  const collections = new Map();
  const counts = { reads: 0, writes: 0, deletes: 0 };
  const runExclusively = pLimit(1);

  const readData = (path) => collections.get(getParentPath(path))?.get(path) ?? null;

  function listDocuments(isIncluded = () => true) {
    return [...collections]
      .filter(([collectionPath]) => isIncluded(collectionPath))
      .flatMap(([, documents]) => [...documents].map(([path, data]) => ({ path, data })));
  }

  function createSnapshot(path, data) {
    const ref = createDocumentRef(path);
    return { id: ref.id, ref, exists: data !== null, data: () => copyValue(data) ?? undefined };
  }

  function readRefs(refs) {
    if (refs.length === 0) {
      throw new Error('getAll requires at least one reference');
    }
    counts.reads += refs.length;
    return refs.map(({ path }) => createSnapshot(path, readData(path)));
  }

  function readQuery({ isIncluded, selectedFields, ...options }) {
    const docs = selectDocuments(listDocuments(isIncluded), options).map(({ path, data }) =>
      createSnapshot(path, selectedFields ? pick(data, selectedFields) : data),
    );
    counts.reads += Math.max(1, docs.length);
    return { docs, size: docs.length, empty: docs.length === 0 };
  }

  function commitWrites(writes) {
    const results = new Map();
    for (const write of writes) {
      const { path } = write;
      results.set(path, applyWrite(results.has(path) ? results.get(path) : readData(path), write));
      assertDocumentSize(path, results.get(path));
    }
    writes.forEach(({ method }) => (counts[method === 'delete' ? 'deletes' : 'writes'] += 1));
    for (const [path, data] of results) {
      const documents = collections.get(getParentPath(path)) ?? new Map();
      collections.set(getParentPath(path), documents);
      if (data === null) {
        documents.delete(path);
      } else {
        documents.set(path, data);
      }
      onWrite?.(path, data);
    }
  }

  async function sendRequest(handleRequest) {
    await beforeRequest?.();
    return handleRequest();
  }

  function createBatch() {
    const writes = [];
    const commit = () => sendRequest(() => runExclusively(commitWrites, writes));
    return { ...createWriter(writes), commit };
  }

  async function executeTransaction(updateFunction) {
    const writes = [];
    async function readBeforeWrites(read) {
      if (writes.length > 0) {
        throw new Error('Firestore transactions require all reads to be executed before writes');
      }
      return read();
    }
    const result = await updateFunction({
      ...createWriter(writes),
      getAll: (...refs) => readBeforeWrites(() => readRefs(refs)),
      get: (source) =>
        readBeforeWrites(() =>
          source.options ? readQuery(source.options) : readRefs([source])[0],
        ),
    });
    commitWrites(writes);
    return result;
  }

  function createDocumentRef(path) {
    const createMethod = (method) => (data) => {
      const batch = createBatch();
      batch[method]({ path }, data);
      return batch.commit();
    };
    return {
      id: getLastSegment(path),
      path,
      collection: (collectionId) => createCollectionRef(`${path}/${collectionId}`),
      get: () => sendRequest(() => readRefs([{ path }])[0]),
      set: createMethod('set'),
      create: createMethod('create'),
      update: createMethod('update'),
      delete: createMethod('delete'),
    };
  }

  function createCollectionQuery(isIncluded) {
    return createQuery((options) => sendRequest(() => readQuery(options)), { isIncluded });
  }

  function createCollectionRef(path) {
    return {
      ...createCollectionQuery((collectionPath) => collectionPath === path),
      doc(id) {
        if (typeof id !== 'string' || /^(\.{0,2}|__.*__)$|\//.test(id)) {
          throw new Error(`"${id}" is not a valid document id`);
        }
        return createDocumentRef(`${path}/${id}`);
      },
    };
  }

  return {
    doc: createDocumentRef,
    collection: createCollectionRef,
    collectionGroup: (id) => createCollectionQuery((path) => getLastSegment(path) === id),
    getAll: (...refs) => sendRequest(() => readRefs(refs)),
    batch: createBatch,
    runTransaction: (update) => sendRequest(() => runExclusively(executeTransaction, update)),
    counts,
    /** Returns every stored `{ path, data }` without counting reads. */
    listDocuments: () => listDocuments(),
    getStoredBytes: () => sumBy(listDocuments(), ({ path, data }) => getDocumentBytes(path, data)),
  };
}
