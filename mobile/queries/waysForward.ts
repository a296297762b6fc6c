import type { BlockedUnit } from '@smart-home/domain/schemas/blockedUnit';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/http';
import { changed } from './changedJob';
import { type Body, invalidate, LIVE } from './client';
import { type PagedList, usePagedList } from './paging';

const BLOCKED = 'blockedUnits';

export function useBlockedUnits(propertyId: string | undefined): PagedList<BlockedUnit> {
  return usePagedList(
    [BLOCKED, propertyId],
    (page) => api('GET /qa/blocked-units', { query: { propertyId, ...page } }),
    LIVE,
  );
}

export function useBlockedCount(enabled: boolean, propertyId?: string): number | undefined {
  const queryFn = async (): Promise<number> =>
    (await api('GET /qa/blocked-units', { query: { propertyId, size: 1 } })).total;
  return useQuery({ queryKey: [BLOCKED, 'count', propertyId], queryFn, enabled, meta: LIVE }).data;
}

type RulingRoute = `POST /tasks/:id/${'send-back' | 'decline-redo' | 'waive'}`;
type Ruling<Name extends RulingRoute> = (
  task: { id: string; jobId: string },
  body: Body<Name>,
  idempotencyKey?: string,
) => Promise<JobDetail>;

export const sendBack: Ruling<'POST /tasks/:id/send-back'> = ({ id, jobId }, body, idempotencyKey) =>
  changed(jobId, api('POST /tasks/:id/send-back', { id, body, idempotencyKey }));

export const declineRedo: Ruling<'POST /tasks/:id/decline-redo'> = ({ id, jobId }, body, idempotencyKey) =>
  changed(jobId, api('POST /tasks/:id/decline-redo', { id, body, idempotencyKey }));

export const waive: Ruling<'POST /tasks/:id/waive'> = ({ id, jobId }, body, idempotencyKey) =>
  changed(jobId, api('POST /tasks/:id/waive', { id, body, idempotencyKey }));

/** A manager's Submit, which does not go through the queue because the review opens next. */
export const submitForReview = ({ id, reviewRound }: Job): Promise<JobDetail> =>
  changed(id, api('POST /jobs/:id/submit', { id, body: { reviewRound } }));

export const reschedule = (id: string, scheduledDate: string): Promise<JobDetail> =>
  changed(id, api('PATCH /jobs/:id', { id, body: { scheduledDate } }));

/** Gives the jobs that were completed. The others were not waiting for a move-in. */
export async function waiveMoveIns(jobIds: string[], reason: string, idempotencyKey: string): Promise<Job[]> {
  const { items } = await api('POST /jobs/waive-move-ins', { body: { jobIds, reason }, idempotencyKey });
  await invalidate('jobs', 'projects');
  return items;
}
