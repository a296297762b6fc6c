import assert from 'node:assert/strict';
import type { Day } from './day';
import type { Phone } from './phone';
import { answerSetAside } from './syncSheet';

const TOKEN_LIFETIME_MS = 15 * 60_000;

/** The signal comes back for good. Every edit must be accounted for, and the phones must end like the server. */
export async function endDay(day: Day): Promise<void> {
  const { server, crew, manager, random, referee, wire, phones, jobIds, settle } = day;
  const waiting = () => phones.flatMap(({ state }) => state.queue.filter(({ setAside }) => !setAside));
  const discardAll = (phone: Phone) =>
    referee.seeWithdrawal(phone, 'discarded', () => jobIds.forEach((id) => phone.member.discard(id)));

  async function carryAll() {
    for (await settle(); wire.flights[0]; await settle()) await wire.advance(wire.flights[0]);
  }

  async function drain() {
    await carryAll();
    // A phone that has had to sign in again needs a second turn.
    for (let turn = 0; turn < (day.trouble === 'restore' ? 2 : 1); turn += 1) {
      for (const phone of phones) void phone.member.sendAll();
      await carryAll();
      for (const phone of phones) void phone.member.pull();
      await carryAll();
    }
    assert.deepEqual(waiting(), [], 'A queue is stuck');
  }

  /** One tap on each job's set-aside work. False when there was none. */
  async function answerAll() {
    const cards = phones.flatMap((phone) => jobIds.map((jobId) => ({ phone, jobId })));
    let answered = false;
    for (const { phone, jobId } of cards) {
      const setAside = phone.state.queue.filter((queued) => queued.jobId === jobId && queued.setAside);
      if (setAside.length === 0) continue;
      answered = true;
      await answerSetAside(day, phone, setAside);
      await carryAll();
    }
    return answered;
  }

  // A refresh token that the restored server has forgotten would otherwise be refused on a later day.
  if (day.trouble === 'restore') server.clock.advance(TOKEN_LIFETIME_MS);
  await drain();
  if (random.chance(0.6) && (await answerAll())) await drain();
  for (const { kind, fate } of referee.fates()) [kind, fate].forEach(day.count);

  phones.forEach(discardAll);
  if (waiting().length > 0) await drain();
  const replies = await Promise.all(jobIds.map((id) => manager.send('GET /jobs/:id', { id })));
  for (const phone of phones) {
    discardAll(phone);
    await settle();
    const kept = replies.map(({ body: job }) => {
      const isOver = job.status === 'completed' && job.scheduledDate !== crew.date();
      return job.assigneeId === day.memberIdOf(phone) && !isOver ? job : undefined;
    });
    const held = () => jobIds.map((id) => phone.state.jobs[id]);
    assert.deepEqual(held(), kept, 'A phone differs from the server');
    await phone.restart();
    // With storage full, the cache may have given way.
    if (phone.quota === Infinity) assert.deepEqual(held(), kept, 'A phone’s disk differs from the server');
    assert.deepEqual([...phone.files.keys()], [], 'A photo file was left behind');
    Object.assign(phone, { network: phone.direct, quota: Infinity, onState: undefined });
  }

  // Out of the next day's way.
  await server.context.db.updateTable('jobs').set({ assigneeId: null }).where('id', 'in', jobIds).execute();
}
