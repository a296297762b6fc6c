import { hasStarted } from '@smart-home/domain/rules/jobs';
import { isDraftChange } from '@smart-home/domain/rules/offline';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import { batches, groupsOf } from '../../db/rows';
import type { Tx } from '../../db/write';
import type { Realtime } from '../../runtime/realtime';
import { adjustProject } from '../projects/queries';
import { changedColumns, jobColumns } from './rows';
import { adjustTallies, type Counted } from './tallies';

/** A job that was just inserted has no `before`, and one that was just deleted no `after`. */
export type JobChange = { before: Job; after?: Job } | { before?: undefined; after: Job };

/**
 * The one way to say that locked jobs changed. It stores their own fields, raises their versions, keeps the
 * tallies and the projects' counts true, and sends the socket events after the commit.
 */
export async function recordChanges(tx: Tx, orgId: string, changes: JobChange[]): Promise<void> {
  await updateRows(tx, changes);
  await dropAnnouncedPhotos(tx, changes);
  const counted = changes.flatMap(({ before, after }): Counted[] => [
    ...(before ? [{ job: before, by: -1 }] : []),
    ...(after ? [{ job: after, by: 1 }] : []),
  ]);
  await adjustProjects(tx, orgId, counted);
  await adjustTallies(tx, orgId, counted);
  tx.afterCommit(({ realtime }) => changes.forEach((change) => sendEvents(realtime, orgId, change)));
}

// Jobs that changed in the same way share a statement, which keeps bulk actions quick.
async function updateRows(tx: Tx, changes: JobChange[]): Promise<void> {
  const updates = changes.flatMap(({ before, after }) =>
    before && after ? { id: before.id, columns: changedColumns(jobColumns(before), jobColumns(after)) } : [],
  );
  for (const alike of groupsOf(updates, ({ columns }) => JSON.stringify(columns)).values()) {
    for (const ids of batches(alike.map(({ id }) => id))) {
      await tx.db
        .updateTable('jobs')
        .set((eb) => ({ ...alike[0].columns, version: eb('version', '+', 1), updatedAt: tx.now }))
        .where('id', 'in', ids)
        .execute();
    }
  }
}

/** An installer who has lost a job can neither send nor remove a photo, whose empty tile would take up a place. */
async function dropAnnouncedPhotos(tx: Tx, changes: JobChange[]): Promise<void> {
  const handedOn = changes.flatMap(({ before, after }) =>
    before?.assigneeId && after && hasStarted(before) && after.assigneeId !== before.assigneeId
      ? before.id
      : [],
  );
  for (const ids of batches(handedOn)) {
    await tx.db
      .updateTable('photos')
      .set({ removedAt: tx.now })
      .where('jobId', 'in', ids)
      .where('uploadState', '=', 'pending')
      .where('removedAt', 'is', null)
      .execute();
  }
}

async function adjustProjects(tx: Tx, orgId: string, counted: Counted[]): Promise<void> {
  const sum = (jobs: Counted[]): number => jobs.reduce((total, { by }) => total + by, 0);
  for (const [projectId, jobs] of groupsOf(counted, ({ job }) => job.projectId)) {
    const by = {
      jobsTotal: sum(jobs),
      jobsCompleted: sum(jobs.filter(({ job }) => job.status === 'completed')),
    };
    if (by.jobsTotal !== 0 || by.jobsCompleted !== 0) await adjustProject(tx, orgId, projectId, by);
  }
}

const isDetail = (job: Job | undefined): job is JobDetail => job !== undefined && 'tasks' in job;

function sendEvents(realtime: Realtime, orgId: string, { before, after }: JobChange): void {
  const { id: jobId, projectId, status, assigneeId } = before ? (after ?? before) : after;
  const version = before ? before.version + 1 : after.version;
  const isDraft = isDetail(before) && isDetail(after) && isDraftChange(before, after);
  realtime.to(orgId, assigneeId, before?.assigneeId ?? null).emit('job:updated', {
    jobId,
    projectId,
    status,
    version,
    assigneeId: after?.assigneeId ?? null,
    ...(isDraft && { draft: true }),
  });
  if (status === 'submitted' && before?.status !== status) realtime.to(orgId).emit('qa:submitted', { jobId });
}
