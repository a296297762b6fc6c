// Usage: npm run simulate -- [runs] [first seed]
import { emptyTally, simulateSeeds } from './seeds';

const BLOCK = 50;
const [runs = 10_000, first = 0] = process.argv.slice(2).map(Number);
if (!Number.isInteger(runs) || !Number.isInteger(first) || runs < 1 || first < 0) {
  throw new Error('Give the number of runs, then the first seed, as whole numbers');
}

const tally = emptyTally();
for (let done = 0; done < runs; done += BLOCK) {
  const count = Math.min(BLOCK, runs - done);
  const { applied, superseded, setAside, undone } = await simulateSeeds(first + done, count, tally);
  console.log(
    `${done + count} runs passed: ${applied} edits applied, ${superseded} superseded, ${setAside} set aside, ${undone} undone`,
  );
}
