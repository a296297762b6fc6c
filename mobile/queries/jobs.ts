import type { BulkOutcome, Job, JobDetail, JobsQuery } from '@smart-home/domain/schemas/job';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { Loadable } from '@/components/ui/Loaded';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useSync';
import { sync } from '@/services/device';
import { currentJob, refreshJob, storeJob } from '@/services/edits';
import { api } from '@/services/http';
import { type Body, invalidate, LIVE } from './client';
import { type PagedList, usePagedList } from './paging';
import { readProjectJobs } from './projectJobs';
import { PROJECTS } from './projects';

// Only lists are held here. A job with its tasks lives in the sync cache, and screens read it with `useOpenJob`.
const JOBS = 'jobs';

export function useJobs(filter: Partial<JobsQuery>): PagedList<Job> {
  return usePagedList([JOBS, filter], (page) => api('GET /jobs', { query: { ...filter, ...page } }), LIVE);
}

/** Every page, because grouping, "Select all" and the preview of new units need every job. */
export function useProjectJobs(projectId: string): UseQueryResult<Job[]> {
  return useQuery({
    queryKey: [JOBS, projectId],
    queryFn: ({ client, queryKey }) => readProjectJobs(projectId, client.getQueryData(queryKey)),
    meta: LIVE,
  });
}

/** Keeps a listed job in the sync cache, at least as new as the list, so that opening it waits for nothing. */
export function usePreloadedJob(listed: Job | undefined): void {
  const { id, version = 0 } = listed ?? {};
  useEffect(() => {
    if (!id) return;
    if ((currentJob(id)?.version ?? -1) < version) void refreshJob(id);
    return sync.forMember()?.watch(id);
  }, [id, version]);
}

/** The job as the server has it when its editor opens, and when the editor asks again with `reread`. */
export function useJobToEdit(id: string): Loadable<JobDetail> & { reread: () => Promise<JobDetail> } {
  const [latest, setLatest] = useState<JobDetail>();
  const { run, problem } = useAction({ allowOverlap: true });
  const online = useOnline();
  const data = latest?.id === id ? latest : undefined;
  const reread = useCallback(async () => {
    const job = await api('GET /jobs/:id', { id });
    storeJob(job);
    setLatest(job);
    return job;
  }, [id]);
  const refetch = useCallback(() => run(reread), [reread, run]);
  useEffect(() => {
    if (!data && online) void refetch();
  }, [data, online, refetch]);
  return { data, error: problem ? { message: problem } : null, refetch, reread };
}

/** Resolves once the lists on screen show the write. */
async function refreshLists<Reply>(reply: Reply): Promise<Reply> {
  await invalidate(JOBS, PROJECTS);
  return reply;
}

export const addUnits = (id: string, unitLabels: string[], idempotencyKey: string): Promise<unknown> =>
  api('POST /projects/:id/jobs', { id, body: { unitLabels }, idempotencyKey }).then(refreshLists);

export const applyTemplate = (id: string, jobIds: string[], idempotencyKey: string): Promise<BulkOutcome> =>
  api('POST /templates/:id/apply', { id, body: { jobIds }, idempotencyKey }).then(refreshLists);

export const assignJobs = (body: Body<'POST /jobs/assign'>, idempotencyKey: string): Promise<unknown> =>
  api('POST /jobs/assign', { body, idempotencyKey }).then(refreshLists);

export const updateJob = (id: string, body: Body<'PATCH /jobs/:id'>): Promise<unknown> =>
  api('PATCH /jobs/:id', { id, body }).then(storeJob).then(refreshLists);

/** A job that has started needs `confirmed`. */
export const deleteJob = (id: string, confirmed: boolean, idempotencyKey: string): Promise<unknown> =>
  api('DELETE /jobs/:id', { id, query: { confirmed }, idempotencyKey }).then(refreshLists);

export const rescheduleJobs = (
  body: Body<'POST /jobs/reschedule'>,
  idempotencyKey: string,
): Promise<BulkOutcome> => api('POST /jobs/reschedule', { body, idempotencyKey }).then(refreshLists);

const onSelection =
  (route: `POST /jobs/${'unassign' | 'clear-tasks' | 'delete'}`) =>
  (jobIds: string[], idempotencyKey: string): Promise<BulkOutcome> =>
    api(route, { body: { jobIds }, idempotencyKey }).then(refreshLists);

export const unassignJobs = onSelection('POST /jobs/unassign');
export const clearTasks = onSelection('POST /jobs/clear-tasks');
export const deleteJobs = onSelection('POST /jobs/delete');
