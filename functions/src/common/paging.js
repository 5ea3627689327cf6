const PAGE_SIZE = 200;

/** Yields the results of `query` as arrays of snapshots. Callers may change or delete them. */
export async function* readPages(query) {
  let { docs } = await query.limit(PAGE_SIZE).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < PAGE_SIZE) {
      return;
    }
    ({ docs } = await query.startAfter(docs.at(-1)).limit(PAGE_SIZE).get());
  }
}

/** Runs `task` for each of `values` in turn. Failures are thrown at the end and block no others. */
export async function runForEach(values, task) {
  const errors = [];
  for await (const value of values) {
    try {
      await task(value);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} task(s) failed: ${errors[0].message}`);
  }
}

/** Runs `task` for each snapshot that `query` matches, as `runForEach` does. */
export function runForEachResult(query, task) {
  return runForEach(readPages(query), (snapshots) => runForEach(snapshots, task));
}

/**
 * Deletes everything that `query` matches, `batchSize` documents per commit. Deleted documents
 * count toward Firestore's 10 MiB commit limit, so large ones need a small `batchSize`.
 */
export async function deleteResults(firestore, query, batchSize = PAGE_SIZE) {
  let snapshots;
  do {
    ({ docs: snapshots } = await query.select().limit(batchSize).get());
    if (snapshots.length > 0) {
      const batch = firestore.batch();
      snapshots.forEach(({ ref }) => batch.delete(ref));
      await batch.commit();
    }
  } while (snapshots.length === batchSize);
}
