// Usage: npm run simulate -- [runs] [first seed]
import { simulateSeeds, type Tally } from './world';

const BLOCK = 50;
const [runs = 10_000, first = 0] = process.argv.slice(2).map(Number);
if (!Number.isInteger(runs) || !Number.isInteger(first) || runs < 1 || first < 0) {
  throw new Error('Give the number of runs, then the first seed, as whole numbers');
}

const total: Tally = { applied: 0, superseded: 0, setAside: 0 };
for (let done = 0; done < runs; done += BLOCK) {
  const count = Math.min(BLOCK, runs - done);
  const { applied, superseded, setAside } = await simulateSeeds(first + done, count);
  total.applied += applied;
  total.superseded += superseded;
  total.setAside += setAside;
  console.log(
    `${done + count} runs passed: ${total.applied} edits applied, ${total.superseded} superseded, ${total.setAside} set aside`,
  );
}
