import { startTestServer } from '../../server/src/testing/server';
import { simulate } from './run';
import { emptyTally, type Tally } from './tally';
import { makeWorld } from './world';

/** Runs the seeds from `first` on, against one fresh server, and counts what happened. */
export async function simulateSeeds(first: number, count: number, tally = emptyTally()): Promise<Tally> {
  const server = await startTestServer();
  try {
    const world = await makeWorld(server);
    for (let seed = first; seed < first + count; seed += 1) {
      await simulate(world, seed, tally).catch((cause: Error) => {
        throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
      });
    }
    return tally;
  } finally {
    await server.stop();
  }
}
