import { openTasks } from '@smart-home/domain/rules/jobs';
import { isMoveIn } from '@smart-home/domain/rules/taskTypes';
import { compareText } from '@smart-home/domain/rules/unitLabels';
import type { BlockedUnit } from '@smart-home/domain/schemas/blockedUnit';
import type { List } from '@smart-home/domain/schemas/fields';
import type { Task } from '@smart-home/domain/schemas/task';
import type { QaQuery } from '@smart-home/domain/schemas/qa';
import { sql } from 'kysely';
import { groupsOf, offsetOf } from '../../db/rows';
import type { Db } from '../../db/schema';
import { loadJobs } from '../jobs/load';

interface Wait {
  jobId: string;
  since: string;
}

/** Longest waiting first. They are few beside the jobs, so they are sorted here. */
export async function listBlockedUnits(db: Db, orgId: string, query: QaQuery): Promise<List<BlockedUnit>> {
  const waits = await readWaits(db, orgId, query.propertyId);
  waits.sort((a, b) => compareText(a.since, b.since) || compareText(a.jobId, b.jobId));
  const units = [...groupsOf(waits, ({ jobId }) => jobId).values()].map(([first]) => first);
  const page = units.slice(offsetOf(query), offsetOf(query) + query.size);

  const jobs = await loadJobs(
    db,
    page.map(({ jobId }) => jobId),
  );
  const projects = await db
    .selectFrom('projects')
    .select(['id', 'name'])
    .where('id', 'in', ['', ...jobs.map(({ projectId }) => projectId)])
    .execute();
  const items = page.flatMap(({ jobId, since }) =>
    jobs
      .filter(({ id }) => id === jobId)
      .map((job) => ({
        job,
        projectName: projects.find(({ id }) => id === job.projectId)?.name ?? '',
        since,
        tasksOpen: openTasks(job).length,
        tasks: job.tasks.filter(({ status }) => status === 'blocked' || status === 'done').map(withSteps),
      })),
  );
  return { items, total: units.length };
}

function withSteps(task: Task): BlockedUnit['tasks'][number] {
  const logs = task.status === 'blocked' || task.redoRequest ? task.troubleshootLogs : [];
  return {
    ...task,
    isMoveIn: isMoveIn(task),
    stepsTried: [...new Set(logs.flatMap(({ stepsTried }) => stepsTried))],
    notes: logs.flatMap(({ note }) => note.trim() || []),
  };
}

async function readWaits(db: Db, orgId: string, propertyId: string | undefined): Promise<Wait[]> {
  // With a join, SQLite would start from all of the organization's jobs, not from the few tasks.
  const ownJob = sql`(select id from jobs where id = tasks."jobId" and "orgId" = ${orgId}
    and "propertyId" = coalesce(${propertyId ?? null}, "propertyId"))`;
  const tasks = db.selectFrom('tasks').where(ownJob, 'is not', null);
  const blocked = await tasks
    .select(['jobId', 'updatedAt as since'])
    .where('status', '=', sql.lit('blocked'))
    .execute();
  const asked = await tasks
    .select(['jobId', 'redoRequest as notice'])
    .where('redoRequest', 'is not', null)
    .execute();
  const held = await db
    .selectFrom('jobs')
    .select(['id as jobId', 'hold as notice', 'propertyId'])
    .where('orgId', '=', orgId)
    .where('hold', 'is not', null)
    .execute();
  const notices = [...asked, ...held.filter((job) => job.propertyId === (propertyId ?? job.propertyId))];
  return [...blocked, ...notices.map(({ jobId, notice }) => ({ jobId, since: JSON.parse(notice ?? '').at }))];
}
