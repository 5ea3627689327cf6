import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import indexFile from '../../firestore.indexes.json';
import { JOBS } from '../../functions/src/jobs';
import { resolveShareLink } from '../../functions/src/sharing/shareLinks';
import { dumpDatabase, restoreDatabase } from './support/database';
import { recordQueries } from './support/recordQueries';
import { buildValidInputs, createScenario, listCallableNames } from './support/scenario';
import { createTestServer } from './support/testServer';

// The emulator runs any query without an index, so these tests apply Firestore's rules to the
// queries that the callables and jobs make.

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

function findOverride(collectionId, field) {
  return indexFile.fieldOverrides.find(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collectionId && `${field}.`.startsWith(`${fieldPath}.`),
  );
}

// Fields are indexed automatically in collection scope only, and an override replaces that.
function hasSingleFieldIndex({ collectionId, scope }, { fieldPath, order }) {
  const override = findOverride(collectionId, fieldPath);
  return override
    ? override.indexes.some((index) => index.queryScope === scope && index.order === order)
    : scope === 'COLLECTION';
}

function getIndexFields({ filters, orders }) {
  const toAscending = ({ field }) => ({ fieldPath: field, order: ORDERS.asc });
  const sortFields = orders.map(({ field, direction }) => ({
    fieldPath: field,
    order: ORDERS[direction],
  }));
  const rangeFields = filters
    .filter(({ field, operator }) => operator !== '==' && !orders.some((o) => o.field === field))
    .map(toAscending);
  return {
    equalityFields: filters.filter(({ operator }) => operator === '==').map(toAscending),
    orderedFields: uniqWith([...sortFields, ...rangeFields], isEqual),
  };
}

/** Returns the composite index that `query` needs, or null if single-field indexes serve it. */
function getCompositeIndex(query) {
  const { equalityFields, orderedFields } = getIndexFields(query);
  const fields = [...equalityFields, ...orderedFields];
  return orderedFields.length > 0 && fields.length > 1
    ? { collectionGroup: query.collectionId, queryScope: query.scope, fields }
    : null;
}

let queries;

beforeAll(async () => {
  const server = createTestServer();
  const scenario = await createScenario(server);
  const initialDump = await dumpDatabase(server.firestore);
  const inputs = buildValidInputs(scenario);
  const log = recordQueries();

  await resolveShareLink(scenario.link.token, server.getContext());
  for (const name of listCallableNames()) {
    await restoreDatabase(server, initialDump);
    await scenario.users.owner.call(name, inputs[name]);
    if (['deleteDocument', 'deleteAccount'].includes(name)) {
      for (const jobName of Object.keys(JOBS)) {
        await server.runJob(jobName);
      }
    }
  }

  queries = uniqWith(log.queries, isEqual);
  jest.restoreAllMocks();
  await server.close();
});

test('the composite indexes are exactly those that the queries need', () => {
  const neededIndexes = uniqWith(queries.map(getCompositeIndex).filter(Boolean), isEqual);

  expect(new Set(neededIndexes)).toEqual(new Set(indexFile.indexes));
});

test('every other query has its single-field indexes', () => {
  const unindexedQueries = queries
    .filter((query) => getCompositeIndex(query) === null)
    .filter((query) =>
      Object.values(getIndexFields(query))
        .flat()
        .some((field) => !hasSingleFieldIndex(query, field)),
    );

  expect(unindexedQueries).toEqual([]);
});

test('every collection-group index is used', () => {
  const usedFields = queries
    .filter(({ scope }) => scope === 'COLLECTION_GROUP')
    .map(({ collectionId, filters }) => `${collectionId}.${filters[0].field}`);
  const indexedFields = indexFile.fieldOverrides
    .filter(({ indexes }) => indexes.length > 0)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  expect(new Set(usedFields)).toEqual(new Set(indexedFields));
});

test.each([
  ['chunks', 'bytes'],
  ['records', 'record.body'],
  ['comments', 'body'],
])('the large field %s %s is not indexed', (collectionId, field) => {
  expect(findOverride(collectionId, field).indexes).toEqual([]);
});
