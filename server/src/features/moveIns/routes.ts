import { moveInDateDoubt } from '@smart-home/domain/rules/moveIn';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { MoveIn, Resident } from '@smart-home/domain/schemas/moveIn';
import { fromJson } from '../../db/rows';
import type { Db } from '../../db/schema';
import { errors } from '../../http/errors';
import type { Handlers, MemberRequest } from '../../http/handler';
import { transact } from '../../http/transaction';
import { linkedPlatform } from '../integration/link';
import { assertJobVisible, lockJobFor } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { correctMoveIn, eraseResident, settleByHand, withdrawMoveIn } from './change';
import { openMoveIn } from './open';
import { standardPhone } from './phone';
import { type Held, isUnsent, readMoveIn } from './record';
import { sendMoveIn } from './send';

export const moveInHandlers = {
  'POST /move-ins': async (request) => {
    const { context, db, caller } = request;
    const { jobId } = request.body;
    await assertJobVisible(db, caller, jobId);
    await linkedPlatform(context, caller.orgId);
    const moveInId = await transact(request, {
      load: ({ tx }) => lockJobFor(tx, caller, jobId),
      act: ({ tx }, job) => openMoveIn(tx, job, residentIn(request), caller),
      reply: (_, id) => id,
    });
    await sendMoveIn(context, moveInId);
    return moveInReply(db, moveInId);
  },

  'GET /move-ins/:id': async ({ db, caller, id }) => {
    const moveIn = await moveInReply(db, id);
    await assertJobVisible(db, caller, moveIn.jobId);
    return moveIn;
  },

  'PUT /move-ins/:id': (request) =>
    change(request, (held) => correctMoveIn(held, residentIn(request, held.moveIn), request.caller)),
  'DELETE /move-ins/:id': (request) => change(request, (held) => withdrawMoveIn(held, request.caller)),
  'POST /move-ins/:id/checked': (request) =>
    change(request, (held) => settleByHand(held, request.body, request.caller)),
  'DELETE /move-ins/:id/resident': (request) =>
    change(request, (held) => eraseResident(held, request.caller)),
} satisfies Handlers;

/** Acts on a move-in, and sends whatever then waits for the platform. */
async function change(
  request: MemberRequest & { id: string },
  act: (held: Held) => Promise<void>,
): Promise<JobDetail> {
  const { context, db, caller, id } = request;
  const { jobId } = await readMoveIn(db, id);
  await transact(request, {
    load: ({ tx }) => lockJobFor(tx, caller, jobId),
    act: async ({ tx }, job) => act({ tx, job, moveIn: await readMoveIn(tx.db, id) }),
    reply: () => undefined,
  });
  await sendMoveIn(context, id);
  return loadJob(db, jobId);
}

function residentIn(
  { body, today }: { body: Resident & { confirmed?: boolean }; today: string },
  earlier?: Resident,
): Resident {
  const { firstName, lastName, email, phone, moveInDate, confirmed } = body;
  const resident = { firstName, lastName, email, phone: phone && standardPhone(phone), moveInDate };
  const doubt = moveInDateDoubt(moveInDate, today);
  if (doubt && !confirmed && moveInDate !== earlier?.moveInDate) throw errors.doubtful(doubt);
  return resident;
}

async function moveInReply(db: Db, id: string): Promise<MoveIn> {
  const moveIn = await readMoveIn(db, id);
  const project = await db
    .selectFrom('jobs')
    .innerJoin('projects', 'projects.id', 'jobs.projectId')
    .select('projects.status')
    .where('jobs.id', '=', moveIn.jobId)
    .executeTakeFirstOrThrow();
  return {
    ...moveIn,
    message: moveIn.refusal ?? moveIn.message,
    withdrawn: moveIn.withdrawn === 1,
    unsent: isUnsent(moveIn),
    correction: fromJson(moveIn.correction),
    projectCompleted: project.status === 'completed',
  };
}
