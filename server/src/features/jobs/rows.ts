import { unitSortKey } from '@smart-home/domain/rules/unitLabels';
import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/schema';

/** The `day` of a job with no date. */
export const UNDATED = '';

type StoredJob = Omit<Tables['jobs'], 'orgId' | 'unitSortKey'>;
export type JobRow = StoredJob & { propertyName: string; assigneeName: string | null };
export type JobsSelection = SelectQueryBuilder<Tables, 'jobs', JobRow>;

/** All that `toJob` needs. Names are subqueries, so they are looked up only for the rows of a page. */
export function selectJobs(db: Db): JobsSelection {
  return db
    .selectFrom('jobs')
    .select([
      'jobs.id',
      'projectId',
      'propertyId',
      'unitLabel',
      'platformUnitId',
      'assigneeId',
      'day',
      'jobs.status',
      'notes',
      'reviewRound',
      'tasksDone',
      'tasksTotal',
      'submittedAt',
      'jobs.completedAt',
      'jobs.updatedAt',
      'version',
    ])
    .select((eb) => [
      eb
        .selectFrom('properties')
        .select('name')
        .whereRef('properties.id', '=', 'jobs.propertyId')
        .$asScalar()
        .$notNull()
        .as('propertyName'),
      eb
        .selectFrom('members')
        .select('displayName')
        .whereRef('members.id', '=', 'jobs.assigneeId')
        .where('active', '=', eb.lit(1))
        .as('assigneeName'),
    ]);
}

export function toJob(row: JobRow): Job {
  const assigneeLeft = row.assigneeId !== null && row.assigneeName === null;
  return {
    id: row.id,
    projectId: row.projectId,
    propertyId: row.propertyId,
    propertyName: row.propertyName,
    unitLabel: row.unitLabel,
    platformUnitId: row.platformUnitId,
    assigneeId: row.assigneeId,
    assigneeName: assigneeLeft ? FORMER_MEMBER : row.assigneeName,
    needsReassigning: assigneeLeft && row.status !== 'completed',
    scheduledDate: row.day === UNDATED ? null : row.day,
    status: row.status,
    notes: row.notes,
    reviewRound: row.reviewRound,
    tasksDone: row.tasksDone,
    tasksTotal: row.tasksTotal,
    submittedAt: row.submittedAt,
    completedAt: row.completedAt,
    updatedAt: row.updatedAt,
    version: row.version,
  };
}

/** The columns that a change to a job can move. */
export function jobColumns(job: Job): Partial<Tables['jobs']> {
  return {
    unitLabel: job.unitLabel,
    unitSortKey: unitSortKey(job.unitLabel),
    platformUnitId: job.platformUnitId,
    assigneeId: job.assigneeId,
    day: job.scheduledDate ?? UNDATED,
    status: job.status,
    notes: job.notes,
    reviewRound: job.reviewRound,
    tasksDone: job.tasksDone,
    tasksTotal: job.tasksTotal,
    submittedAt: job.submittedAt,
    completedAt: job.completedAt,
  };
}

export function taskColumns(task: Task): Tables['tasks'] {
  return {
    id: task.id,
    jobId: task.jobId,
    position: task.position,
    title: task.title,
    type: task.type,
    config: JSON.stringify(task.config),
    status: task.status,
    result: task.result && JSON.stringify(task.result),
    blockReason: task.blockReason,
    verdict: task.verdict,
    qaComment: task.qaComment,
    completedBy: task.completedBy,
    completedAt: task.completedAt,
    updatedAt: task.updatedAt,
  };
}

/** Writing only what changed leaves the other columns' indexes alone. */
export function changedColumns<Row extends object>(before: Row, after: Row): Partial<Row> {
  const changed = Object.entries(after).filter(([column, value]) => before[column as keyof Row] !== value);
  return Object.fromEntries(changed) as Partial<Row>;
}
