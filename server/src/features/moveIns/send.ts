import { completeMoveIn } from '@smart-home/domain/rules/moveIn';
import { NOT_LINKED } from '@smart-home/domain/rules/pairing';
import type { ProjectStatus } from '@smart-home/domain/schemas/project';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tables } from '../../db/schema';
import { write } from '../../db/write';
import { errors } from '../../http/errors';
import { findPlatform } from '../integration/link';
import { platformUnit } from '../integration/units';
import { watchPending } from '../integration/watch';
import { lockJob } from '../jobs/access';
import { saveJob } from '../jobs/save';
import { readActor } from '../organizations/queries';
import { orFault, PlatformError } from '../../platform/platform';

export const RESEND_MS = 10_000;

type Stored = Tables['moveIns'] & { orgId: string; projectStatus: ProjectStatus };
type Outcome = Pick<Stored, 'state' | 'message' | 'refusal'>;

export async function readMoveIn(db: Db, id: string): Promise<Stored> {
  const moveIn = await db
    .selectFrom('moveIns')
    .innerJoin('jobs', 'jobs.id', 'moveIns.jobId')
    .innerJoin('projects', 'projects.id', 'jobs.projectId')
    .selectAll('moveIns')
    .select(['jobs.orgId', 'projects.status as projectStatus'])
    .where('moveIns.id', '=', id)
    .executeTakeFirst();
  if (!moveIn) throw errors.notFound('move-in');
  return moveIn;
}

/** Safe to repeat, from any process: the move-in's id is its key, and only the first answer is recorded. */
export async function sendMoveIn(context: Context, id: string): Promise<void> {
  const moveIn = await readMoveIn(context.db, id);
  if (moveIn.state !== 'pending') return;
  const outcome = await askPlatform(context, moveIn);
  if (outcome.state === 'pending' && outcome.message === moveIn.message) return;

  await write(context, async (tx) => {
    const job = await lockJob(tx, moveIn.jobId);
    if (job.moveIn?.id !== id || job.moveIn.state !== 'pending') return;
    await tx.db.updateTable('moveIns').set(outcome).where('id', '=', id).execute();
    const actor = await readActor(tx, moveIn.requestedBy);
    await saveJob(tx, job, outcome.state === 'done' ? completeMoveIn(job, actor) : job);
  });
}

async function askPlatform(context: Context, moveIn: Stored): Promise<Outcome> {
  const { id, orgId, jobId, firstName, lastName, email, phone, moveInDate } = moveIn;
  const platform = await findPlatform(context, orgId);
  if (!platform) return { state: 'pending', message: NOT_LINKED, refusal: null };
  const answer = await orFault(
    platformUnit(context, platform, jobId).then((unit) =>
      platform.moveIn(id, { ...unit, firstName, lastName, email, phone, moveInDate }),
    ),
  );
  if (answer instanceof PlatformError) {
    // Any other fault, even a 401, leaves it pending, because an earlier send may have got through.
    if (answer.fault !== 'refused') return { state: 'pending', message: answer.whileRetrying, refusal: null };
  } else if (answer.state === 'done') {
    return { state: 'done', message: null, refusal: null };
  }
  return { state: 'failed', message: 'The platform refused the move-in', refusal: answer.message };
}

export function watchMoveIns(context: Context): void {
  watchPending(context, {
    name: 'Resending move-ins',
    pending: () =>
      context.db
        .selectFrom('moveIns')
        .select('id')
        .where('state', '=', sql.lit('pending'))
        .where('requestedAt', '<=', new Date(context.now() - RESEND_MS).toISOString())
        .execute(),
    follow: (id) => sendMoveIn(context, id).then(() => RESEND_MS),
  });
}
