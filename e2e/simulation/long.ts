// Usage: npm run simulate -- [runs] [first seed]
import { simulateSeeds } from './seeds';
import { emptyTally, FATES } from './tally';

const BLOCK = 200;
const [runs = 10_000, first = 0] = process.argv.slice(2).map(Number);
if (!Number.isInteger(runs) || !Number.isInteger(first) || runs < 1 || first < 0) {
  throw new Error('Give the number of runs, then the first seed, as whole numbers');
}

const tally = emptyTally();
for (let done = 0; done < runs; done += BLOCK) {
  const count = Math.min(BLOCK, runs - done);
  await simulateSeeds(first + done, count, tally);
  console.log(
    `${done + count} runs passed. Edits: ${FATES.map((fate) => `${tally[fate]} ${fate}`).join(', ')}`,
  );
}
console.log(tally);
