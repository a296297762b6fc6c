import { openTasks } from '@smart-home/domain/rules/jobs';
import { omit } from '@smart-home/domain/rules/omit';
import { isMoveIn } from '@smart-home/domain/rules/taskTypes';
import { compareText } from '@smart-home/domain/rules/unitLabels';
import type { BlockedUnit } from '@smart-home/domain/schemas/blockedUnit';
import type { List } from '@smart-home/domain/schemas/fields';
import type { Task } from '@smart-home/domain/schemas/task';
import type { QaQuery } from '@smart-home/domain/schemas/qa';
import { type RawBuilder, sql } from 'kysely';
import { groupsOf, offsetOf } from '../../db/rows';
import type { Db } from '../../db/schema';
import { eachJob } from '../jobs/load';
import { ALERT_STATES } from '../jobs/platformRecords';
import { IS_WAITING } from '../moveIns/send';

interface Wait {
  jobId: string;
  since: string;
}

/** Longest waiting first. They are few beside the jobs, so they are sorted here. */
export async function listBlockedUnits(db: Db, orgId: string, query: QaQuery): Promise<List<BlockedUnit>> {
  const waits = [
    ...(await readWaits(db, orgId, query.propertyId)),
    ...(await readPlatformWaits(db, orgId, query.propertyId)),
  ];
  waits.sort((a, b) => compareText(a.since, b.since) || compareText(a.jobId, b.jobId));
  const units = [...groupsOf(waits, ({ jobId }) => jobId).values()].map(([first]) => first);
  const page = units.slice(offsetOf(query), offsetOf(query) + query.size);

  const jobIds = page.map(({ jobId }) => jobId);
  const found = new Map<string, Omit<BlockedUnit, 'projectName' | 'since'>>();
  for await (const job of eachJob(db, jobIds)) {
    const tasks = job.tasks.filter(({ status }) => status === 'blocked' || status === 'done').map(withSteps);
    const { deviceAlerts, moveIn } = job;
    found.set(job.id, {
      job: omit(job, 'tasks'),
      deviceAlerts,
      moveIn,
      tasksOpen: openTasks(job).length,
      tasks,
    });
  }
  const projects = await db
    .selectFrom('projects')
    .select(['id', 'name'])
    .where('id', 'in', ['', ...[...found.values()].map(({ job }) => job.projectId)])
    .execute();
  const items = page.flatMap(({ jobId, since }) => {
    const unit = found.get(jobId);
    const projectName = projects.find(({ id }) => id === unit?.job.projectId)?.name ?? '';
    return unit ? { ...unit, projectName, since } : [];
  });
  return { items, total: units.length };
}

function withSteps(task: Task): BlockedUnit['tasks'][number] {
  const logs = task.status === 'blocked' || task.redoRequest ? task.troubleshootLogs : [];
  return {
    ...omit(task, 'config', 'instructions', 'result'),
    isMoveIn: isMoveIn(task),
    stepsTried: [...new Set(logs.flatMap(({ stepsTried }) => stepsTried))],
    notes: logs.flatMap(({ note }) => note.trim() || []),
  };
}

// With a join, SQLite would start from all of the organization's jobs, not from the few rows.
const isOwnJob = (orgId: string, propertyId: string | undefined): RawBuilder<boolean> =>
  sql`(select id from jobs where id = "jobId" and "orgId" = ${orgId}
    and "propertyId" = coalesce(${propertyId ?? null}, "propertyId")) is not null`;

/** Where the record and the platform differ, or may. */
async function readPlatformWaits(db: Db, orgId: string, propertyId: string | undefined): Promise<Wait[]> {
  const devices = await db
    .selectFrom('devices')
    .select(['jobId', 'since'])
    .where('state', 'in', ALERT_STATES)
    .where(isOwnJob(orgId, propertyId))
    .execute();
  const moveIns = await db
    .selectFrom('moveIns')
    .select((eb) => ['jobId', eb.fn.coalesce('changedAt', 'requestedAt').as('since')])
    .where(IS_WAITING)
    // One with no message is on its first way there.
    .where('message', 'is not', null)
    .where(isOwnJob(orgId, propertyId))
    .execute();
  return [...devices, ...moveIns];
}

async function readWaits(db: Db, orgId: string, propertyId: string | undefined): Promise<Wait[]> {
  const tasks = db.selectFrom('tasks').where(isOwnJob(orgId, propertyId));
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
