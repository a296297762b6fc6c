import { createCrew, testJpeg } from '../../server/src/testing/crew';
import { startTestServer } from '../../server/src/testing/server';
import { Phone } from './phone';
import type { Fate } from './referee';
import { simulate, type World } from './run';

export type Tally = Record<Fate, number>;

/** Runs the seeds from `first` on, against one fresh server, and counts what became of the edits. */
export async function simulateSeeds(first: number, count: number): Promise<Tally> {
  const server = await startTestServer();
  try {
    const crew = await createCrew(server);
    const jpeg = await testJpeg(8, 8);
    const members = [crew.installer, crew.installer, await crew.addMember('installer')];
    const phones = members.map(() => new Phone(server, jpeg)) as World['phones'];
    await Promise.all(phones.map((phone, index) => phone.signIn(members[index]!)));

    const tally: Tally = { applied: 0, superseded: 0, setAside: 0 };
    for (let seed = first; seed < first + count; seed += 1) {
      // Every run starts on a morning, so that none crosses midnight.
      server.clock.set(`${crew.date(1)}T14:00:00Z`);
      const fates = await simulate({ server, crew, phones }, seed).catch((cause: Error) => {
        throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
      });
      for (const fate of fates) tally[fate] += 1;
    }
    return tally;
  } finally {
    await server.stop();
  }
}
