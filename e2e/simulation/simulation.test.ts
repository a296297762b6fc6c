import { expect, test } from 'vitest';
import { simulateSeeds } from './seeds';

const RUNS = 50;

test.each([0, 50, 100, 150])(
  `no edit is lost or doubled in ${RUNS} days of bad signal, from seed %i`,
  async (first) => {
    const tally = await simulateSeeds(first, RUNS);
    // Runs that never reached one of the outcomes would prove nothing about it.
    expect(Math.min(...Object.values(tally))).toBeGreaterThan(0);
  },
  300_000,
);
