import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import type { BlockedTask, JudgedReview } from '@smart-home/domain/schemas/qa';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { refreshJob, storeJob } from '@/services/edits';
import { api } from '@/services/http';
import { useQaProperty } from '@/stores/qa';
import { type Body, invalidate, LIVE } from './client';
import { type PagedList, usePagedList } from './paging';

const QA = 'qa';

export function useQaQueue(): PagedList<Job> {
  const filter = useQaProperty();
  return usePagedList(
    [QA, 'queue', filter],
    (page) => api('GET /qa/queue', { query: { ...filter, ...page } }),
    LIVE,
  );
}

export function useBlockedTasks(): PagedList<BlockedTask> {
  const filter = useQaProperty();
  return usePagedList(
    [QA, 'blocked', filter],
    (page) => api('GET /qa/blocked', { query: { ...filter, ...page } }),
    LIVE,
  );
}

export function useQaCount(enabled: boolean): number | undefined {
  const queryFn = async (): Promise<number> => (await api('GET /qa/queue', { query: { size: 1 } })).total;
  return useQuery({ queryKey: [QA, 'count'], queryFn, enabled, meta: LIVE }).data;
}

/** The decision before this round, with the evidence that it judged. A past decision never changes. */
export function useEarlierReview({ id, reviewRound }: Job): JudgedReview | undefined {
  return useQuery({
    queryKey: ['reviews', id, reviewRound],
    queryFn: () => api('GET /jobs/:id/reviews', { id }),
    enabled: reviewRound > 0,
    staleTime: Infinity,
  }).data?.items.find(({ round }) => round === reviewRound);
}

/** A job's decisions, each with the evidence that it judged. A past decision never changes. */
export function useJudgedReviews({ id, reviews }: JobDetail): UseQueryResult<JudgedReview[]> {
  return useQuery({
    queryKey: ['reviews', id, 'after', reviews.length],
    queryFn: async () => (await api('GET /jobs/:id/reviews', { id })).items,
    staleTime: Infinity,
  });
}

export async function reviewJob(id: string, body: Body<'POST /jobs/:id/review'>): Promise<void> {
  try {
    storeJob(await api('POST /jobs/:id/review', { id, body }));
  } catch (error) {
    // Another manager may have decided first, or only the reply was lost. The job says which.
    void refreshJob(id);
    throw error;
  } finally {
    void invalidate(QA);
  }
}
