import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import mergeWith from 'lodash/mergeWith';
import range from 'lodash/range';
import { OPERATIONS_PER_SEED, simulateFaults } from './faults/simulateFaults';
import { simulateReminders } from './reminders/simulateReminders';

const OPERATIONS_PER_REMINDER_SEED = 20_000;
const OPTIONS = {
  seed: { type: 'string', default: String(randomInt(1_000_000_000)) },
  operations: { type: 'string', default: '100000' },
  trace: { type: 'boolean', default: false },
};

function parseInteger(name, text) {
  if (!/^\d+$/.test(text)) {
    throw new Error(`--${name} must be a non-negative integer, but is "${text}"`);
  }
  return Number(text);
}

/** Runs `simulate` for consecutive seeds and prints the summed counts, or how to replay a failure. */
async function runSeeds({ name, simulate, firstSeed, seedCount, operationsPerSeed }) {
  const startMs = performance.now();
  const totals = {};
  for (const seed of range(firstSeed, firstSeed + seedCount)) {
    try {
      mergeWith(totals, await simulate(seed), (sum = 0, count) => sum + count);
    } catch (error) {
      console.error(`Replay: npm run simulate -- --seed ${seed} --operations ${operationsPerSeed}`);
      throw error;
    }
  }
  const durationSeconds = Math.round((performance.now() - startMs) / 1000);
  console.log(`${name}: ${seedCount} seed(s) passed in ${durationSeconds} s`, totals);
}

/** Usage: npm run simulate [-- --seed N --operations N --trace] */
export async function main(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const firstSeed = parseInteger('seed', values.seed);
  const operationCount = parseInteger('operations', values.operations);
  const writeTrace = values.trace ? console.log : undefined;
  const simulations = [
    {
      name: 'Faults',
      simulate: (seed) => simulateFaults({ seed, writeTrace }),
      operationsPerSeed: OPERATIONS_PER_SEED,
    },
    {
      name: 'Reminders',
      simulate: (seed) => simulateReminders({ seed }),
      operationsPerSeed: OPERATIONS_PER_REMINDER_SEED,
    },
  ];
  console.log(`npm run simulate -- --seed ${firstSeed} --operations ${operationCount}`);
  for (const simulation of simulations) {
    const seedCount = Math.floor(operationCount / simulation.operationsPerSeed);
    await runSeeds({ ...simulation, firstSeed, seedCount });
  }
}
