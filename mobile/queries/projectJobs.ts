import { groupDigests, groupOf } from '@smart-home/domain/rules/digest';
import { compareUnits } from '@smart-home/domain/rules/unitLabels';
import type { Job } from '@smart-home/domain/schemas/job';
import { api } from '@/services/http';
import { everyPage } from './paging';

/** All of a project's jobs, by unit. Given the list as it was, only the part that changed is fetched. */
export async function readProjectJobs(projectId: string, held?: Job[]): Promise<Job[]> {
  const changes =
    held &&
    (await api('POST /projects/:id/jobs/changes', { id: projectId, body: { digests: groupDigests(held) } }));
  if (!held || !changes?.items)
    return everyPage((page) => api('GET /jobs', { query: { projectId, ...page } }));
  if (changes.groups.length === 0) return held;
  const unchanged = held.filter((job) => !changes.groups.includes(groupOf(job)));
  return [...unchanged, ...changes.items].sort((a, b) => compareUnits(a.unitLabel, b.unitLabel));
}
