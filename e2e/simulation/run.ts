import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { type Crew, TASKS } from '../../server/src/testing/crew';
import type { TestServer } from '../../server/src/testing/server';
import { installerAct, managerAct } from './people';
import { carry, type Phone } from './phone';
import { seeded } from './random';
import { type Fate, Referee } from './referee';
import { Wire } from './wire';

const STEPS = 110;
const MINUTE_MS = 60_000;

export interface World {
  server: TestServer;
  crew: Crew;
  /** Signed in: the installer's, a second one of theirs, and a colleague's. */
  phones: [Phone, Phone, Phone];
}

const memberOf = (phone: Phone) => phone.sync.session.getState().member!.id;

/** Plays one seed's day, and throws if anything was lost, doubled or wrongly overwritten. */
export async function simulate({ server, crew, phones: all }: World, seed: number): Promise<Fate[]> {
  const random = seeded(seed);
  const referee = new Referee();
  const wire = new Wire(async (packet) => {
    const answer = await carry(server.url, packet);
    referee.seeExchange(packet, answer);
    return answer;
  });
  const phones = [all[0], random.pick([all[1], all[2]])];
  const assignees = [memberOf(all[0]), memberOf(all[2])];
  const jobIds: string[] = [];
  for (const tasks of [[TASKS.note, TASKS.photo], [random.pick([TASKS.checklist, TASKS.note])]]) {
    const job = await crew.addJob({ tasks });
    referee.see(job);
    jobIds.push(job.id);
  }
  for (const phone of phones) {
    phone.skewMs = 0;
    await phone.restart();
    await phone.runSync();
    phone.network = wire.network;
  }

  async function tap(phone: Phone, jobId: string, words: string) {
    const job = phone.state.jobs[jobId];
    try {
      if (job) await installerAct(phone, job, random, words)();
    } catch (error) {
      if ((error as Error).name !== 'Refusal') throw error;
    }
  }

  function discard(phone: Phone, jobId: string) {
    referee.seeDiscard(phone, jobId);
    phone.member.discard(jobId);
    referee.seeQueue(phone);
  }

  async function killWhileSaving(phone: Phone) {
    phone.dying = true;
    await wire.advance(random.pick(wire.flights));
    await settle();
    await phone.restart();
  }

  async function settle() {
    await setImmediate();
    for (const phone of phones) referee.seeQueue(phone);
  }

  // Some days have a good signal and some hardly any.
  const signal = random.pick([10, 40, 80]);
  for (let step = 0; step < STEPS; step += 1) {
    server.clock.advance(
      random.weighted([
        [60, 1_000],
        [10, MINUTE_MS],
        [1, 20 * MINUTE_MS],
      ]),
    );
    const phone = random.pick(phones);
    const jobId = random.pick(jobIds);
    const flying = Math.min(wire.flights.length, 1);
    const refused = phone.state.queue.some((queued) => queued.jobId === jobId && queued.setAside) ? 1 : 0;
    const job = referee.latest(jobId);
    await random.weighted<() => unknown>([
      [22, () => tap(phone, jobId, `Step ${step}`)],
      [signal * flying, () => wire.advance(random.pick(wire.flights))],
      [5 * flying, () => wire.drop(random.pick(wire.flights))],
      [1 * flying, () => wire.fail(random.pick(wire.flights))],
      [wire.strays.length && 4, () => wire.toServer(random.pick(wire.strays))],
      [10, () => phone.fireTimers(() => true)],
      [4, () => void phone.sync.run()],
      [1, () => phone.restart()],
      [0.5 * flying, () => killWhileSaving(phone)],
      [1, () => (phone.skewMs = random.pick([-60, -1, 0, 1, 60, 1440]) * MINUTE_MS)],
      [
        job.status === 'submitted' ? 15 : 1.5,
        () => managerAct(crew, job, assignees, random, (seen) => referee.see(seen)),
      ],
      [8 * refused, () => void phone.member.retry(jobId).catch(() => undefined)],
      [1 * refused, () => discard(phone, jobId)],
    ])();
    await settle();
  }

  // The signal comes back for good.
  async function carryAll() {
    for (await settle(); wire.flights[0]; await settle()) await wire.advance(wire.flights[0]);
  }
  async function drain() {
    await carryAll();
    for (const phone of phones) void phone.member.sendAll();
    await carryAll();
    for (const phone of phones) void phone.member.pull();
    await carryAll();
    assert.deepEqual(
      phones.flatMap(({ state }) => state.queue.filter(({ setAside }) => !setAside)),
      [],
    );
  }
  await drain();
  const fates = referee.fates();

  for (const phone of phones) for (const jobId of jobIds) discard(phone, jobId);
  if (phones.some(({ state }) => state.queue.length > 0)) await drain();
  const jobs = await Promise.all(jobIds.map((id) => crew.manager.call('GET /jobs/:id', { id })));
  for (const phone of phones) {
    for (const jobId of jobIds) discard(phone, jobId);
    await settle();
    const own = jobs.filter((job) => job.assigneeId === memberOf(phone));
    const expected = Object.fromEntries(own.map((job) => [job.id, job]));
    assert.deepEqual(phone.state.jobs, expected, 'A phone differs from the server');
    await phone.restart();
    assert.deepEqual(phone.state.jobs, expected, 'A phone’s disk differs from the server');
    assert.deepEqual([...phone.files.keys()], [], 'A photo file was left behind');
    phone.network = phone.direct;
  }

  // Out of the next run's way.
  await server.context.db.updateTable('jobs').set({ assigneeId: null }).where('id', 'in', jobIds).execute();
  return fates;
}
