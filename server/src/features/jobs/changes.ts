import type { Job } from '@smart-home/domain/schemas/job';
import type { Tx } from '../../db/write';
import { adjustProject } from '../projects/queries';
import { adjustTallies, type Counted } from './tallies';

/** A new job has no `before`, and a deleted one no `after`. */
export type JobChange = { before: Job; after?: Job } | { before?: undefined; after: Job };

/** What follows from any write to jobs: the stored counts, the projects' status and the socket events. */
export async function recordChanges(tx: Tx, orgId: string, changes: JobChange[]): Promise<void> {
  const counted = changes.flatMap(({ before, after }): Counted[] => [
    ...(before ? [{ job: before, by: -1 }] : []),
    ...(after ? [{ job: after, by: 1 }] : []),
  ]);
  await adjustProjects(tx, orgId, counted);
  await adjustTallies(tx, orgId, counted);

  tx.afterCommit(({ realtime }) => {
    for (const { before, after } of changes) {
      const job = before ? (after ?? { ...before, version: before.version + 1 }) : after;
      const { id: jobId, projectId, status, version } = job;
      realtime
        .to(orgId, job.assigneeId, before?.assigneeId ?? null)
        .emit('job:updated', { jobId, projectId, status, version });
      if (status === 'submitted' && before?.status !== status) {
        realtime.to(orgId).emit('qa:submitted', { jobId });
      }
    }
  });
}

async function adjustProjects(tx: Tx, orgId: string, counted: Counted[]): Promise<void> {
  const projects = new Map<string, { jobsTotal: number; jobsCompleted: number }>();
  for (const { job, by } of counted) {
    const counts = projects.get(job.projectId) ?? { jobsTotal: 0, jobsCompleted: 0 };
    counts.jobsTotal += by;
    if (job.status === 'completed') counts.jobsCompleted += by;
    projects.set(job.projectId, counts);
  }
  for (const [projectId, counts] of projects) {
    if (counts.jobsTotal !== 0 || counts.jobsCompleted !== 0)
      await adjustProject(tx, orgId, projectId, counts);
  }
}
