import { unitSortKey } from '@smart-home/domain/rules/unitLabels';
import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import type { SelectQueryBuilder } from 'kysely';
import { fromJson } from '../../db/rows';
import type { Db, Tables } from '../../db/schema';
import type { NameOf } from '../organizations/queries';

// A job and a task, to and from their rows. A new column is read as it is, and the compiler asks for it in
// `jobColumns` or `taskColumns`.

/** The `day` of a job with no date. */
export const UNDATED = '';

type JobRow = Tables['jobs'] & { propertyName: string; assigneeName: string | null };
export type JobsSelection = SelectQueryBuilder<Tables, 'jobs', JobRow>;

/** All that `toJob` needs. Names are subqueries, so they are looked up only for the rows of a page. */
export function selectJobs(db: Db): JobsSelection {
  return db
    .selectFrom('jobs')
    .selectAll('jobs')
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
    ...row,
    assigneeName: assigneeLeft ? FORMER_MEMBER : row.assigneeName,
    needsReassigning: assigneeLeft && row.status !== 'completed',
    scheduledDate: row.day === UNDATED ? null : row.day,
    hold: fromJson(row.hold),
  };
}

type NotEdited = 'id' | 'orgId' | 'projectId' | 'propertyId' | 'version' | 'updatedAt';

export function jobColumns(job: Job): Omit<Tables['jobs'], NotEdited> {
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
    tasksBlocked: job.tasksBlocked,
    hold: job.hold && JSON.stringify(job.hold),
    submittedAt: job.submittedAt,
    completedAt: job.completedAt,
  };
}

/** The parts of a task that have tables of their own. */
export type TaskLists = Pick<Task, 'photos' | 'pairings' | 'troubleshootLogs'>;

export function toTask(row: Tables['tasks'], lists: TaskLists, nameOf: NameOf): Task {
  return {
    ...row,
    ...lists,
    config: JSON.parse(row.config),
    result: fromJson(row.result),
    redoRequest: fromJson(row.redoRequest),
    completedByName: row.completedBy && nameOf(row.completedBy),
  };
}

export function taskColumns(task: Task): Tables['tasks'] {
  return {
    id: task.id,
    jobId: task.jobId,
    position: task.position,
    title: task.title,
    instructions: task.instructions,
    type: task.type,
    config: JSON.stringify(task.config),
    status: task.status,
    result: task.result && JSON.stringify(task.result),
    blockReason: task.blockReason,
    verdict: task.verdict,
    qaComment: task.qaComment,
    waiver: task.waiver,
    redoRequest: task.redoRequest && JSON.stringify(task.redoRequest),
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
