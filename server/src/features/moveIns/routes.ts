import { type MoveIn, moveInInput, moveInSchema } from '@smart-home/domain/schemas/moveIn';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { type Api, idParams } from '../../http/api';
import { once } from '../../http/idempotency';
import { linkedPlatform } from '../integration/link';
import { assertJobVisible, lockJobFor } from '../jobs/access';
import { openMoveIn } from './open';
import { standardPhone } from './phone';
import { readMoveIn, sendMoveIn, watchMoveIns } from './send';

const access = 'installer';
const response = { 200: moveInSchema };

export function moveInRoutes(api: Api, context: Context): void {
  const { db } = context;
  watchMoveIns(context);

  async function replyFor(id: string): Promise<MoveIn> {
    const moveIn = await readMoveIn(db, id);
    const projectCompleted = moveIn.projectStatus === 'completed';
    return { ...moveIn, message: moveIn.refusal ?? moveIn.message, projectCompleted };
  }

  api.post(
    '/move-ins',
    { schema: { summary: 'Move a resident in', access, body: moveInInput, response } },
    async (request) => {
      const { caller } = request;
      const { jobId, ...typed } = request.body;
      await assertJobVisible(db, caller, jobId);
      await linkedPlatform(context, caller.orgId);
      const resident = { ...typed, phone: typed.phone && standardPhone(typed.phone) };
      const id = await write(context, async (tx) => {
        const job = await lockJobFor(tx, caller, jobId);
        return once(context, tx, request, () => openMoveIn(tx, job, resident, caller.id));
      });
      await sendMoveIn(context, id);
      return replyFor(id);
    },
  );

  api.get(
    '/move-ins/:id',
    { schema: { summary: 'Read a move-in, with its resident', access, params: idParams, response } },
    async ({ caller, params }) => {
      const moveIn = await replyFor(params.id);
      await assertJobVisible(db, caller, moveIn.jobId);
      return moveIn;
    },
  );
}
