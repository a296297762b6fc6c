import { startTestServer } from '../../server/src/testing/server';
import type { Fate } from './referee';
import { simulate } from './run';
import { makeWorld } from './world';

export type Tally = Record<Fate, number>;

export const emptyTally = (): Tally => ({ applied: 0, superseded: 0, setAside: 0, undone: 0 });

/** Runs the seeds from `first` on, against one fresh server, and counts what became of the edits. */
export async function simulateSeeds(first: number, count: number, tally = emptyTally()): Promise<Tally> {
  const server = await startTestServer();
  try {
    const world = await makeWorld(server);
    for (let seed = first; seed < first + count; seed += 1) {
      // Every run starts on a morning, so that none crosses midnight.
      server.clock.set(`${world.crew.date(1)}T14:00:00Z`);
      const fates = await simulate(world, seed).catch((cause: Error) => {
        throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
      });
      for (const fate of fates) tally[fate] += 1;
    }
    return tally;
  } finally {
    await server.stop();
  }
}
