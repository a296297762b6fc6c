import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { addUnit } from '../../server/src/client/actions';
import { TASKS } from '../../server/src/testing/crew';
import { carry } from './online';
import type { Phone } from './phone';
import { type Random, seeded } from './random';
import { Referee } from './referee';
import type { Tally } from './tally';
import { Wire } from './wire';
import type { World } from './world';

/** One seed's two jobs and two phones. */
export interface Day extends World {
  random: Random;
  referee: Referee;
  wire: Wire;
  jobIds: string[];
  trouble: 'none' | 'full storage' | 'restore';
  memberIdOf(phone: Phone): string;
  count(name: keyof Tally): void;
  signIn(phone: Phone): Promise<void>;
  /** Lets the phones act on what has just reached them. */
  settle(): Promise<void>;
}

export async function startDay(world: World, seed: number, tally: Tally): Promise<Day> {
  const { server, crew, manager } = world;
  const random = seeded(seed);
  const referee = new Referee();
  const count: Day['count'] = (name) => void (tally[name] += 1);
  const trouble = random.weighted<Day['trouble']>([
    [7, 'none'],
    [2, 'full storage'],
    [1, 'restore'],
  ]);
  if (trouble !== 'none') count(trouble);
  const uploadSteps = random.pick([0, 0, 3]);
  if (uploadSteps > 0) count('slow uploads');
  const wire = new Wire(async (packet) => {
    const arrivedAt = server.clock.now();
    const answer = await carry(server.url, packet);
    referee.seeExchange(packet, answer, arrivedAt);
    return answer;
  }, uploadSteps);

  // Every day starts on a morning, so that none crosses midnight.
  server.clock.set(`${crew.date(1)}T14:00:00Z`);
  const jobIds: string[] = [];
  for (const tasks of [
    [TASKS.note, TASKS.photo],
    [random.pick([TASKS.checklist, TASKS.note, TASKS.pairing])],
  ]) {
    const id = await addUnit(manager, crew.project.id, `${seed}-${jobIds.length}`);
    const body = { tasks, assigneeId: crew.installer.id, scheduledDate: crew.date() };
    referee.see(await manager.call('PATCH /jobs/:id', { id, body }), 0);
    jobIds.push(id);
  }

  const phones = [world.phones[0]!, random.pick(world.phones.slice(1))];
  const memberOf = (phone: Phone) => world.members[world.phones.indexOf(phone)]!;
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

  async function signIn(phone: Phone) {
    // What the phone sends once it is signed in must still pass the referee.
    phone.network = (packet) => (packet.path === '/auth/login' ? phone.direct : wire.network)(packet);
    await phone.signIn(memberOf(phone));
  }

  async function settle() {
    await setImmediate();
    for (const phone of phones.filter(({ sync }) => !sync.forMember())) {
      // A restored server has forgotten the tokens that it gave out since the backup.
      assert.equal(trouble, 'restore', 'A phone was signed out');
      await signIn(phone);
    }
  }

  const memberIdOf = (phone: Phone) => memberOf(phone).id;
  return { ...world, phones, random, referee, wire, jobIds, trouble, memberIdOf, count, signIn, settle };
}
