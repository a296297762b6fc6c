import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { workReplacedBy } from '../../mobile/services/sync/recovery';
import { partOf } from '../../mobile/services/sync/state';
import { TASKS } from '../../server/src/testing/crew';
import { installerAct } from './installer';
import { managerAct } from './manager';
import { carry, type Phone } from './phone';
import { seeded } from './random';
import { type Fate, Referee } from './referee';
import { IMPOSTORS, Wire } from './wire';
import { takeBackup, type World } from './world';

const STEPS = 110;
const MINUTE_MS = 60_000;
/** Longer timers are the calls' timeouts and the later retries. */
const SHORT_TIMER_MS = 10_000;

/** Plays one seed's day, and throws if anything was lost, doubled or wrongly overwritten. */
export async function simulate(world: World, seed: number): Promise<Fate[]> {
  const { server, crew, members } = world;
  const random = seeded(seed);
  const referee = new Referee();
  // Some days have a good signal and some hardly any.
  const signal = random.pick([10, 40, 80]);
  const trouble = random.weighted([
    [7, 'none'],
    [2, 'full storage'],
    [1, 'restore'],
  ]);
  const wire = new Wire(
    async (packet) => {
      const arrivedAt = server.clock.now();
      const answer = await carry(server.url, packet);
      referee.seeExchange(packet, answer, arrivedAt);
      return answer;
    },
    random.pick([0, 0, 3]),
  );

  const phones = [world.phones[0]!, random.pick(world.phones.slice(1))];
  const memberOf = (phone: Phone) => members[world.phones.indexOf(phone)]!;
  const jobIds: string[] = [];
  const second = random.pick([TASKS.checklist, TASKS.note, TASKS.pairing]);
  for (const tasks of [[TASKS.note, TASKS.photo], [second]]) {
    const job = await crew.addJob({ tasks });
    referee.see(job, 0);
    jobIds.push(job.id);
  }
  for (const phone of phones) {
    phone.skewMs = 0;
    phone.member.forgetReceipts();
    await phone.sync.flush();
    await phone.restart();
    await phone.runSync();
    phone.network = wire.network;
    phone.onState = (state, before) => referee.seeState(phone, state, before);
    if (trouble === 'full storage') phone.quota = phone.storedSize;
  }

  async function tap(phone: Phone, jobId: string, words: string) {
    const job = phone.state.jobs[jobId];
    phone.jpeg = world.jpegs.next();
    try {
      if (job) await installerAct(phone, job, random, words)();
    } catch (error) {
      if ((error as Error).name !== 'Refusal') throw error;
    }
  }

  async function actOnline(jobId: string, words: string) {
    const at = server.clock.now();
    const { run, editsList } = managerAct(world, referee.latest(jobId), random, words);
    await run();
    referee.see(await crew.manager.call('GET /jobs/:id', { id: jobId }), at, !editsList);
  }

  /** Retries the job's set-aside work, or one task's after looking at what that would replace. */
  function retry(phone: Phone, jobId: string) {
    const setAside = phone.state.queue.filter((queued) => queued.jobId === jobId && queued.setAside);
    const part = partOf(random.pick(setAside));
    const job = phone.state.jobs[jobId];
    const replacing =
      job && random.chance(0.4)
        ? workReplacedBy(
            job,
            setAside.filter((queued) => partOf(queued) === part),
          )
        : undefined;
    for (const text of replacing?.texts ?? []) referee.replaced.add(text);
    phone.member.retry(jobId, replacing && { part, replacing }).catch(() => undefined);
  }

  const discard = (phone: Phone, jobId: string) =>
    referee.seeWithdrawal(phone, 'discarded', () => phone.member.discard(jobId));

  async function killWhileSaving(phone: Phone) {
    phone.dying = true;
    await wire.advance(random.pick(wire.flights));
    await settle();
    await phone.restart();
  }

  /** A restored server has forgotten the tokens that it gave out since the backup. */
  async function settle() {
    await setImmediate();
    for (const phone of phones.filter(({ sync }) => !sync.forMember())) {
      assert.equal(trouble, 'restore', 'A phone was signed out');
      phone.network = phone.direct;
      await phone.signIn(memberOf(phone));
      phone.network = wire.network;
    }
  }

  const backupStep = trouble === 'restore' ? random.pick([0, 20, 40]) : -1;
  const restoreStep = trouble === 'restore' ? random.pick([60, 90]) : -1;
  let restore = async () => {};
  for (let step = 0; step < STEPS; step += 1) {
    if (step === backupStep) {
      const [putBack, tell] = [await takeBackup(server), referee.seeBackup()];
      restore = async () => {
        await putBack();
        tell();
        wire.cut();
        const { email, password } = crew.manager;
        crew.manager.session = await server.api.call('POST /auth/login', { body: { email, password } });
      };
    }
    if (step === restoreStep) await restore().then(settle);
    server.clock.advance(
      random.weighted([
        [60, 1_000],
        [10, MINUTE_MS],
        [1, 20 * MINUTE_MS],
      ]),
    );
    const phone = random.pick(phones);
    const jobId = random.pick(jobIds);
    const words = `Step ${step}.`;
    const flying = Math.min(wire.flights.length, 1);
    const refused = phone.state.queue.some((queued) => queued.jobId === jobId && queued.setAside) ? 1 : 0;
    const { undoable } = phone.state;
    await random.weighted<() => unknown>([
      [22, () => tap(phone, jobId, words)],
      [
        undoable.length && 3,
        () => referee.seeWithdrawal(phone, 'undone', () => phone.member.undo(random.pick(undoable))),
      ],
      [signal * flying, () => wire.advance(random.pick(wire.flights))],
      [4 * flying, () => wire.drop(random.pick(wire.flights))],
      [2 * flying, () => wire.answerInstead(random.pick(wire.flights), random.pick(IMPOSTORS))],
      [wire.strays.length && 4, () => wire.toServer(random.pick(wire.strays))],
      [10, () => phone.fireTimers((delayMs) => delayMs < SHORT_TIMER_MS)],
      [1, () => phone.fireTimers(() => true)],
      [4, () => void phone.sync.run()],
      [1, () => phone.restart()],
      [0.5 * flying, () => killWhileSaving(phone)],
      [1, () => (phone.skewMs = random.pick([-60, -1, 0, 1, 60, 1440]) * MINUTE_MS)],
      [referee.latest(jobId).status === 'submitted' ? 15 : 5, () => actOnline(jobId, words)],
      [8 * refused, () => retry(phone, jobId)],
      [1 * refused, () => discard(phone, jobId)],
    ])();
    await settle();
  }

  // The signal comes back for good.
  async function carryAll() {
    for (await settle(); wire.flights[0]; await settle()) await wire.advance(wire.flights[0]);
  }
  const waiting = () => phones.flatMap(({ state }) => state.queue.filter(({ setAside }) => !setAside));
  async function drain() {
    await carryAll();
    // A phone that has had to sign in again needs a second turn.
    for (let turn = 0; turn < (trouble === 'restore' ? 2 : 1); turn += 1) {
      for (const phone of phones) void phone.member.sendAll();
      await carryAll();
      for (const phone of phones) void phone.member.pull();
      await carryAll();
    }
    assert.deepEqual(waiting(), []);
  }
  await drain();
  const fates = referee.fates();

  for (const phone of phones) for (const jobId of jobIds) discard(phone, jobId);
  if (waiting().length > 0) await drain();
  const jobs = await Promise.all(jobIds.map((id) => crew.manager.call('GET /jobs/:id', { id })));
  for (const phone of phones) {
    for (const jobId of jobIds) discard(phone, jobId);
    await settle();
    const kept = jobs.map((job) => {
      const isOver = job.status === 'completed' && job.scheduledDate !== crew.date();
      return job.assigneeId === memberOf(phone).id && !isOver ? job : undefined;
    });
    const held = () => jobIds.map((id) => phone.state.jobs[id]);
    assert.deepEqual(held(), kept, 'A phone differs from the server');
    await phone.restart();
    // With storage full, the cache may have given way.
    if (phone.quota === Infinity) assert.deepEqual(held(), kept, 'A phone’s disk differs from the server');
    assert.deepEqual([...phone.files.keys()], [], 'A photo file was left behind');
    Object.assign(phone, { network: phone.direct, quota: Infinity, onState: undefined });
  }

  // Out of the next run's way.
  await server.context.db.updateTable('jobs').set({ assigneeId: null }).where('id', 'in', jobIds).execute();
  return fates;
}
