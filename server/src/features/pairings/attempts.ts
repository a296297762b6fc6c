import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Context } from '../../context';
import type { Db, Tables } from '../../db/schema';
import { type Tx, write } from '../../db/write';
import { errors } from '../../http/errors';
import { hideCodes } from '../../labels/hideCodes';
import { lockJob } from '../jobs/access';
import { saveJob } from '../jobs/save';
import { announceAttempt } from '../jobs/taskPairings';

/** A row of `pairings`: one try at pairing a task's device. */
export type Attempt = Tables['pairings'];

export function findAttempt(db: Db, id: string): Promise<Attempt | undefined> {
  return db.selectFrom('pairings').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function readAttempt(db: Db, id: string): Promise<Attempt> {
  const attempt = await findAttempt(db, id);
  if (!attempt) throw errors.notFound('pairing');
  return attempt;
}

export function latestAttempt(db: Db, taskId: string): Promise<Attempt | undefined> {
  return db
    .selectFrom('pairings')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy('attempt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** The platform's words, without any setup code that they quote. */
export function safeWords(attempt: Attempt, words: string): string {
  return attempt.hasSecret ? hideCodes(words) : words;
}

/** Changes an attempt, saves its locked job, and tells those who may see it. */
export async function changeAttempt(
  tx: Tx,
  attempt: Attempt,
  change: Partial<Attempt>,
  job: JobDetail,
  jobAfter = job,
): Promise<void> {
  await tx.db.updateTable('pairings').set(change).where('id', '=', attempt.id).execute();
  await saveJob(tx, job, jobAfter);
  announceAttempt(tx, job, { ...attempt, ...change });
}

/** Changes an attempt if it is as it was read, whichever process gets there first. */
export async function changeIfSame(
  context: Context,
  attempt: Attempt,
  change: Partial<Attempt>,
): Promise<void> {
  await write(context, async (tx) => {
    if (!(await findAttempt(tx.db, attempt.id))?.awaited) return;
    const job = await lockJob(tx, attempt.jobId);
    const { state, cause, awaited } = await readAttempt(tx.db, attempt.id);
    if (awaited && state === attempt.state && cause === attempt.cause)
      await changeAttempt(tx, attempt, change, job);
  });
}

/** The end of an attempt that paired nothing. One that was cancelled keeps its own words. */
export function failure({ cause }: Attempt, message: string): Partial<Attempt> {
  return { state: 'failed', awaited: 0, ...(!cause && { message }) };
}
