import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import omitBy from 'lodash/omitBy';
import set from 'lodash/set';
import { AppError } from '../../src/domain/errors';
import { dumpDatabase, expectConsistentDump, restoreDatabase } from './support/database';
import { buildValidInputs, createScenario, listCallableNames } from './support/scenario';
import { createTestServer } from './support/testServer';

const RUN_OPTIONS = { seed: 20270601, numRuns: 20, endOnFailure: true };

const EDGE_VALUES = [
  ...['', ' ', '.', '..', 'a/b', 'a_b', '__proto__', 'constructor', 'travel', '\0', '\ud83d'],
  ...['x'.repeat(129), 'x'.repeat(2000), '0000-01-01', '9999-12-31', '2027-02-30'],
  ...[null, true, 0, -1, 0.5, Number.MAX_SAFE_INTEGER, 1e308, [], [[]], {}],
];

// Values of the same type as the valid one get past the schema and into the handler.
function createValueArbitrary(validValue) {
  const sameTypeValues = EDGE_VALUES.filter((value) => typeof value === typeof validValue);
  return fc.oneof(
    fc.constantFrom(...sameTypeValues),
    fc.constantFrom(...EDGE_VALUES, undefined),
    typeof validValue === 'number' ? fc.nat(100) : fc.stringMatching(/^[a-z0-9-]{1,20}$/),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  );
}

/** Generates `validInput` with one field replaced, removed or added, or any other JSON value. */
function createInputArbitrary(validInput) {
  const fields = [
    ...Object.entries({ ...validInput, extra: null }).map(([key, value]) => [[key], value]),
    ...Object.entries(validInput.changes ?? {}).map(([key, value]) => [['changes', key], value]),
  ];
  const changedInputs = fields.map(([path, validValue]) =>
    createValueArbitrary(validValue).map((value) => set(cloneDeep(validInput), path, value)),
  );
  return fc
    .oneof(...changedInputs, fc.jsonValue({ maxDepth: 2 }))
    .map((input) => JSON.parse(JSON.stringify(input)));
}

// A refused e-mail look-up is counted on purpose.
function omitRateLimits(dump) {
  return omitBy(dump, (_, path) => path.includes('/rateLimits/'));
}

let server;
let scenario;
let initialDump;

beforeAll(async () => {
  server = createTestServer();
  scenario = await createScenario(server);
  initialDump = await dumpDatabase(server.firestore);
});
afterAll(() => server.close());

test.each(listCallableNames())(
  '%s refuses without writing, or succeeds and leaves consistent data',
  async (name) => {
    await restoreDatabase(server, initialDump);
    let previousDump = initialDump;
    const inputArbitrary = createInputArbitrary(buildValidInputs(scenario)[name]);

    async function expectRefusalOrConsistency(input) {
      const [{ reason, value }] = await Promise.allSettled([
        scenario.users.owner.call(name, input),
      ]);
      const dump = await dumpDatabase(server.firestore);
      const expectRefusal = () => {
        expect(reason).toBeInstanceOf(AppError);
        expect(omitRateLimits(dump)).toEqual(omitRateLimits(previousDump));
      };
      const expectSuccess = () => {
        expect(JSON.parse(JSON.stringify(value))).toEqual(value);
        expectConsistentDump(dump);
      };
      (reason ? expectRefusal : expectSuccess)();
      previousDump = dump;
    }

    await fc.assert(fc.asyncProperty(inputArbitrary, expectRefusalOrConsistency), RUN_OPTIONS);
  },
);
