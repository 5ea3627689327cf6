import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

function wrapMethod(prototype, name, onCall) {
  const original = prototype[name];
  jest.spyOn(prototype, name).mockImplementation(function callOriginal(...args) {
    const result = original.apply(this, args);
    onCall(this, args, result);
    return result;
  });
}

/**
 * Records Firestore use until `jest.restoreAllMocks()`. `queries` holds the shape of each query
 * that ran, and `lookups` the number of documents in each read by reference outside a transaction.
 */
export function recordQueries() {
  const shapes = new WeakMap();
  const log = { queries: [], lookups: [] };
  const createShape = (collectionId, scope) => ({ collectionId, scope, filters: [], orders: [] });
  const getShape = (query) => shapes.get(query) ?? createShape(query.id, 'COLLECTION');
  const extendShape = (name, extend) =>
    wrapMethod(Query.prototype, name, (query, args, result) => {
      const shape = getShape(query);
      shapes.set(result, { ...shape, ...extend(shape, args) });
    });

  wrapMethod(Firestore.prototype, 'collectionGroup', (_, [collectionId], result) =>
    shapes.set(result, createShape(collectionId, 'COLLECTION_GROUP')),
  );
  extendShape('where', ({ filters }, [field, operator]) => ({
    filters: [...filters, { field, operator }],
  }));
  extendShape('orderBy', ({ orders }, [field, direction = 'asc']) => ({
    orders: [...orders, { field, direction }],
  }));
  ['limit', 'select', 'startAfter'].forEach((name) => extendShape(name, () => ({})));

  wrapMethod(Query.prototype, 'get', (query) => log.queries.push(getShape(query)));
  wrapMethod(Transaction.prototype, 'get', (_, [target]) => {
    if (target instanceof Query) {
      log.queries.push(getShape(target));
    }
  });
  wrapMethod(Firestore.prototype, 'getAll', (_, refs) => log.lookups.push(refs.length));
  return log;
}
