import { expect, test } from 'vitest';
import { simulateSeeds } from './seeds';

test('no edit is lost, doubled or wrongly overwritten in 200 days of bad signal', async () => {
  const tally = await simulateSeeds(0, 200);
  // The days prove nothing about what never happened in them.
  expect(Object.keys(tally).filter((name) => !(tally[name] > 0))).toEqual([]);
}, 900_000);
