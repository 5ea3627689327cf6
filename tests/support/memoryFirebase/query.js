import get from 'lodash/get';
import { copyValue } from './values';

const TYPE_ORDER = ['object', 'boolean', 'number', 'string'];

const OPERATORS = {
  '==': (order) => order === 0,
  '<': (order) => order < 0,
  '<=': (order) => order <= 0,
  '>': (order) => order > 0,
  '>=': (order) => order >= 0,
};

function compareValues(left, right) {
  const typeOrder = TYPE_ORDER.indexOf(typeof left) - TYPE_ORDER.indexOf(typeof right);
  return typeOrder || Number(left > right) - Number(left < right);
}

// A filter matches only values of its own type, so a range never matches null.
function isMatch(data, { field, operator, value }) {
  const storedValue = get(data, field);
  return (
    typeof storedValue === typeof value && OPERATORS[operator](compareValues(storedValue, value))
  );
}

function compareDocuments(orders, left, right) {
  for (const { field, sign } of orders) {
    const order = compareValues(get(left.data, field), get(right.data, field));
    if (order !== 0) {
      return sign * order;
    }
  }
  return (orders.at(-1)?.sign ?? 1) * compareValues(left.path, right.path);
}

/** Returns the `documents` ({ path, data }) that a query with `options` selects, in its order. */
export function selectDocuments(documents, { filters, orders, cursor, limit }) {
  return documents
    .filter(({ data }) => filters.every((filter) => isMatch(data, filter)))
    .filter(({ data }) => orders.every(({ field }) => get(data, field) !== undefined))
    .filter((document) => !cursor || compareDocuments(orders, document, cursor) > 0)
    .sort((left, right) => compareDocuments(orders, left, right))
    .slice(0, limit);
}

/** Returns an immutable query builder whose `get` calls `runQuery(options)`. */
export function createQuery(runQuery, queryOptions) {
  const options = { filters: [], orders: [], ...queryOptions };
  const extendQuery = (changes) => createQuery(runQuery, { ...options, ...changes });
  return {
    options,
    where(field, operator, value) {
      if (!OPERATORS[operator]) {
        throw new Error(`The operator "${operator}" is not supported`);
      }
      const filter = { field, operator, value: copyValue(value, field) };
      return extendQuery({ filters: [...options.filters, filter] });
    },
    orderBy: (field, direction) =>
      extendQuery({ orders: [...options.orders, { field, sign: direction === 'desc' ? -1 : 1 }] }),
    startAfter: (snapshot) =>
      extendQuery({ cursor: { path: snapshot.ref.path, data: snapshot.data() } }),
    limit: (limit) => extendQuery({ limit }),
    select: (...selectedFields) => extendQuery({ selectedFields }),
    get: () => runQuery(options),
  };
}
