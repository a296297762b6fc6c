import type { MoveIn } from '@smart-home/domain/schemas/moveIn';
import type { Db } from '../../db/schema';
import type { Handlers } from '../../http/handler';
import { transact } from '../../http/transaction';
import { linkedPlatform } from '../integration/link';
import { assertJobVisible, lockJobFor } from '../jobs/access';
import { openMoveIn } from './open';
import { standardPhone } from './phone';
import { readMoveIn, sendMoveIn } from './send';

export const moveInHandlers = {
  'POST /move-ins': async (request) => {
    const { context, db, caller } = request;
    const { jobId, ...typed } = request.body;
    await assertJobVisible(db, caller, jobId);
    await linkedPlatform(context, caller.orgId);
    const resident = { ...typed, phone: typed.phone && standardPhone(typed.phone) };
    const moveInId = await transact(request, {
      load: ({ tx }) => lockJobFor(tx, caller, jobId),
      act: ({ tx }, job) => openMoveIn(tx, job, resident, caller.id),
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
} satisfies Handlers;

async function moveInReply(db: Db, id: string): Promise<MoveIn> {
  const moveIn = await readMoveIn(db, id);
  const projectCompleted = moveIn.projectStatus === 'completed';
  return { ...moveIn, message: moveIn.refusal ?? moveIn.message, projectCompleted };
}
