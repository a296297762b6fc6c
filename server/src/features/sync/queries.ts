import type { Revised } from '@smart-home/domain/rules/digest';
import { JOB_STATUSES } from '@smart-home/domain/rules/jobs';
import { turnOf } from '@smart-home/domain/rules/offline';
import type { Member } from '@smart-home/domain/schemas/account';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Db } from '../../db/schema';
import { fileKey } from '../../http/idempotency';
import { eachJob } from '../jobs/load';
import { UNDATED } from '../jobs/rows';

const UNFINISHED = JOB_STATUSES.filter((status) => status !== 'completed');

/** The SQL form of the domain's `isKeptOnPhone`, in the order of `turnOf`. */
export async function readKeptJobs(db: Db, member: Member, today: string): Promise<Revised[]> {
  const own = db
    .selectFrom('jobs')
    .select(['id', 'version', 'updatedAt', 'status', 'day'])
    .where('assigneeId', '=', member.id);
  const rows = await own
    .where('status', 'in', UNFINISHED)
    .union(own.where('day', '=', today))
    .execute();
  return rows
    .map(({ day, status, ...job }) => ({
      ...job,
      turn: turnOf({ status, scheduledDate: day === UNDATED ? null : day }, today),
    }))
    .sort((a, b) => a.turn - b.turn);
}

/** Those of the ids that are no edit or uploaded photo of the member's, and no pairing or move-in of the organization. */
export async function readForgotten(db: Db, member: Member, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const { orgId } = member;
  const rows = await db
    .selectFrom('idempotencyKeys')
    .select('key as id')
    .where('memberId', '=', member.id)
    .where('key', 'in', [...ids, ...ids.map(fileKey)])
    .unionAll(db.selectFrom('pairings').select('id').where('id', 'in', ids).where('orgId', '=', orgId))
    .unionAll(
      db
        .selectFrom('moveIns')
        .innerJoin('jobs', 'jobs.id', 'moveIns.jobId')
        .select('moveIns.id')
        .where('moveIns.id', 'in', ids)
        .where('jobs.orgId', '=', orgId),
    )
    .execute();
  const known = new Set(rows.map(({ id }) => id));
  return ids.filter((id) => !known.has(id) && !known.has(fileKey(id)));
}

/** In the order given, once each. */
export async function ownJobIds(db: Db, member: Member, jobIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('jobs')
    .select(['id', 'assigneeId'])
    .where('id', 'in', ['', ...jobIds])
    .execute();
  const own = new Set(rows.filter(({ assigneeId }) => assigneeId === member.id).map(({ id }) => id));
  return jobIds.filter((id) => own.delete(id));
}

/** Loads jobs until the reply is full, and names the `rest`. */
export async function readPage(
  db: Db,
  jobIds: string[],
  mostCharacters: number,
): Promise<{ jobs: JobDetail[]; rest: string[] }> {
  const jobs: JobDetail[] = [];
  let characters = 0;
  for await (const job of eachJob(db, jobIds)) {
    jobs.push(job);
    characters += JSON.stringify(job).length;
    if (characters <= mostCharacters) continue;
    const sent = new Set(jobs.map(({ id }) => id));
    return { jobs, rest: jobIds.filter((id) => !sent.has(id)) };
  }
  return { jobs, rest: [] };
}
