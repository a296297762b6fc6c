import { pairedDevice } from '@smart-home/domain/rules/tasks';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Resident } from '@smart-home/domain/schemas/moveIn';
import { LATEST, reviewUnit } from '../../server/src/client/actions';
import { TASKS, type Crew } from '../../server/src/testing/crew';
import type { TestServer } from '../../server/src/testing/server';

export interface Day {
  server: TestServer;
  crew: Crew;
  /** The labels of the day's devices, which installers scan in any unit. The first three pair at once. */
  codes: string[];
}

/** What one action has to go on: a job as it stands, and a number to choose with. */
interface Turn extends Day {
  job: JobDetail;
  roll: number;
}

export const UNIT_LABELS = ['701', '702', '703', '710', '720'];

const pick = <Item>(items: Item[], roll: number): Item | undefined => items[roll % items.length];

function pairingTask({ job, roll }: Turn): JobDetail['tasks'][number] | undefined {
  return pick(
    job.tasks.filter(({ type }) => type === 'pairing'),
    roll >> 8,
  );
}

function resident({ crew, roll }: Turn): Resident {
  const lastName = roll % 4 === 0 ? 'Refused' : 'Haddad';
  return { firstName: 'Noor', lastName, email: `${roll}@example.com`, phone: null, moveInDate: crew.date() };
}

async function scan(turn: Turn, codes = turn.codes, moved = false): Promise<unknown> {
  const serial = pick(codes, turn.roll) ?? '';
  const taskId = pairingTask(turn)?.id;
  if (!taskId) return;
  const body = { taskId, serial, deviceCategory: 'lock', moved } as const;
  return turn.crew.installer.send('POST /pairings', { body });
}

export async function letPass({ server }: Day, ms: number): Promise<void> {
  server.clock.advance(ms);
  await server.context.background.runAll();
}

export async function recover({ server }: Day): Promise<void> {
  server.standIn.intercept(null);
  await server.standIn.setReachable(true);
}

/** Each with its weight. Any of them may be refused, as a mis-tap would be. */
export const ACTIONS: Record<string, [number, (turn: Turn) => Promise<unknown> | void]> = {
  scan: [6, scan],
  pair: [6, (turn) => scan(turn, turn.codes.slice(0, 3)).then(() => letPass(turn, 1_000))],
  move: [6, (turn) => scan(turn, turn.codes.slice(0, 4), true)],
  failedMove: [
    4,
    async (turn) => {
      const failed = { status: 200, body: { state: 'failed', message: 'Too far from the hub' } };
      turn.server.standIn.intercept(({ path }, answer) => (path === '/v1/pairings' ? failed : answer()));
      await scan(turn, turn.codes.slice(0, 3), true);
      turn.server.standIn.intercept(null);
    },
  ],
  cancel: [
    3,
    async (turn) => {
      const id = pairingTask(turn)?.pairings.at(-1)?.id;
      if (id) await turn.crew.installer.send('DELETE /pairings/:id', { id });
    },
  ],
  remove: [
    4,
    async ({ crew, job, roll }) => {
      const id = pick(
        [...job.deviceAlerts, ...job.tasks.flatMap((task) => pairedDevice(task) ?? [])],
        roll,
      )?.id;
      if (id) await crew.installer.send('POST /pairings/:id/removal', { id, body: {} });
    },
  ],
  blockOrResume: [
    2,
    async (turn) => {
      const task = pairingTask(turn);
      if (!task) return;
      const change =
        task.status === 'blocked'
          ? ({ status: 'todo' } as const)
          : ({ status: 'blocked', blockReason: 'No power' } as const);
      const body = { ...change, updatedAt: LATEST, reviewRound: turn.job.reviewRound };
      await turn.crew.installer.send('PATCH /tasks/:id', { id: task.id, body });
    },
  ],
  sendBack: [
    3,
    async (turn) => {
      const id = pairingTask(turn)?.id;
      const body = { comment: 'Wrong device', reviewRound: turn.job.reviewRound };
      if (id) await turn.crew.manager.send('POST /tasks/:id/send-back', { id, body });
    },
  ],
  replaceTasks: [
    1,
    ({ crew, job }) => {
      const body = { tasks: [TASKS.pairing, TASKS.moveIn], confirmed: true, reason: 'Wrong template' };
      return crew.manager.send('PATCH /jobs/:id', { id: job.id, body });
    },
  ],
  relabel: [
    5,
    ({ crew, job, roll }) =>
      crew.manager.send('PATCH /jobs/:id', { id: job.id, body: { unitLabel: pick(UNIT_LABELS, roll) } }),
  ],
  approve: [
    4,
    async ({ crew, job: { id, reviewRound } }) => {
      const { status } = await crew.installer.send('POST /jobs/:id/submit', { id, body: { reviewRound } });
      const job = await crew.manager.call('GET /jobs/:id', { id });
      if (status === 200 && job.status === 'submitted') await reviewUnit(crew.manager, id);
    },
  ],
  moveIn: [
    7,
    (turn) => turn.crew.installer.send('POST /move-ins', { body: { ...resident(turn), jobId: turn.job.id } }),
  ],
  correct: [
    3,
    async (turn) => {
      const id = turn.job.moveIn?.id;
      if (id) await turn.crew.manager.send('PUT /move-ins/:id', { id, body: resident(turn) });
    },
  ],
  withdraw: [
    2,
    async ({ crew, job, roll }) => {
      const member = roll % 2 ? crew.manager : crew.installer;
      if (job.moveIn) await member.send('DELETE /move-ins/:id', { id: job.moveIn.id });
    },
  ],
  outage: [1, ({ server }) => server.standIn.setReachable(false)],
  loseReplies: [
    2,
    ({ server, roll }) =>
      server.standIn.intercept(({ path }, answer) => {
        const reply = answer();
        // With `resolve` lost too, nothing would ever be started.
        if (path.includes('resolve')) return reply;
        return roll % 2 ? 'hang up' : { status: 502, body: {} };
      }),
  ],
  recover: [6, recover],
  wait: [12, (turn) => letPass(turn, pick([500, 1_000, 4_000, 15_000, 125_000], turn.roll) ?? 0)],
  restart: [1, ({ server }) => server.restart()],
};
