import { holdsDecision } from '@smart-home/domain/rules/decided';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import type { EvidenceLog } from '@smart-home/domain/schemas/qa';
import type { ReviewInput } from '@smart-home/domain/schemas/review';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { currentJob, refreshJob, storeJob } from '@/services/edits';
import { api } from '@/services/http';
import { RequestError } from '@/services/sync/requestError';
import { useQaProperty } from '@/stores/qa';
import { invalidate, LIVE } from './client';
import { type PagedList, usePagedList } from './paging';

const QA = 'qa';

export function useQaQueue(): PagedList<Job> {
  const propertyId = useQaProperty();
  return usePagedList(
    [QA, 'queue', propertyId],
    (page) => api('GET /qa/queue', { query: { propertyId, ...page } }),
    LIVE,
  );
}

export function useQaCount(enabled: boolean): number | undefined {
  const queryFn = async (): Promise<number> => (await api('GET /qa/queue', { query: { size: 1 } })).total;
  return useQuery({ queryKey: [QA, 'count'], queryFn, enabled, meta: LIVE }).data;
}

/** What a job's decisions and send-backs were made on. It changes only with the job's round. */
export function useEvidenceLog({ id, reviewRound }: Job, enabled = true): UseQueryResult<EvidenceLog> {
  return useQuery({
    queryKey: ['evidence', id, reviewRound],
    queryFn: () => api('GET /jobs/:id/reviews', { id }),
    enabled,
    staleTime: Infinity,
  });
}

/** Gives the decided job, for `keepDecision`. */
export async function sendDecision(id: string, body: ReviewInput, memberId: string): Promise<JobDetail> {
  try {
    return await api('POST /jobs/:id/review', { id, body });
  } catch (error) {
    // Another manager may have decided first, or only the reply was lost. The job says which.
    await refreshJob(id);
    void invalidate(QA);
    const job = currentJob(id);
    const refused = error instanceof RequestError && error.status >= 400 && error.status < 500;
    if (job && !refused && holdsDecision(job, body, memberId)) return job;
    throw error;
  }
}

/** A step of its own, so that the next unit can be drawn first. */
export function keepDecision(decided: JobDetail): void {
  storeJob(decided);
  void invalidate(QA);
}
